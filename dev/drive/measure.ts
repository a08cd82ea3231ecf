import { type Fix, metresBetween, type TripPoint } from '@/shared/domain/trips/fix';
import { addFixes, type MeterStep, NEW_METER, pause } from '@/shared/domain/trips/meter';

/** A whole recording, from Start to Stop. */
export function recordDrive(fixes: readonly Fix[]): MeterStep {
  const driven = addFixes(NEW_METER, fixes);
  const stopped = pause(driven.meter);
  return { meter: stopped.meter, points: [...driven.points, ...stopped.points] };
}

/** The distance with no filtering at all. */
export const plainSumM = (points: readonly TripPoint[]): number =>
  points.reduce(
    (total, point, index) => total + metresBetween(points[index - 1] ?? point, point),
    0,
  );
