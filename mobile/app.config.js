const { version } = require('../package.json');
const { FIREBASE_FILES, hasFirebaseFiles } = require('./firebaseFiles');

const GREEN = '#0F4A2F';
const {
  GOOGLE_MAPS_API_KEY,
  SUGARHOUSE_SERVER_URL,
  SUGARHOUSE_APP_ID = 'org.example.sugarhouse',
} = process.env;
const CAMERA_REASON = 'Sugarhouse uses the camera to scan map codes and barrel labels.';

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

module.exports = {
  name: 'Sugarhouse',
  slug: 'sugarhouse',
  scheme: 'sugarhouse',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  updates: { enabled: false },
  extra: { serverUrl: SUGARHOUSE_SERVER_URL?.replace(/\/+$/, ''), hasCrashReports: hasFirebaseFiles },
  ios: {
    bundleIdentifier: SUGARHOUSE_APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Sugarhouse reaches your server when it is on this network.',
    },
    ...(hasFirebaseFiles && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: SUGARHOUSE_APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
    ...(hasFirebaseFiles && { googleServicesFile: FIREBASE_FILES.android }),
  },
  web: { output: 'single' },
  plugins: [
    './permissions.plugin.js',
    './nativeSettings.plugin.js',
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GREEN }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sugarhouse attaches the screenshot that you choose to your feedback.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Sugarhouse records your position while you walk a line.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Sugarhouse reads the barometer to find your draw-off temperature.' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/mark.png', color: GREEN }],
    ...(hasFirebaseFiles ? firebasePlugins : []),
  ],
};
