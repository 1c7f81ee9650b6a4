const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the size limit of AsyncStorage's Android database, whose default is 6 MB. */
module.exports = function withAsyncStorageSize(appConfig, { sizeMegabytes }) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ];
    return config;
  });
};
