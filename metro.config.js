const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's scripts, WebAssembly, models and fonts ship as plain files under this ending.
config.resolver.assetExts.push('engine');

module.exports = config;
