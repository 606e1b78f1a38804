const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-camera links ML Kit, which uploads usage metrics through Google's data transport, and
// expo-notifications links Firebase messaging. The app talks only to the resort's server.
const TRANSPORT = 'com.google.android.datatransport.runtime';
const UNWANTED = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
  receiver: [
    `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  ],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
};

module.exports = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(UNWANTED)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return config;
  });
