import type { FieldRule } from '../entry/rules';
import { dec } from '../money';
import { keysOf, mapValues } from '../objects';
import { FUEL_PRICE, roundFuelMoney } from './fuelPrice';

export const FUEL_COST_NUMBERS = {
  distancePerDay: { kind: 'distance', min: 0, max: 5_000 },
  efficiency: { kind: 'efficiency', min: 0.1, max: 1_000 },
  fuelPrice: FUEL_PRICE,
} satisfies Record<string, FieldRule>;

export type FuelCostNumber = keyof typeof FUEL_COST_NUMBERS;

/** In kilometres, km/L and the price of a litre. */
export type FuelCostInput = Partial<Record<FuelCostNumber, number>>;

const DAYS = { daily: dec(1), weekly: dec(7), monthly: dec(365).div(12), yearly: dec(365) };

type FuelCostResult = Record<keyof typeof DAYS, number>;

export type FuelCostEvaluation =
  { status: 'ready'; result: FuelCostResult } | { status: 'incomplete'; missing: FuelCostNumber[] };

export function evaluateFuelCost(input: FuelCostInput, currency: string): FuelCostEvaluation {
  const { distancePerDay, efficiency, fuelPrice } = input;
  if (distancePerDay === undefined || efficiency === undefined || fuelPrice === undefined) {
    const missing = keysOf(FUEL_COST_NUMBERS).filter((name) => input[name] === undefined);
    return { status: 'incomplete', missing };
  }
  const daily = dec(distancePerDay).times(fuelPrice).div(efficiency);
  const result = mapValues(DAYS, (days) => roundFuelMoney(daily.times(days), currency));
  return { status: 'ready', result };
}
