import { isLive } from '@/shared/domain/scenario/scenario';
import { type AccountTally, applyBatch, type RevisedRecord } from '@/shared/domain/sync/applyBatch';
import { buildSyncReply, readSyncRequest } from '@/shared/domain/sync/exchange';
import { checkPhoto, checkPhotoFits } from '@/shared/domain/sync/photoRules';

/** One account's scenarios and photos, under the same rules as the server's. */
export function createMemoryAccount(id: string, earlierRows: RevisedRecord[] = []) {
  const rows = new Map(earlierRows.map((row) => [row.record.id, row]));
  const photos = new Map<string, Uint8Array>();
  let tally: AccountTally = {
    revision: earlierRows.reduce((last, { revision }) => Math.max(last, revision), 0),
    liveCount: earlierRows.filter(({ record }) => isLive(record)).length,
  };

  const records = () => [...rows.values()].map(({ record }) => record);

  return {
    id,
    rows: () => [...rows.values()],

    sync(body: unknown, now: number) {
      const { seen, changes } = readSyncRequest(body, { id, ...tally }, now);
      const outcome = applyBatch(changes, records(), tally);
      tally = outcome.tally;
      for (const row of outcome.writes) rows.set(row.record.id, row);

      const listed = new Set(records().flatMap(({ photoIds }) => photoIds ?? []));
      for (const photoId of outcome.removedPhotoIds) {
        if (!listed.has(photoId)) photos.delete(photoId);
      }

      const unseen = [...rows.values()]
        .filter(({ revision }) => revision > seen)
        .sort((first, second) => first.revision - second.revision);
      return buildSyncReply(id, outcome, unseen, now);
    },

    savePhoto(photoId: string, jpeg: Uint8Array) {
      checkPhoto(jpeg);
      if (photos.has(photoId)) return;
      const bytesHeld = [...photos.values()].reduce((sum, { length }) => sum + length, 0);
      checkPhotoFits(jpeg, bytesHeld);
      photos.set(photoId, new Uint8Array(jpeg));
    },

    loadPhoto: (photoId: string) => photos.get(photoId.toLowerCase())?.slice() ?? null,
  };
}
