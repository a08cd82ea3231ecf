import { z } from 'zod/v3';

import type { BatchOutcome, RevisedRecord } from './applyBatch';
import { checkChanges } from './checkChanges';
import { SYNC_LIMITS } from './limits';
import type { SyncReply } from './protocol';
import { parseOrRefuse, Refusal } from './refusal';

const CURSOR = /^([0-9a-f-]{36})\.(\d{1,15})$/;

const envelopeSchema = z.object({
  cursor: z.string().nullish(),
  changes: z.custom<unknown[]>(Array.isArray, 'Must be a list'),
});

/**
 * A cursor from another account, or from ahead of a restored database, says nothing about what the
 * device has of this one. Starting over can't skip a record.
 */
function revisionOf(cursor: string, account: { id: string; revision: number }): number {
  const [, accountId, revision] = CURSOR.exec(cursor) ?? [];
  if (!accountId) throw new Refusal('invalid_cursor');
  return accountId === account.id && Number(revision) <= account.revision ? Number(revision) : 0;
}

/** Gives the last revision that the device has seen, and its changes sorted into good and bad. */
export function readSyncRequest(
  body: unknown,
  account: { id: string; revision: number },
  now: number,
) {
  const { cursor, changes } = parseOrRefuse(envelopeSchema, body);
  if (changes.length > SYNC_LIMITS.batch) throw new Refusal('too_many_changes');
  return {
    seen: cursor == null ? 0 : revisionOf(cursor, account),
    changes: checkChanges(changes, now),
  };
}

/** One more than fits in a reply, which shows whether more remain. */
export const UNSEEN_TO_LOAD = SYNC_LIMITS.batch + 1;

/** Corrections go first. `unseen`, in order of revision, fills the room that they leave. */
export function buildSyncReply(
  accountId: string,
  { corrections, rejected, tally }: BatchOutcome,
  unseen: RevisedRecord[],
  now: number,
): SyncReply {
  const records = new Map(corrections.map((record) => [record.id, record]));
  let reached = tally.revision;
  let more = false;
  for (const { revision, record } of unseen) {
    more = records.size === SYNC_LIMITS.batch && !records.has(record.id);
    if (more) {
      reached = revision - 1;
      break;
    }
    records.set(record.id, record);
    reached = Math.max(reached, revision);
  }
  return {
    cursor: `${accountId}.${reached}`,
    more,
    records: [...records.values()],
    rejected,
    serverTime: new Date(now).toISOString(),
  };
}
