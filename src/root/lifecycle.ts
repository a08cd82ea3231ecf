import { watchForeground } from '@/shared/lib/device/foreground';
import { stopAll } from '@/shared/lib/signal';
import { drafts } from '@/shared/state/drafts';
import { checkEntitlement, entitlementCache } from '@/shared/state/plus/entitlement';
import { flushWrites, loadedTogether } from '@/shared/state/records/collection';
import { lastUsed, settings } from '@/shared/state/settings';
import type { AppStore, AppThunk } from '@/shared/state/store';

const launchRecords = loadedTogether(settings, lastUsed, drafts, entitlementCache);

export const loadForLaunch = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  const loaded = await dispatch(launchRecords.load());
  if (loaded) void dispatch(checkEntitlement());
  return loaded;
};

const AFTER_LAUNCH_MS = 1000;

/** Starts all that goes on behind the screens. Returns how to stop it. */
export function runWhileOpen(store: AppStore): () => void {
  const stops = [
    watchForeground(
      (inForeground) => void store.dispatch(inForeground ? checkEntitlement() : flushWrites()),
    ),
  ];
  const timer = setTimeout(async () => {
    const { startBackgroundWork } = await import('./afterLaunch');
    stops.push(startBackgroundWork(store));
  }, AFTER_LAUNCH_MS);

  stops.push(() => clearTimeout(timer));
  return stopAll(stops);
}
