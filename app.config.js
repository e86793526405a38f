// Adds the operator's google-services.json to app.json. Without it, Android issues no push token.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
});
