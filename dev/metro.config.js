const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['assets', 'generated', 'node_modules', 'src'].map((directoryName) =>
  path.resolve(__dirname, '..', directoryName),
);

module.exports = config;
