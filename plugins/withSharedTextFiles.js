const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    retypeSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  private fun retypeSharedTextFile(intent: android.content.Intent) {
    val isTextFile = intent.action == android.content.Intent.ACTION_SEND &&
      intent.type == "text/plain" &&
      intent.hasExtra(android.content.Intent.EXTRA_STREAM) &&
      intent.getStringExtra(android.content.Intent.EXTRA_TEXT).isNullOrEmpty()
    if (isTextFile) intent.setDataAndType(intent.data, "application/octet-stream")
  }`;

const INSERTIONS = [
  { tag: 'shared-text-file-methods', anchor: /^class MainActivity\b/, offset: 1, newSrc: METHODS },
  {
    tag: 'shared-text-file-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    retypeSharedTextFile(intent)',
  },
];

/**
 * On Android, expo-sharing reads only the text of a text/plain share, and so drops a .txt file.
 * Under any other intent type it copies the file, and asks the file's provider for the real type.
 */
module.exports = function withSharedTextFiles(config) {
  return withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: activity.contents, comment: '//' };
      activity.contents = CodeGenerator.mergeContents(options).contents;
    }
    return activityConfig;
  });
};
