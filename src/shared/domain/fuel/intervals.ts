import type { FillUp } from './fillUp';

/** An unrounded rate, to be converted to the user's distance unit before it is shown. */
export interface CostPerKm {
  currency: string;
  perKm: number;
}

/** The driving between two full tanks. */
export interface Interval {
  from: FillUp;
  to: FillUp;
  distanceKm: number;
  litres: number;
  kmPerLitre: number;
  /** Present when every fill that it burned has a price, in one currency. */
  cost?: CostPerKm;
}

/** Why a fill-up has no figure of its own. */
type NoInterval = 'partial' | 'firstFull' | 'missed' | 'noDistance';

export type LogEntry =
  | { fillUp: FillUp; interval: Interval; reason?: undefined }
  | { fillUp: FillUp; interval?: undefined; reason: NoInterval };

function costOf(fills: FillUp[], currency: string, distanceKm: number): CostPerKm | undefined {
  let total = 0;
  for (const fill of fills) {
    if (fill.price === undefined || fill.currency !== currency) return undefined;
    total += fill.price * fill.fuelAmount;
  }
  return { currency, perKm: total / distanceKm };
}

function closeInterval(from: FillUp | undefined, partials: FillUp[], to: FillUp): LogEntry {
  if (!from) return { fillUp: to, reason: 'firstFull' };
  const fills = [...partials, to];
  if (fills.some((fill) => fill.missedBefore)) return { fillUp: to, reason: 'missed' };
  const distanceKm = to.odometer - from.odometer;
  // The form prevents this, but a merged backup doesn't pass through the form.
  if (distanceKm <= 0) return { fillUp: to, reason: 'noDistance' };

  const litres = fills.reduce((total, fill) => total + fill.fuelAmount, 0);
  const cost = costOf(fills, to.currency, distanceKm);
  const kmPerLitre = distanceKm / litres;
  return { fillUp: to, interval: { from, to, distanceKm, litres, kmPerLitre, cost } };
}

/** Pairs each fill-up with the interval that it closes. */
export function toLogEntries(oldestFirst: readonly FillUp[]): LogEntry[] {
  let lastFull: FillUp | undefined;
  let partials: FillUp[] = [];
  return oldestFirst.map((fillUp) => {
    if (!fillUp.fullTank) {
      partials.push(fillUp);
      return { fillUp, reason: 'partial' };
    }
    const entry = closeInterval(lastFull, partials, fillUp);
    lastFull = fillUp;
    partials = [];
    return entry;
  });
}
