import Constants from 'expo-constants';

/** Set when the phone app is built; see app.config.js. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl;
