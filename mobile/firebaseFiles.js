const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Crash reports are built in only when both of Firebase's config files are present. */
const hasFirebaseFiles = Object.values(FIREBASE_FILES).every((file) =>
  fs.existsSync(path.join(__dirname, file)),
);

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
