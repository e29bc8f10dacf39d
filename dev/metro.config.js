const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(venv|data)[\\/]/].flat();
// expo-sqlite's web build imports a .wasm file.
config.resolver.assetExts.push('wasm');
// The web build inlines `extra`, so a cached module is valid for one API_URL only.
config.cacheVersion = process.env.API_URL ?? config.cacheVersion;

module.exports = config;
