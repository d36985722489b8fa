const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the size cap of AsyncStorage's Android database, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabyteCount }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabyteCount) },
    ];
    return gradleConfig;
  });
};
