const { withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const BRAND_BACKGROUND = '#0F1216';
const APPLICATION_ID = 'com.redloop.field';

const cameraPermission = 'Redloop takes photos for your site walks, markers, RFIs and logs.';
const microphonePermission = 'Redloop records what you say on a site walk to write the report.';
const faceIDPermission = 'Redloop uses Face ID to unlock your projects.';

// Android caps AsyncStorage at 6 MB by default, which weeks of queued work could exceed.
function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key, value: '200' }];
    return gradleConfig;
  });
}

module.exports = {
  name: 'Redloop',
  slug: 'redloop',
  scheme: 'redloop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // This replaces the template's exceptions for cleartext traffic.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APPLICATION_ID,
    // A restore would bring back queued work that has since been sent or discarded.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      // expo-screen-capture declares it to detect screenshots. Its DETECT_SCREEN_CAPTURE must stay:
      // on Android 14+ the module registers a callback at launch, which throws without it.
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_BACKGROUND },
  },
  plugins: [
    withLargerAsyncStorage,
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Redloop attaches the photos that you pick to RFIs, markers and logs.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Redloop notes where each site walk photo was taken.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but the library links the motion API, so App Store Connect requires a text.
        motionUsagePermission: 'Redloop does not read your motion or fitness activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND },
    ],
    'expo-web-browser',
  ],
};
