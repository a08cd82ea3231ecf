const path = require('node:path');

const { metroConfigFor } = require('../scripts/metroConfig');

const config = metroConfigFor(__dirname);
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((folder) =>
  path.join(__dirname, '..', folder),
);

module.exports = config;
