const appConfig = require('../app.config');

// Expo Go and the browser build nothing native, so they need no plugins or icons.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: undefined,
  android: { package: appConfig.android.package },
  plugins: [],
};
