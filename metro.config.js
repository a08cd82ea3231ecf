const { metroConfigFor } = require('./scripts/metroConfig');

module.exports = metroConfigFor(__dirname);
