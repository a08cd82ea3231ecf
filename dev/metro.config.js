const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { cacheStores } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.cacheStores = cacheStores;
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((folder) =>
  path.join(__dirname, '..', folder),
);

module.exports = config;
