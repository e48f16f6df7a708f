const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');

/** Android's default of 6 MB holds about 20,000 loads. */
const STORAGE_LIMIT_MB = 512;

const REQUIRED_SETTINGS = {
  GOOGLE_MAPS_API_KEY: 'your Google Maps Platform key, which draws the map',
  SUGARHOUSE_SERVER_URL: 'the address of your Sugarhouse server',
};

function requireSettings(config) {
  for (const [name, meaning] of Object.entries(REQUIRED_SETTINGS)) {
    if (!process.env[name]) throw new Error(`Set ${name} to ${meaning}. See docs/phones.md.`);
  }
  return config;
}

/** Runs only when native projects are generated, so the web build needs none of these settings. */
module.exports = (appConfig) =>
  withGradleProperties(withInfoPlist(appConfig, requireSettings), (config) => {
    const key = 'AsyncStorage_db_size_in_MB';
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(STORAGE_LIMIT_MB) },
    ];
    return requireSettings(config);
  });
