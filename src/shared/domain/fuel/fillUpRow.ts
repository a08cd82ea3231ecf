import { type EntryContext, fromMetric, type NumberKind } from '../entry/rules';
import { roundTo } from '../money';
import { fillUpCost } from './fillUp';
import type { LogEntry } from './intervals';

/** A fill-up and the interval that it closes, as one row of a spreadsheet in the user's units. */
export function fillUpRow({ fillUp, interval }: LogEntry, context: EntryContext) {
  const shown = (metric: number | undefined, kind: NumberKind) =>
    metric === undefined ? undefined : roundTo(fromMetric(metric, kind, context), 3);
  return {
    date: fillUp.date,
    odometer: shown(fillUp.odometer, 'distance'),
    distanceUnit: context.distanceUnit,
    fuelAmount: shown(fillUp.fuelAmount, 'volume'),
    volumeUnit: context.volumeUnit,
    fullTank: fillUp.fullTank,
    missedBefore: fillUp.missedBefore,
    price: shown(fillUp.price, 'fuelPrice'),
    cost: fillUpCost(fillUp),
    currency: fillUp.currency,
    distance: shown(interval?.distanceKm, 'distance'),
    efficiency: shown(interval?.kmPerLitre, 'efficiency'),
    efficiencyUnit: context.efficiencyUnit,
    costPerDistance: shown(interval?.cost?.perKm, 'distancePrice'),
  };
}
