const { withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB would stop a long diary from saving on a phone with free space.
const ASYNC_STORAGE_SIZE = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "100" };

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const properties = gradleConfig.modResults.filter(({ key }) => key !== ASYNC_STORAGE_SIZE.key);
    return { ...gradleConfig, modResults: [...properties, ASYNC_STORAGE_SIZE] };
  });
}

module.exports = ({ config }) =>
  withAsyncStorageSize({
    ...config,
    // Without the operator's google-services.json, Android issues no push token.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  });
