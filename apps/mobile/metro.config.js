const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The packages and the hoisted node_modules are at the repository root.
    watchFolders: [path.resolve(__dirname, '../..')],
});
