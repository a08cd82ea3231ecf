import fc from 'fast-check';

import { evaluateDepreciation } from '@/shared/domain/depreciation/depreciation';
import { DEPRECIATION_METHODS, DEPRECIATION_NUMBERS } from '@/shared/domain/depreciation/fields';

const straight = (input, currency = 'USD') =>
  evaluateDepreciation({ method: 'straightLine', ...input }, currency);
const reducing = (input) => evaluateDepreciation({ method: 'reducingBalance', ...input }, 'USD');
const column = ({ result }, name) => result.table.map((row) => row[name]);

describe('published examples', () => {
  // https://support.microsoft.com/fi-fi/office/sln-function-7c7e1024-3513-4712-8fa2-cee0b97ca471
  test('Microsoft Support, SLN function', () => {
    const outcome = straight({ cost: 30_000, salvage: 7_500, years: 10 });
    expect(outcome.result).toMatchObject({
      firstYear: 2_250,
      totalDepreciation: 22_500,
      finalValue: 7_500,
    });
    expect(column(outcome, 'depreciation')).toEqual(Array(10).fill(2_250));
  });

  // https://askfilo.com/user-question-answers-smart-solutions/c-consider-the-following-worksheet-showing-the-cost-of-3430333238303534
  test('Filo, written-down value worksheet', () => {
    const outcome = reducing({ cost: 500_000, ratePct: 10, years: 5 });
    expect(column(outcome, 'depreciation')).toEqual([50_000, 45_000, 40_500, 36_450, 32_805]);
    expect(column(outcome, 'closingValue')).toEqual([450_000, 405_000, 364_500, 328_050, 295_245]);
  });
});

test('the last straight-line year settles the rounding', () => {
  expect(column(straight({ cost: 100, years: 3 }), 'depreciation')).toEqual([33.33, 33.33, 33.34]);
  expect(column(straight({ cost: 200, years: 3 }, 'JPY'), 'depreciation')).toEqual([67, 67, 66]);
});

test('a yearly amount that was rounded up stops at the salvage value', () => {
  expect(column(straight({ cost: 1.02, salvage: 1, years: 4 }), 'closingValue')).toEqual([
    1.01, 1, 1, 1,
  ]);
});

test('a reducing balance stops at the salvage value', () => {
  const outcome = reducing({ cost: 10_000, salvage: 3_000, ratePct: 50, years: 3 });
  expect(column(outcome, 'depreciation')).toEqual([5_000, 2_000, 0]);
});

test('a reducing balance is worked from the cost, so rounding never compounds', () => {
  expect(column(reducing({ cost: 100.01, ratePct: 50, years: 2 }), 'closingValue')).toEqual([
    50.01, 25,
  ]);
});

test.each([
  [0, [900, 900]],
  [100, [0, 0]],
])('a rate of %d per cent', (ratePct, values) => {
  expect(column(reducing({ cost: 900, ratePct, years: 2 }), 'closingValue')).toEqual(values);
});

test('salvage above the cost is a problem that names both, before the rest is filled in', () => {
  expect(straight({ cost: 5_000, salvage: 5_000.01 })).toEqual({
    status: 'impossible',
    problem: 'salvageAboveCost',
    cost: 5_000,
    salvage: 5_000.01,
  });
});

test('each method says what it still needs', () => {
  expect(straight({ salvage: 100 })).toEqual({ status: 'incomplete', missing: ['cost', 'years'] });
  expect(reducing({ cost: 100, years: 2 })).toEqual({ status: 'incomplete', missing: ['ratePct'] });
});

test('every table adds up to the cent and stays at or above the salvage value', () => {
  const { cost: amount, years: span } = DEPRECIATION_NUMBERS;
  const cents = (value) => Math.round(value * 100);
  const anyAsset = fc.record({
    method: fc.constantFrom(...DEPRECIATION_METHODS),
    amounts: fc.tuple(fc.nat(cents(amount.max)), fc.nat(cents(amount.max))),
    years: fc.integer({ min: span.min, max: span.max }),
    ratePct: fc.nat(100_000).map((rate) => rate / 1000),
  });
  fc.assert(
    fc.property(anyAsset, ({ amounts, ...input }) => {
      const [cost, salvage] = [Math.max(...amounts), Math.min(...amounts)];
      const { result } = evaluateDepreciation(
        { ...input, cost: cost / 100, salvage: salvage / 100 },
        'USD',
      );
      let value = cost;
      for (const row of result.table) {
        expect(cents(row.openingValue)).toBe(value);
        expect(row.depreciation).toBeGreaterThanOrEqual(0);
        value -= cents(row.depreciation);
        expect([row.closingValue, row.accumulated].map(cents)).toEqual([value, cost - value]);
      }
      expect(result.table).toHaveLength(input.years);
      expect(value).toBeGreaterThanOrEqual(salvage);
      expect(cents(result.finalValue)).toBe(input.method === 'straightLine' ? salvage : value);
    }),
    { seed: 1 },
  );
});
