// Generates both native projects in a scratch folder, with and without Firebase's files, and checks what they ask for.
//   node scripts/check-prebuild.mjs
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './run.mjs';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

// docs/phones.md says what each is for.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const IOS_USES = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

const SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_MAPS_API_KEY: 'placeholder-key',
  SUGARHOUSE_SERVER_URL: 'https://sugarhouse.example',
  SUGARHOUSE_APP_ID: 'org.example.sugarhouse',
};
const FIREBASE_PLACEHOLDERS = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'placeholder' }, client: [] }),
  'GoogleService-Info.plist': plist.build({ PROJECT_ID: 'placeholder' }),
};

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-prebuild-'));

/** A copy of the app's settings, so that the checkout's own projects and Firebase files are left alone. */
function copyApp(name, files = {}) {
  const [source, app] = [path.join(ROOT, 'mobile'), path.join(scratch, name)];
  for (const item of fs.readdirSync(source).filter((item) => /^(assets|package\.json|.*\.js)$/.test(item)))
    fs.cpSync(path.join(source, item), path.join(app, item), { recursive: true });
  for (const [file, content] of Object.entries(files)) fs.writeFileSync(path.join(app, file), content);
  return app;
}

async function run(app, [command, ...words], settings) {
  const script = path.join(ROOT, 'node_modules/.bin', command);
  const env = { ...process.env, ...SETTINGS, ...settings };
  return (await promisify(execFile)(process.execPath, [script, ...words], { cwd: app, env })).stdout;
}

const prebuild = (app, settings) => run(app, ['expo', 'prebuild', '--no-install'], settings);

async function linkedAndroidFolders(app) {
  const ask = async (query) =>
    JSON.parse(await run(app, ['expo-modules-autolinking', query, '-p', 'android', '--json']));
  const [{ modules }, { dependencies }] = [await ask('resolve'), await ask('react-native-config')];
  const others = Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []);
  return [...modules.flatMap(({ projects }) => projects), ...others].map(({ sourceDir }) => sourceDir);
}

/** As Gradle merges them: the app's and its libraries', less those that the app removes. */
async function mergedPermissions(folders) {
  const files = folders
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync);
  const manifests = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function check(name, hasFirebase) {
  const app = copyApp(name, hasFirebase ? FIREBASE_PLACEHOLDERS : {});
  await prebuild(app);
  const read = (file) => fs.readFileSync(path.join(app, file), 'utf8');

  const libraries = await linkedAndroidFolders(app);
  const permissions = await mergedPermissions([path.join(app, 'android/app'), ...libraries]);
  assert.deepEqual(permissions, ANDROID_PERMISSIONS);

  const info = plist.parse(read('ios/Sugarhouse/Info.plist'));
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    reasons.sort(),
    IOS_USES.map((use) => `NS${use}UsageDescription`),
  );
  for (const key of reasons) assert.match(info[key], /^Sugarhouse /, `${key} has a library's wording`);
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(Object.keys(plist.parse(read('ios/Sugarhouse/Sugarhouse.entitlements'))), []);

  assert.equal(info.GMSApiKey, SETTINGS.GOOGLE_MAPS_API_KEY);
  assert.ok(read('android/app/src/main/AndroidManifest.xml').includes(SETTINGS.GOOGLE_MAPS_API_KEY));
  const firebase = {
    linked: libraries.some((folder) => folder.includes('crashlytics')),
    android: read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
    ios: read('ios/Sugarhouse/AppDelegate.swift').includes('FirebaseApp.configure()'),
  };
  assert.deepEqual(firebase, { linked: hasFirebase, android: hasFirebase, ios: hasFirebase });
  console.log(`${name}: Android asks for ${permissions.length} permissions and iOS for ${reasons.length}`);
}

async function checkMissingKey() {
  await assert.rejects(prebuild(copyApp('no-key'), { GOOGLE_MAPS_API_KEY: '' }), /Set GOOGLE_MAPS_API_KEY/);
  console.log('no-key: stops with a clear message');
}

fs.copyFileSync(path.join(ROOT, 'package.json'), path.join(scratch, 'package.json'));
fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
const outcomes = await Promise.allSettled([
  check('without-firebase', false),
  check('with-firebase', true),
  checkMissingKey(),
]);
fs.rmSync(scratch, { recursive: true, force: true });
for (const { status, reason } of outcomes) if (status === 'rejected') throw reason;
