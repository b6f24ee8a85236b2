// What can be known of the phone builds without either platform's SDK.
import { readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { gatherNotices } from '../../mobile/metro/licenceNotices';
import { androidBytecodeMB, bundleFile, PHONE_API_URL } from '../lib/phoneBundles.cjs';
import { MINUTES, output, ROOT, scratchFolder, snapshotInto } from './support';

const scratch = scratchFolder();
const expo = (project, ...args) =>
  output(path.join(project, 'mobile'), [process.execPath, require.resolve('expo/bin/cli'), ...args], {
    EXPO_PUBLIC_API_URL: PHONE_API_URL,
  });

afterAll(() => rmSync(scratch, { recursive: true, force: true }));

describe('expo export', () => {
  const sourcesOf = (platform) =>
    JSON.parse(readFileSync(`${bundleFile(platform)}.map`, 'utf8')).sources.join('\n');

  test.each(['ios', 'android'])(
    'bundles %s with the API address, and nothing meant for tests or the browser',
    (platform) => {
      expect(readFileSync(bundleFile(platform)).includes(PHONE_API_URL)).toBe(true);
      expect(sourcesOf(platform)).toContain(`services/activity/index.${platform}.ts`);
      expect(sourcesOf(platform)).not.toMatch(
        /mobile\/test\/|idb-keyval|ical-generator|mobile\/src\/web\/(?!offline)|react-native-web\/|^\/mobile\/.*\.web\.tsx?$/m,
      );
    },
  );

  test.each(['ios', 'android'])('has a licence notice for every package in the %s bundle', (platform) => {
    const credited = gatherNotices().flatMap(({ holders }) => holders.flatMap(({ libraries }) => libraries));
    const bundled = [...new Set(sourcesOf(platform).match(/(?<=node_modules\/)(@[^/]+\/)?[^/]+/g))];
    expect(bundled).toContain('react-native');
    expect(bundled.filter((name) => !credited.includes(name))).toEqual([]);
  });

  test('leaves Android’s native libraries out of the iOS bundle', () => {
    expect(sourcesOf('ios')).not.toMatch(/react-native-health-connect|google-signin/);
  });

  test.each(['zod', 'fflate', 'read-excel-file', 'uuid', 'react-hook-form'])(
    'takes %s only through its list of exports',
    (library) => {
      expect(sourcesOf('android').match(`.*node_modules/${library}/.*`)).toBeNull();
    },
  );

  // Hermes's compiler is not published for Linux on Arm.
  const testWithHermes = process.platform === 'linux' && process.arch === 'arm64' ? test.skip : test;

  testWithHermes('keeps the bytecode of an Android release within 4 MB', () => {
    expect(androidBytecodeMB()).toBeLessThanOrEqual(4);
  });
});

describe('expo prebuild', () => {
  const read = (file) => readFileSync(path.join(scratch, 'mobile', file), 'utf8');
  const mainActivity = () => read('android/app/src/main/java/org/example/symptomdiary/MainActivity.kt');
  let manifest, application, info, entitlements;

  beforeAll(async () => {
    await snapshotInto(scratch);
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
    await expo(
      scratch,
      'prebuild',
      '--no-install',
      '--template',
      path.join(ROOT, 'node_modules/expo/template.tgz'),
    );
    const manifestFile = path.join(scratch, 'mobile/android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestFile));
    application = manifest.application[0];
    info = plist.parse(read('ios/SymptomDiary/Info.plist'));
    entitlements = plist.parse(read('ios/SymptomDiary/SymptomDiary.entitlements'));
  }, 5 * MINUTES);

  test('Android asks for read-only health access, exact alarms and nothing unused, libraries included', async () => {
    const linked = JSON.parse(
      await output(path.join(ROOT, 'mobile'), [
        'npx',
        'expo-modules-autolinking',
        'resolve',
        '-p',
        'android',
        '--json',
      ]),
    ).modules.flatMap((module) => module.projects.map((project) => project.sourceDir));
    const { dependencies } = JSON.parse(
      await output(path.join(ROOT, 'mobile'), [
        'npx',
        'expo-modules-autolinking',
        'react-native-config',
        '-p',
        'android',
        '--json',
      ]),
    );
    const declared = [...manifest['uses-permission']];
    for (const folder of [
      ...linked,
      ...Object.values(dependencies).map((each: any) => each.platforms.android.sourceDir),
    ]) {
      const file = path.join(folder, 'src/main/AndroidManifest.xml');
      if (!statSync(file, { throwIfNoEntry: false })) continue;
      declared.push(
        ...((await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest['uses-permission'] ?? []),
      );
    }

    const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
    const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    expect([...new Set(declared.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_DISTANCE',
      'health.READ_EXERCISE',
      'health.READ_STEPS',
    ]);
  });

  test('Android takes no picture for the app switcher', () => {
    expect(mainActivity()).toContain('setRecentsScreenshotEnabled(false)');
  });

  test('Health Connect’s privacy link becomes a link to the privacy page, with the app closed or running', () => {
    const actions = [...application.activity, ...application['activity-alias']]
      .flatMap((activity) => activity['intent-filter'] ?? [])
      .flatMap(({ action }) => action.map(({ $ }) => $['android:name']))
      .filter((name) => name.includes('PERMISSION'));
    expect(actions).toHaveLength(2);
    for (const action of actions) expect(mainActivity()).toContain(`"${action}"`);
    expect(mainActivity()).toContain('Uri.parse("symptomdiary://privacy")');
    expect(mainActivity()).toMatch(/fun onCreate\(.*\s+pointAtPrivacyPage\(intent\)/);
    expect(mainActivity()).toMatch(/pointAtPrivacyPage\(intent\)\s+super\.onNewIntent\(intent\)/);
  });

  test('an Android release is shrunk by R8, which keeps what reminders and Health Connect find by name', () => {
    expect(read('android/gradle.properties')).toMatch(/^android\.enableMinifyInReleaseBuilds=true$/m);
    expect(read('android/app/build.gradle')).toContain('android.enableMinifyInReleaseBuilds');
    const rules = read('android/app/proguard-rules.pro');
    expect(rules).toContain('-keep class expo.modules.notifications.** { *; }');
    expect(rules).toContain('-keep class dev.matinzd.healthconnect.records.**');
  });

  test('Android keeps the diary out of backups and phone-to-phone transfer', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
  });

  test('an Android release allows no cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('Android has the larger AsyncStorage limit, and what Health Connect needs', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
    expect(read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
    expect(application['activity-alias'].map(({ $ }) => $['android:name'])).toContain(
      'ViewPermissionUsageActivity',
    );
  });

  test('iOS is entitled to HealthKit alone, without clinical records or push', () => {
    expect({ ...entitlements }).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  test('iOS explains its use of Health, and asks for nothing else in a release', () => {
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(read('ios/SymptomDiary.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(info.NSHealthShareUsageDescription).toContain('saved to your account');
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test('both phones embed the typeface', () => {
    const fonts = ['Inter_400Regular.ttf', 'Inter_600SemiBold.ttf', 'Ionicons.ttf'];
    expect(info.UIAppFonts).toEqual(fonts);
    expect(readdirSync(path.join(scratch, 'mobile/android/app/src/main/assets/fonts'))).toEqual(fonts);
  });

  test('iOS requires TLS, and leaves the diary out of iCloud backups', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(info.RCTAsyncStorageExcludeFromBackup).toBeUndefined();
  });
});
