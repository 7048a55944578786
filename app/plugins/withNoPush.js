const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications links Firebase on Android. These keep it from contacting Google. */
const FIREBASE_SWITCHES = {
  firebase_messaging_auto_init_enabled: 'false',
  firebase_data_collection_default_enabled: 'false',
  firebase_analytics_collection_deactivated: 'true',
};

/** Reminders are scheduled on the device, so the app never registers with a push service. */
module.exports = function withNoPush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutEntitlement, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(FIREBASE_SWITCHES))
      addMetaDataItemToMainApplication(application, name, value);
    return mod;
  });
};
