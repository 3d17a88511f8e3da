const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !/^https?:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    `A release build requires the server's address in EXPO_PUBLIC_API_URL, such as https://share.example.com; received "${apiUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');
// The address is inlined into cached modules, so a build would otherwise keep an earlier one.
config.cacheVersion = apiUrl;

module.exports = config;
