const { getDefaultConfig } = require('expo/metro-config');

// Fails the build, which would otherwise produce an app that cannot reach its server.
// Android refuses plain HTTP in a release build, and iOS allows it only on the local network.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// address for a release build, got "${apiUrl}".`,
  );
}

module.exports = getDefaultConfig(__dirname);
