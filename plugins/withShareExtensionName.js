const fs = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const PLIST_PATH = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

async function writeDisplayName(config) {
  const plistPath = path.join(config.modRequest.platformProjectRoot, PLIST_PATH);
  const plist = await fs.readFile(plistPath, 'utf8');
  await fs.writeFile(plistPath, plist.replace(DISPLAY_NAME_PATTERN, config.name));
  return config;
}

/** Gives the iOS share extension the app's name, in place of "expo-sharing-extension". */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, ['ios', writeDisplayName]);
};
