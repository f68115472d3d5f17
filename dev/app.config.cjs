const appConfig = require('../app.config');

// Asset paths are relative to the Expo project, which is this directory. Config plugins are left
// out because they change native projects only, and this entry runs in a browser or in Expo Go.
module.exports = {
  ...appConfig,
  icon: '../assets/icon.png',
  android: { package: appConfig.android.package },
  plugins: [],
};
