const { version } = require('./package.json');
const privacyManifests = require('./privacyManifest');

const NAVY = '#173B6C';
const APP_ID = process.env.APP_ID ?? 'com.example.concierge';
const MARK = './assets/images/mark.png';
const cameraPermission = 'Scan the tag at your spot, or take a photo to send to the team.';

module.exports = {
  name: 'Concierge',
  slug: 'resort-concierge',
  scheme: 'concierge',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, privacyManifests },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: NAVY },
    allowBackup: false,
    blockedPermissions: ['com.google.android.c2dm.permission.RECEIVE'],
  },
  web: { output: 'single', themeColor: NAVY },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Choose a photo to send to the team.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: MARK, color: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    './plugins/withoutVendorReporting',
  ],
  experiments: process.env.WEB_EXPORT ? { baseUrl: '/app' } : {},
};
