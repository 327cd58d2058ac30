const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Raises AsyncStorage's total limit on Android from 6 MB, which offline projects can exceed. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key), SIZE_PROPERTY];
    return config;
  });
};
