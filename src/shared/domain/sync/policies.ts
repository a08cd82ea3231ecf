import { isLive, type ScenarioRecord } from '../scenario/scenario';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;
const CLOCK_TOLERANCE_MS = 1000;

export const PHOTO_RETRIES = 3;

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);

/**
 * How far the server's clock is ahead. It was read at some moment of the call, so the known value
 * stands for as long as it fits one of those moments.
 */
export function clockLead(
  knownMs: number,
  call: { sentAt: number; serverTime: number; answeredAt: number },
): number {
  const least = call.serverTime - call.answeredAt - CLOCK_TOLERANCE_MS;
  const most = call.serverTime - call.sentAt + CLOCK_TOLERANCE_MS;
  return knownMs >= least && knownMs <= most ? knownMs : Math.round((least + most) / 2);
}

/** The same change, with the stamps of a fast clock brought back to `stamp`. */
export function restamped(record: ScenarioRecord, stamp: string): ScenarioRecord {
  if (!isLive(record)) return { ...record, updatedAt: stamp, deletedAt: stamp };
  const createdAt = Date.parse(record.createdAt) > Date.parse(stamp) ? stamp : record.createdAt;
  return { ...record, createdAt, updatedAt: stamp };
}
