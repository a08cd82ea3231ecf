const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares background fetch, but our only task is the location one. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
