import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withoutRecentsPicture from '../../plugins/withoutRecentsPicture';

const TEMPLATE = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const ACTIVITY = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';

async function apply(contents) {
  const config = withoutRecentsPicture({});
  const changed = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return changed.modResults.contents;
}

test('the activity of Expo’s template declines the app switcher’s picture, once', async () => {
  const activity = await apply(execFileSync('tar', ['-xzOf', TEMPLATE, ACTIVITY], { encoding: 'utf8' }));
  expect(activity).toMatch(
    /super\.onCreate\(null\)\n.*SDK_INT >= 33\) setRecentsScreenshotEnabled\(false\)\n {2}}/,
  );
  expect(await apply(activity)).toBe(activity);
});

test('a template with no place for the call stops the build', async () => {
  await expect(apply('class MainActivity')).rejects.toThrow('MainActivity no longer has');
});
