const {existsSync} = require('node:fs');
const {join} = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  ios: 'ios/GoogleService-Info.plist',
  android: 'android/app/google-services.json',
};

// Firebase's build steps fail without its config file. A null platform turns
// autolinking off there.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(([, configPath]) => !existsSync(join(__dirname, configPath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms: firebasePlatforms},
    '@react-native-firebase/crashlytics': {platforms: firebasePlatforms},
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
  },
};
