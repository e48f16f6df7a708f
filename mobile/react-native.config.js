const { hasFirebaseFiles } = require('./firebaseFiles');

// Leaving out Firebase's plugins does not stop autolinking, and its build steps fail without their files.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
