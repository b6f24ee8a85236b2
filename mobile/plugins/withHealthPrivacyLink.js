const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^ {2}override fun onCreate\(.*\{$/m;
const CALL = 'pointAtPrivacyPage(intent)';

const methods = (scheme) => `  private fun pointAtPrivacyPage(received: Intent) {
    val privacyActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", // Up to Android 13
      "android.intent.action.VIEW_PERMISSION_USAGE" // From Android 14
    )
    if (privacyActions.none { it == received.action }) return
    received.setAction(Intent.ACTION_VIEW)
    received.setData(android.net.Uri.parse("${scheme}://privacy"))
  }

  override fun onNewIntent(intent: Intent) {
    ${CALL}
    super.onNewIntent(intent)
  }
`;

/**
 * Health Connect's privacy link starts the main activity with an action that React Native ignores. This turns it
 * into an ordinary link to the privacy page, whether it starts the app or finds it running.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes(CALL)) return activity;
    if (!ON_CREATE.test(contents)) throw new Error('MainActivity no longer has "onCreate".');
    activity.modResults.contents = contents
      .replace(/^import /m, 'import android.content.Intent\nimport ')
      .replace(ON_CREATE, (opening) => `${methods(config.scheme)}\n${opening}\n    ${CALL}`);
    return activity;
  });
