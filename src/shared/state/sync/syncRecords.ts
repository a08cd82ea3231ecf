import Constants from 'expo-constants';

import { stampAfter } from '@/shared/domain/scenario/edits';
import { isLive, type ScenarioRecord } from '@/shared/domain/scenario/scenario';
import { SYNC_LIMITS } from '@/shared/domain/sync/limits';
import { clockLead } from '@/shared/domain/sync/policies';
import type { SyncReply } from '@/shared/domain/sync/protocol';

import { type Progress, syncProgress } from './account';
import type { Connection } from './connection';
import { ensureWritten } from './ensureWritten';
import { selectRejected, selectSendable } from './queue';
import { readPage } from './readPage';
import { reconcile } from './reconcile';
import { problemOf, type RejectedChange, statusChanged } from './status';
import { scenarios, serverClock } from '../scenarios/scenarios';

const appVersion = () => Constants.expoConfig?.version;

/** Another version of the app starts over, to fetch what the last one couldn't read. */
const cursorOf = ({ cursor, unreadableIds, readBy }: Progress) =>
  unreadableIds.length > 0 && readBy !== appVersion() ? null : cursor;

/** Never true of this device's own deletion coming back, whose photos Undo may still need. */
const dropsPhotos = (before: ScenarioRecord, after: ScenarioRecord) =>
  isLive(after) ? after.removedPhotoIds?.length !== before.removedPhotoIds?.length : isLive(before);

/**
 * Fetches what is new and sends the queue, until neither side has more. Gives the server's time.
 * `onDropsPhotos` hears of each record that another device deleted or took photos from.
 */
export async function syncRecords(
  { service, token, dispatch, getState }: Connection,
  onDropsPhotos: (record: ScenarioRecord) => void,
): Promise<string> {
  const restampedIds = new Set<string>();

  function hold(turnedDown: RejectedChange[]) {
    if (turnedDown.length === 0) return;
    dispatch(statusChanged({ rejected: [...selectRejected(getState()), ...turnedDown] }));
  }

  async function send(changes: ScenarioRecord[]) {
    const cursor = cursorOf(syncProgress.select(getState()));
    const sentAt = Date.now();
    const reply = await service.sync(token, { cursor, changes });
    const call = { sentAt, serverTime: Date.parse(reply.serverTime), answeredAt: Date.now() };
    const known = serverClock.select(getState()).aheadMs;
    const aheadMs = clockLead(known, call);
    if (aheadMs !== known) void dispatch(serverClock.update({ aheadMs }));
    if (changes.length > 0 || reply.cursor !== cursor) await take(changes, reply);
    return reply;
  }

  function sortOut(sent: ScenarioRecord[], { rejected }: SyncReply) {
    const reasons = new Map(rejected.map(({ id, reason }) => [id, reason]));
    const accepted: ScenarioRecord[] = [];
    const tooEarly: ScenarioRecord[] = [];
    const turnedDown: RejectedChange[] = [];
    for (const record of sent) {
      const reason = reasons.get(record.id);
      if (!reason) accepted.push(record);
      else if (reason === 'future_stamp' && !restampedIds.has(record.id)) tooEarly.push(record);
      else turnedDown.push({ record, reason });
    }
    for (const { id } of tooEarly) restampedIds.add(id);
    return { accepted, tooEarly, turnedDown };
  }

  async function take(sent: ScenarioRecord[], reply: SyncReply) {
    const { turnedDown, ...verdicts } = sortOut(sent, reply);
    hold(turnedDown);
    const { received, progress } = readPage(reply, syncProgress.select(getState()));
    // The version that was edited may itself be a little ahead of the server's clock.
    const stamp = stampAfter(progress.newestStamp, Date.parse(reply.serverTime));
    const table = scenarios.selectTable(getState());
    const changes = reconcile(table, { ...verdicts, stamp, received });
    for (const { record } of Object.values(changes)) {
      const before = table[record.id]?.record;
      if (before && dropsPhotos(before, record)) onDropsPhotos(record);
    }
    await dispatch(scenarios.saveMany(changes));

    // A record that needed no change may be one whose write failed on an earlier try.
    await dispatch(ensureWritten());
    await dispatch(syncProgress.update({ ...progress, readBy: appVersion() }));
  }

  async function catchUp(changes: ScenarioRecord[]) {
    let reply = await send(changes);
    while (reply.more) reply = await send([]);
    return reply.serverTime;
  }

  // Fetching comes first: it may show that a queued edit would replace an unreadable record.
  let serverTime = await catchUp([]);
  let room = SYNC_LIMITS.batch;
  while (selectSendable(getState()).length > 0) {
    const batch = selectSendable(getState()).slice(0, room);
    try {
      serverTime = await catchUp(batch);
    } catch (error) {
      // A full batch of large records can pass the size that the server or its proxy takes.
      if (problemOf(error) !== 'tooLarge') throw error;
      if (batch.length === 1) hold(batch.map((record) => ({ record, reason: 'too_large' })));
      room = batch.length === 1 ? SYNC_LIMITS.batch : Math.ceil(batch.length / 2);
    }
  }
  return serverTime;
}
