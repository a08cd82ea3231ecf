import { z } from 'zod/v3';

import { type UsableFix, usableFixSchema } from './fix';
import {
  extendLeg,
  isComplete,
  isUnderWay,
  legLengthM,
  legSchema,
  outlineOf,
  startLeg,
} from './leg';

/** An unbroken run of fixes, each within a car's reach of the one before. */
export const trackSchema = z.object({
  first: usableFixSchema,
  fixCount: z.number().int(),
  completedM: z.number(),
  leg: legSchema,
});

export type Track = z.infer<typeof trackSchema>;

export function startTrack(fix: UsableFix): Track {
  // With no earlier speed to judge it by, a 0 may be Android's "unknown".
  const first = { ...fix, speed: fix.speed || null };
  return { first, fixCount: 1, completedM: 0, leg: startLeg(first) };
}

/** A lone fix may be anywhere. It takes a second one to confirm it. */
export const isConfirmed = (track: Track): boolean => track.fixCount > 1;

/** `kept` holds the fixes that are newly known to be on the route's outline. */
export function extendTrack(track: Track, fix: UsableFix): { track: Track; kept: UsableFix[] } {
  const leg = extendLeg(track.leg, fix);
  const extended = { ...track, fixCount: track.fixCount + 1, leg };
  const kept = isConfirmed(track) ? [] : [track.first];
  if (!isComplete(leg)) return { track: extended, kept };
  return {
    track: { ...extended, completedM: track.completedM + legLengthM(leg), leg: startLeg(leg.end) },
    kept: [...kept, ...outlineOf(leg)],
  };
}

/** The open leg counts too, unless the car has yet to leave its parking place. */
export const trackLengthM = ({ completedM, leg }: Track): number =>
  completedM > 0 || isUnderWay(leg) ? completedM + legLengthM(leg) : 0;
