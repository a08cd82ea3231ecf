import { type ScenarioRecord, scenarioRecordSchema } from '@/shared/domain/scenario/scenario';
import type { SyncReply } from '@/shared/domain/sync/protocol';

import type { Progress } from './account';

/** Reads each record alone, since a newer version of the app may have written some of them. */
export function readPage({ records, cursor, serverTime }: SyncReply, before: Progress) {
  const received: ScenarioRecord[] = [];
  const unreadable = new Set(before.unreadableIds);
  let { newestStamp } = before;

  for (const raw of records) {
    const record = scenarioRecordSchema.safeParse(raw).data;
    if (!record) {
      unreadable.add(raw.id);
      continue;
    }
    unreadable.delete(raw.id);
    received.push(record);
    if (!newestStamp || Date.parse(record.updatedAt) > Date.parse(newestStamp)) {
      newestStamp = record.updatedAt;
    }
  }
  const progress = { cursor, movedAt: serverTime, newestStamp, unreadableIds: [...unreadable] };
  return { received, progress };
}
