const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.cacheStores = rootConfig.cacheStores;
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((folder) =>
  path.join(__dirname, '..', folder),
);

module.exports = config;
