// Reads the output of `expo config --type introspect --json` from stdin.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  // expo-image-picker opens the camera on Android 9 and older only with this permission.
  'WRITE_EXTERNAL_STORAGE',
];

// Libraries declare these in their own manifests, which are merged only in a native build.
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
];

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listPermissions(manifest, { isBlocked }) {
  return manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

function checkAndroidManifest(manifest) {
  assert.deepEqual(listPermissions(manifest, { isBlocked: false }), ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, { isBlocked: true }), BLOCKED_ANDROID_PERMISSIONS);
  for (const name of ['android:allowBackup', 'android:usesCleartextTraffic']) {
    assert.equal(manifest.application[0].$[name], 'false', `${name} is not "false"`);
  }
}

function checkInfoPlist(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(infoPlist[key], /^Redloop /, `${key} has a library's default text`);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
}

const { android, ios } = JSON.parse(readFileSync(0, 'utf8'))._internal.modResults;
checkAndroidManifest(android.manifest.manifest);
checkInfoPlist(ios.infoPlist);
