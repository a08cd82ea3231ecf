import { currencyDecimals, MAX_AMOUNT } from '../money';
import {
  type DistanceUnit,
  type EfficiencyUnit,
  fromKmPerLitre,
  KM_PER,
  LITRES_PER,
  toKmPerLitre,
  type VolumeUnit,
} from '../units';

/** All that decides what typed text means. */
export interface EntryContext {
  decimalMark: '.' | ',';
  currency: string;
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  efficiencyUnit: EfficiencyUnit;
}

export type NumberKind =
  | 'money'
  | 'percent'
  | 'moneyFactor'
  | 'months'
  | 'years'
  | 'distance'
  | 'wholeDistance'
  | 'distancePrice'
  | 'volume'
  | 'fuelPrice'
  | 'efficiency';

/** What one field accepts. The limits are in the unit that the user types in. */
export interface FieldRule {
  kind: NumberKind;
  min: number;
  max: number;
}

export const AMOUNT: FieldRule = { kind: 'money', min: 0, max: MAX_AMOUNT };

export function decimalsOf(kind: NumberKind, { currency }: EntryContext): number {
  switch (kind) {
    case 'money':
      return currencyDecimals(currency);
    case 'months':
    case 'years':
    case 'wholeDistance':
      return 0;
    case 'distance':
      return 2;
    // Without cents, fuel costs thousands, so "1,650" must not be read as three decimals.
    case 'fuelPrice':
    case 'distancePrice':
      return currencyDecimals(currency) ? 3 : 2;
    case 'percent':
    case 'volume':
    case 'efficiency':
      return 3;
    case 'moneyFactor':
      return 7;
  }
}

function metricPerUnit(kind: NumberKind, { distanceUnit, volumeUnit }: EntryContext): number {
  switch (kind) {
    case 'distance':
    case 'wholeDistance':
      return KM_PER[distanceUnit];
    case 'distancePrice':
      return 1 / KM_PER[distanceUnit];
    case 'volume':
      return LITRES_PER[volumeUnit];
    case 'fuelPrice':
      return 1 / LITRES_PER[volumeUnit];
    default:
      return 1;
  }
}

/** To kilometres, litres, km/L, or a price for one kilometre or litre. */
export const toMetric = (shown: number, kind: NumberKind, context: EntryContext): number =>
  kind === 'efficiency'
    ? toKmPerLitre(shown, context.efficiencyUnit)
    : shown * metricPerUnit(kind, context);

export const fromMetric = (metric: number, kind: NumberKind, context: EntryContext): number =>
  kind === 'efficiency'
    ? fromKmPerLitre(metric, context.efficiencyUnit)
    : metric / metricPerUnit(kind, context);
