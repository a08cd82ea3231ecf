const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// An export inlines EXPO_PUBLIC_SYNC_URL into the entry point, and Metro's cache would carry that
// address into the next export. So an entry point is always transformed afresh.
const isEntryPoint = (cached) => cached?.dependencies.some(({ name }) => name === '@/root/Root');

config.cacheStores = config.cacheStores.map((store) => ({
  async get(key) {
    const cached = await store.get(key);
    return isEntryPoint(cached) ? null : cached;
  },
  set: (key, value) => store.set(key, value),
  clear: () => store.clear(),
}));

module.exports = config;
