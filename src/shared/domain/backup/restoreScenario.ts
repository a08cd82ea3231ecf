import { stampAfter } from '../scenario/edits';
import { isLive, type Scenario, type ScenarioRecord } from '../scenario/scenario';
import { mergeRecords } from '../sync/merge';

/** Merges as sync does, except that nothing is removed and a deleted deal comes back. Gives `local` itself if it stays. */
export function restoreScenario(
  local: ScenarioRecord | undefined,
  backedUp: Scenario,
  now: number,
): ScenarioRecord {
  if (!local) return backedUp;
  const updatedAt = isLive(local) ? backedUp.updatedAt : stampAfter(local.updatedAt, now);
  return mergeRecords(local, { ...backedUp, updatedAt, removedPhotoIds: undefined });
}
