const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const UNUSED_ON_ANDROID = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications brings Google's push and ShortcutBadger's icon counts. Alerts here are local, with no count.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Given Firebase's files, expo-notifications' push library would otherwise register the phone with Google. */
function withoutGooglePush(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  addMetaDataItemToMainApplication(
    getMainApplicationOrThrow(config.modResults),
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  return config;
}

function withoutApplePush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function withoutBackgroundFetch(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
    (mode) => mode !== 'fetch',
  );
  return config;
}

/** Takes back what libraries ask for on behalf of features that the app does not use. List it first, so that it runs last. */
module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ON_ANDROID],
    [withAndroidManifest, withoutGooglePush],
    [withEntitlementsPlist, withoutApplePush],
    [withInfoPlist, withoutBackgroundFetch],
  ]);
