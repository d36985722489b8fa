// Starts Expo's development server for the phone and the browser preview. It needs no network.
require('./node20-polyfill');

process.env.EXPO_OFFLINE ??= '1';
// Headless mode skips the optional DevTools download, but it also hides the QR code.
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
process.argv.splice(2, 0, 'start', __dirname);
require('expo/bin/cli');
