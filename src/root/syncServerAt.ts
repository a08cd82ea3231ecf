import { lazySyncService } from '@/shared/lib/sync/lazySyncService';

/** The client of the sync server at this address. Its code is loaded after launch. */
export const syncServerAt = (url: string) =>
  lazySyncService(async () => (await import('./afterLaunch')).createHttpSyncService(url));
