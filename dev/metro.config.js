const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// Expo reads ../node_modules on demand; watching it would take 16,000 inotify watches.
config.watchFolders = ['assets', 'generated', 'src'].map((directoryName) =>
  path.resolve(__dirname, '..', directoryName),
);

module.exports = config;
