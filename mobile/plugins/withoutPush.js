const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for the push entitlement, and the app's notifications are local.
module.exports = (appConfig) =>
  withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
