const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const CALL = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/**
 * Android can take the app switcher's picture before JavaScript has drawn its cover. From Android 13 an activity
 * can decline that picture, and still let the user take screenshots.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes(CALL)) return activity;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity no longer has "${ANCHOR}".`);
    activity.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${CALL}`);
    return activity;
  });
