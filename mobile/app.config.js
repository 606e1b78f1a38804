const { NAVY } = require('@concierge/rules/brand');
const { languagesFor } = require('@concierge/rules/languages');
const readBuildSettings = require('./buildSettings');
const { version } = require('./package.json');
const privacyManifests = require('./privacyManifest');

// iOS knows Chinese only by its script.
const supportedLocales = languagesFor('guest').map(({ code }) =>
  code === 'zh' ? 'zh-Hans' : code,
);

const MARK = './assets/images/mark.png';
const cameraPermission = 'Scan the tag at your spot, or take a photo to send to the team.';

const { appId, buildNumber, appleTeamId, linkHost } = readBuildSettings(process.env);
const printedLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
};

module.exports = {
  name: 'Concierge',
  slug: 'resort-concierge',
  scheme: 'concierge',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    appleTeamId,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    supportsTablet: true,
    privacyManifests,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Reach the resort over its own Wi-Fi, even when the internet is down.',
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    intentFilters: linkHost && [printedLinks],
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: NAVY },
    allowBackup: false,
    blockedPermissions: ['com.google.android.c2dm.permission.RECEIVE'],
  },
  web: { output: 'single', themeColor: NAVY },
  plugins: [
    // First, since a plugin's changes are applied after those of the plugins below it.
    './plugins/withoutPush',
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
    ['expo-localization', { supportedLocales }],
    './plugins/withoutVendorReporting',
  ],
  experiments: process.env.WEB_EXPORT ? { baseUrl: '/app' } : {},
};
