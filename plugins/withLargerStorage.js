const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB by default, and watchpoints have no cap. */
module.exports = config =>
  withGradleProperties(config, mod => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '64');
    return mod;
  });
