// Starts Expo's development server for the phone and the browser preview, without network calls.
require('./node20-polyfill');

process.env.EXPO_OFFLINE ??= '1';
// Skips the download of the standalone React Native DevTools.
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
process.argv.splice(2, 0, 'start', __dirname);
require('expo/bin/cli');
