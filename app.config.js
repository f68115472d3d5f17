const { version } = require('./package.json');

const APP_IDENTIFIER = 'app.fourmost';
const BRAND_COLOR = '#011F53';

// Links in emails point to the web app. On a phone, the installed app claims them.
const appUrl = process.env.EXPO_PUBLIC_APP_URL;
const linkHosts = appUrl ? [new URL(appUrl).hostname] : [];

module.exports = {
  name: 'Fourmost',
  slug: 'fourmost',
  description: 'Four-quadrant priorities for you and your team.',
  version,
  scheme: 'fourmost',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_IDENTIFIER,
    // A restored backup would give two devices one device id and one queue of pending changes.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host }],
    })),
  },
  web: {
    bundler: 'metro',
    output: 'single',
    themeColor: BRAND_COLOR,
  },
  plugins: [
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    './plugins/withSharedTextFiles',
    './plugins/withShareExtensionName',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Fourmost attaches the photos that you choose to a task.',
        cameraPermission: 'Fourmost uses the camera when you take a photo for a task.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Fourmost keeps your dated tasks in its own calendar.',
        remindersPermission: 'Fourmost keeps your dated tasks in a Fourmost list in Reminders.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Fourmost uses Face ID to unlock the app.' }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_IDENTIFIER}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 10,
            supportsMovieWithMaxCount: 10,
            supportsFileWithMaxCount: 10,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
      },
    ],
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};
