import fc from 'fast-check';

import { toMetric } from '@/shared/domain/entry/rules';
import { fillUpCost } from '@/shared/domain/fuel/fillUp';
import { evaluateFuelCost, FUEL_COST_NUMBERS } from '@/shared/domain/fuel/fuelCost';
import { mapValues } from '@/shared/domain/objects';

import { METRIC, UK, US } from './fixtures';

function costs(distancePerDay, efficiency, fuelPrice, context) {
  const input = mapValues({ distancePerDay, efficiency, fuelPrice }, (typed, name) =>
    toMetric(typed, FUEL_COST_NUMBERS[name].kind, context),
  );
  return evaluateFuelCost(input, context.currency).result;
}

const paid = (volume, price, context) =>
  fillUpCost({
    fuelAmount: toMetric(volume, 'volume', context),
    price: toMetric(price, 'fuelPrice', context),
    currency: context.currency,
  });

test('only the results are rounded, and half a cent goes up', () => {
  expect(costs(30, 30, 3.005, US)).toEqual({
    daily: 3.01,
    weekly: 21.04,
    monthly: 91.4,
    yearly: 1_096.83,
  });
});

test('litres per 100 km', () => {
  expect(costs(50, 6, 1.835, { ...METRIC, efficiencyUnit: 'lPer100Km' }).daily).toBe(5.51);
});

test('British miles per gallon with a price per litre', () => {
  expect(costs(45, 45, 1.5, { ...UK, volumeUnit: 'l' }).daily).toBe(6.82);
});

test('a currency without cents', () => {
  expect(costs(25, 14, 171, { ...METRIC, currency: 'JPY' })).toMatchObject({
    daily: 305,
    weekly: 2_138,
  });
});

test('no driving costs nothing', () => {
  expect(costs(0, 30, 3, US)).toEqual({ daily: 0, weekly: 0, monthly: 0, yearly: 0 });
});

test('says what is still needed', () => {
  expect(evaluateFuelCost({ efficiency: 12 }, 'USD')).toEqual({
    status: 'incomplete',
    missing: ['distancePerDay', 'fuelPrice'],
  });
});

test('60.28 L at 2.179 a litre costs 131.35', () => {
  expect(paid(60.28, 2.179, METRIC)).toBe(131.35);
});

test('a fill-up without a price has no cost', () => {
  expect(fillUpCost({ fuelAmount: 40, currency: 'USD' })).toBeUndefined();
});

describe('in any units', () => {
  const anyUnits = fc.constantFrom(US, UK, METRIC);
  const options = { seed: 1, numRuns: 1_000 };

  test('an exact half cent goes up', () => {
    const odd = (max) => fc.nat(max).map((n) => 2 * n + 1);
    fc.assert(
      fc.property(
        anyUnits,
        odd(20),
        odd(900),
        fc.integer({ min: 50, max: 900 }),
        (units, volume, halfCents, tenths) => {
          const price = halfCents / 200;
          const overDays = (days) => (days * volume * halfCents + 1) / 200;
          expect(costs((volume * tenths) / 10, tenths / 10, price, units)).toMatchObject({
            daily: overDays(1),
            weekly: overDays(7),
            yearly: overDays(365),
          });
          expect(paid(volume, price, units)).toBe(overDays(1));
        },
      ),
      options,
    );
  });

  test('a receipt matches whole-number arithmetic on what was typed', () => {
    fc.assert(
      fc.property(anyUnits, fc.nat(200_000), fc.nat(20_000), (units, volume, price) => {
        const cents = Math.floor((volume * price + 5_000) / 10_000);
        expect(paid(volume / 1000, price / 1000, units)).toBe(cents / 100);
      }),
      options,
    );
  });
});
