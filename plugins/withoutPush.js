const {AndroidConfig, withAndroidManifest, withEntitlementsPlist} = require('expo/config-plugins');

const FIREBASE_SWITCHES = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled', 'firebase_data_collection_default_enabled'];

/** expo-notifications prepares for remote push on both platforms. This app only notifies locally. */
module.exports = config => {
  const withoutEntitlement = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutEntitlement, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    FIREBASE_SWITCHES.forEach(name => AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false'));
    return mod;
  });
};
