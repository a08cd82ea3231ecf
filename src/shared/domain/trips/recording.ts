import { z } from 'zod/v3';

import type { Fix, TripPoint } from './fix';
import { addFixes, meterSchema, NEW_METER, pause } from './meter';
import type { Trip } from './trip';

/** Milliseconds since 1970. */
const time = z.number().min(0).max(Date.UTC(9999, 0));

/** A trip in progress. Its size doesn't grow with the trip. */
export const recordingSchema = z.object({
  id: z.string().min(1),
  startedAt: time,
  /** When the app was last known to be recording. */
  aliveAt: time,
  /** Set from Stop until the finished trip is safely stored. */
  endedAt: time.optional(),
  paused: z.boolean(),
  meter: meterSchema,
});

export type Recording = z.infer<typeof recordingSchema>;

/** Gives the next state, and any points to append to the trip's file. */
export type RecordingChange = (
  recording: Recording,
  now: number,
) => { recording: Recording; points?: TripPoint[] };

export const newRecording = (id: string, now: number): Recording => ({
  id,
  startedAt: now,
  aliveAt: now,
  paused: false,
  meter: NEW_METER,
});

export const isOpen = (recording: Recording | undefined): boolean =>
  recording !== undefined && recording.endedAt === undefined;

export const withFixes =
  (fixes: readonly Fix[]): RecordingChange =>
  (recording, now) => {
    if (recording.paused) return { recording };
    const { meter, points } = addFixes(recording.meter, fixes);
    return { recording: { ...recording, meter, aliveAt: now }, points };
  };

export const paused: RecordingChange = (recording) => {
  if (recording.paused) return { recording };
  const { meter, points } = pause(recording.meter);
  // The meter marks a gap only once fixes follow, and the trip may be stopped before any do.
  return { recording: { ...recording, paused: true, meter: { ...meter, hasGap: true } }, points };
};

export const resumed: RecordingChange = (recording, now) => ({
  recording: recording.paused ? { ...recording, paused: false, aliveAt: now } : recording,
});

export const ended: RecordingChange = (recording, now) => {
  const { meter, points } = pause(recording.meter);
  const endedAt = Math.max(now, recording.startedAt);
  return { recording: { ...recording, meter, endedAt }, points };
};

const BRIEF_OUTAGE_MS = 2 * 60_000;
const ABANDONED_MS = 30 * 60_000;

/** After the app was killed, a trip carries on, carries on with a gap, or closes at its last point. */
export const afterRestart: RecordingChange = (recording, now) => {
  const outageMs = now - recording.aliveAt;
  if (outageMs <= BRIEF_OUTAGE_MS) return { recording };
  const step = paused(recording, now);
  if (outageMs <= ABANDONED_MS) {
    // There may be no screen to resume it.
    return recording.paused ? step : { ...step, ...resumed(step.recording, now) };
  }
  const lastPointAt = step.recording.meter.lastFixAt ?? recording.aliveAt;
  return { ...step, recording: ended(step.recording, lastPointAt).recording };
};

export const toTrip = ({ id, startedAt, endedAt, meter }: Recording): Trip => ({
  id,
  state: endedAt === undefined ? 'recording' : 'done',
  startedAt: new Date(startedAt).toISOString(),
  endedAt: endedAt === undefined ? undefined : new Date(endedAt).toISOString(),
  distanceM: Math.max(meter.distanceM, 0),
  hasGap: meter.hasGap,
});

const STALE_FIX_MS = 60_000;

export function statusOf(recording: Recording, now: number): 'paused' | 'waiting' | 'recording' {
  if (recording.paused) return 'paused';
  const { track } = recording.meter;
  return track && now - track.leg.end.t < STALE_FIX_MS ? 'recording' : 'waiting';
}
