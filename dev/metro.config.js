const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'dev', 'node_modules', 'src'].map((folder) =>
  path.resolve(__dirname, '..', folder),
);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
