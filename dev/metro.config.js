const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('pmtiles', 'wasm');
// Expo watches only the workspaces, and the app's source is in the root package.
config.watchFolders.push(
  ...['assets', 'client', 'core'].map((name) => path.join(__dirname, '..', name)),
);

module.exports = config;
