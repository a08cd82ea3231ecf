import { isLive, type ScenarioRecord } from '../scenario/scenario';

function beats(incoming: ScenarioRecord, stored: ScenarioRecord): boolean {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  return lead === 0 ? isLive(stored) && !isLive(incoming) : lead > 0;
}

const union = (first: string[] = [], second: string[] = []) => new Set([...first, ...second]);

const sameList = (first: string[] = [], second: string[]) =>
  first.length === second.length && first.every((id, index) => id === second[index]);

/**
 * The later `updatedAt` wins. On a tie a deletion wins, and otherwise `stored` stays. Photos are
 * the union of both sides, less those that either removed.
 *
 * Returns `stored` itself when `incoming` adds nothing, so `===` tells whether to save.
 */
export function mergeRecords(
  stored: ScenarioRecord | undefined,
  incoming: ScenarioRecord,
): ScenarioRecord {
  const winner = !stored || beats(incoming, stored) ? incoming : stored;
  const removed = union(stored?.removedPhotoIds, incoming.removedPhotoIds);
  const removedPhotoIds = [...removed];
  const photoIds = [...union(stored?.photoIds, incoming.photoIds)].filter((id) => !removed.has(id));

  return sameList(winner.photoIds, photoIds) && sameList(winner.removedPhotoIds, removedPhotoIds)
    ? winner
    : { ...winner, photoIds, ...(removed.size > 0 && { removedPhotoIds }) };
}
