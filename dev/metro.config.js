const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((folder) =>
  path.join(__dirname, '..', folder),
);

module.exports = config;
