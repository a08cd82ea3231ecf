import { compareFillUps, type FillUp } from './fillUp';
import { type CostPerKm, type Interval, type LogEntry, toLogEntries } from './intervals';

type NoAverage = 'noFillUps' | 'onlyPartial' | 'oneFull' | 'allLeftOut';

type FuelAverage =
  | {
      status: 'ready';
      kmPerLitre: number;
      distanceKm: number;
      litres: number;
      /** One for each currency that has a priced interval, the latest first. */
      costs: CostPerKm[];
    }
  | { status: 'none'; reason: NoAverage };

export interface FuelLog {
  /** Newest first, for the list. */
  entries: LogEntry[];
  /** Oldest first, for the chart. */
  intervals: Interval[];
  average: FuelAverage;
}

function averageCosts(intervals: Interval[]): CostPerKm[] {
  const totals = new Map<string, { paid: number; km: number }>();
  for (const { cost, distanceKm } of [...intervals].reverse()) {
    if (!cost) continue;
    const { paid, km } = totals.get(cost.currency) ?? { paid: 0, km: 0 };
    totals.set(cost.currency, { paid: paid + cost.perKm * distanceKm, km: km + distanceKm });
  }
  return [...totals].map(([currency, { paid, km }]) => ({ currency, perKm: paid / km }));
}

function whyNoAverage(fillUps: readonly FillUp[]): NoAverage {
  if (fillUps.length === 0) return 'noFillUps';
  const fullTanks = fillUps.filter(({ fullTank }) => fullTank).length;
  if (fullTanks === 0) return 'onlyPartial';
  return fullTanks === 1 ? 'oneFull' : 'allLeftOut';
}

function averageOf(intervals: Interval[], fillUps: readonly FillUp[]): FuelAverage {
  if (intervals.length === 0) return { status: 'none', reason: whyNoAverage(fillUps) };
  const distanceKm = intervals.reduce((total, interval) => total + interval.distanceKm, 0);
  const litres = intervals.reduce((total, interval) => total + interval.litres, 0);
  const costs = averageCosts(intervals);
  return { status: 'ready', kmPerLitre: distanceKm / litres, distanceKm, litres, costs };
}

/** Everything that the efficiency tool shows, from fill-ups in any order. */
export function buildFuelLog(fillUps: readonly FillUp[]): FuelLog {
  const entries = toLogEntries([...fillUps].sort(compareFillUps));
  const intervals = entries.flatMap(({ interval }) => interval ?? []);
  return { entries: entries.reverse(), intervals, average: averageOf(intervals, fillUps) };
}
