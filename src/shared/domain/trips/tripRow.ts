import { toCalendarDay } from '../calendar';
import { roundTo } from '../money';
import { type DistanceUnit, KM_PER } from '../units';
import { METRES_PER_KM, type Trip, tripDistanceM, tripMinutes } from './trip';

/** A trip as one row of a spreadsheet. It holds no positions. */
export function tripRow(trip: Trip, distanceUnit: DistanceUnit) {
  const shown = (metres: number) => roundTo(metres / METRES_PER_KM / KM_PER[distanceUnit], 3);
  return {
    date: toCalendarDay(new Date(trip.startedAt)),
    name: trip.name,
    startedAt: trip.startedAt,
    endedAt: trip.endedAt,
    minutes: tripMinutes(trip),
    distance: shown(tripDistanceM(trip)),
    recordedDistance: shown(trip.distanceM),
    distanceUnit,
    hasGap: trip.hasGap,
  };
}
