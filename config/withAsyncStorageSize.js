const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Raises Android's limit of 6 MB, which the directory of a large organization exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
