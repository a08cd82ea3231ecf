import { stopAll } from '@/shared/lib/signal';
import { recoverInterruptedPhotos } from '@/shared/state/scenarios/addPhotos';
import { sweepPhotos } from '@/shared/state/scenarios/photoFiles';
import { scenarioData } from '@/shared/state/scenarios/scenarios';
import type { AppStore } from '@/shared/state/store';
import { startSync } from '@/shared/state/sync/startSync';
import { startTripRecording } from '@/shared/state/trips/tripRecording';

async function tidyPhotos({ dispatch }: AppStore) {
  if (!(await dispatch(scenarioData.load()))) return;
  await dispatch(recoverInterruptedPhotos());
  await dispatch(sweepPhotos());
}

/** A browser fetches these now, so that they open without a connection too. */
const fetchLazyParts = () =>
  Promise.allSettled([
    import('@/shared/ui/gestures'),
    import('@/features/deal/onDemand'),
    import('papaparse'),
  ]);

/** Work that can wait until the first screen is up. Returns how to stop it. */
export function startBackgroundWork(store: AppStore): () => void {
  void fetchLazyParts();
  void tidyPhotos(store);
  return stopAll([startTripRecording(store), startSync(store)]);
}
