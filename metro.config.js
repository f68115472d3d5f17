const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// These files and directories keep their top-level imports, so that preloading a tab also
// evaluates the code of its first render.
const EAGER_IMPORT_PATHS = [
  'src/screens/CalendarScreen.js',
  'src/screens/MyTasksScreen.js',
  'src/screens/SearchScreen.js',
  'src/components/Calendar',
  'src/components/Drag',
  'src/components/Matrix',
  'src/components/Search',
  'src/components/Task',
  'src/components/ui/VirtualList.js',
];

function listFiles(relativePath) {
  const absolutePath = path.join(__dirname, relativePath);
  if (!fs.statSync(absolutePath).isDirectory()) return [absolutePath];
  return fs.readdirSync(absolutePath).map((name) => path.join(absolutePath, name));
}

const config = getDefaultConfig(__dirname);
const blockList = Object.fromEntries(
  EAGER_IMPORT_PATHS.flatMap(listFiles).map((filePath) => [filePath, true])
);

// With inline requires a module is evaluated when it is first used, which shortens start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// Expo inlines these variables, but Metro's cache ignores them: without this, a build would keep
// the Firebase project of the build before it.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
);

module.exports = config;
