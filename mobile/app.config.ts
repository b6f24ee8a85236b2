import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const PAGE_COLOUR = '#0D0F1A';
const GOLD = '#D4A843';

// Embedded, so that the first screen waits for no font.
const FONT_FILES = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
].map((file) => `../node_modules/${file}`);

const ANDROID_BUILD = {
  // Health Connect needs Android 8.
  minSdkVersion: 26,
  usesCleartextTraffic: false,
  enableMinifyInReleaseBuilds: true,
  extraProguardRules: [
    // Scheduled reminders are stored under their class names. The library has this rule but does not export it.
    '-keep class expo.modules.notifications.** { *; }',
    // These are made by reflection, so R8 sees no use of their constructors.
    '-keep class dev.matinzd.healthconnect.records.** { <init>(); }',
  ].join('\n'),
};

const appId = process.env.APP_ID ?? 'org.example.symptomdiary';

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const collected = (kind: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const config: ExpoConfig = {
  name: 'Symptom Diary',
  slug: 'symptom-diary',
  scheme: 'symptomdiary',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOUR,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['Health', 'Fitness', 'EmailAddress', 'Name', 'OtherUserContent'].map(
        collected,
      ),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE_COLOUR,
    },
    permissions: android(
      'SCHEDULE_EXACT_ALARM',
      'health.READ_STEPS',
      'health.READ_EXERCISE',
      'health.READ_DISTANCE',
    ),
    // Expo's template and libraries ask for these; the diary uses none of them.
    blockedPermissions: [
      ...android(
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'ACCESS_WIFI_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', lang: 'en-GB', themeColor: PAGE_COLOUR, favicon: './assets/favicon.png' },
  // Only the browser build has a base path; on a phone it would move the bundled assets.
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    // Changes to a native file run in reverse order, so this one has the last word.
    './plugins/withoutPush',
    './plugins/withDiaryStorage',
    './plugins/withoutRecentsPicture',
    './plugins/withHealthPrivacyLink',
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: FONT_FILES }],
    'expo-mail-composer',
    '@react-native-community/datetimepicker',
    // Its backup rules also keep the diary out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GOLD }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOUR }],
    ['expo-build-properties', { android: ANDROID_BUILD }],
    'react-native-health-connect',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Your steps, exercise minutes and walking distance are shown in your diary and saved to your account.',
        // Apple requires this text of any app that links HealthKit's writing calls.
        healthUpdatePermission: 'The diary only reads from Health. It never adds or changes anything there.',
      },
    ],
  ],
};

export default config;
