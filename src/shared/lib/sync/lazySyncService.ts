import type { SyncService } from './syncService';

/** A service whose code stays out of launch. `load` runs before each call. */
export const lazySyncService = (load: () => Promise<SyncService>): SyncService => ({
  requestCode: async (...args) => (await load()).requestCode(...args),
  redeemCode: async (...args) => (await load()).redeemCode(...args),
  signOut: async (...args) => (await load()).signOut(...args),
  deleteAccount: async (...args) => (await load()).deleteAccount(...args),
  sync: async (...args) => (await load()).sync(...args),
  uploadPhoto: async (...args) => (await load()).uploadPhoto(...args),
  downloadPhoto: async (...args) => (await load()).downloadPhoto(...args),
});
