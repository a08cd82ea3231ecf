import fc from 'fast-check';

import { DEFAULT_DEPRECIATION_PCT, underwaterOf } from '@/shared/domain/analysis/underwater';

import { factorUpTo, forAll, pricedLoan, unsoundNumbers } from '../../support/dealArbitraries';
import { loan, PLAIN_LOAN } from '../../support/pricedDeals';

function underwaterWith(fields, depreciationPct = DEFAULT_DEPRECIATION_PCT, extras = {}) {
  const { deal, result } = loan({ ...PLAIN_LOAN, ...fields });
  return underwaterOf(deal, result, depreciationPct, extras);
}

test('the car loses its yearly rate smoothly, and a good down payment stays above water', () => {
  const { points, ranges, deepest } = underwaterWith({});
  expect([0, 6, 12, 24].map((month) => points[month].value)).toEqual([
    30_000, 27_658.63, 25_500, 21_675,
  ]);
  expect({ ranges, deepest }).toEqual({ ranges: [], deepest: undefined });
});

test('old debt starts a loan underwater, and extra payments bring it up sooner', () => {
  const fields = { downPayment: 0, amountOwed: 6000, aprPct: 0 };
  expect(underwaterWith(fields, 0)).toMatchObject({
    ranges: [{ from: 0, to: 9 }],
    deepest: { month: 0, shortfall: 6000 },
  });
  expect(underwaterWith(fields, 0, { monthlyExtra: 600 }).ranges).toEqual([{ from: 0, to: 4 }]);
});

test('a loan can surface and go under again', () => {
  const fields = { downPayment: 0, aprPct: 0, finalPayment: 24_000 };
  const { ranges } = underwaterWith(fields, 15, { oneOffAmount: 3000, oneOffMonth: 4 });
  expect(ranges).toEqual([
    { from: 1, to: 3 },
    { from: 11, to: 59 },
  ]);
});

test('the ranges name exactly the months in which the balance exceeds the value', () => {
  forAll(fc.tuple(pricedLoan, factorUpTo(100)), ([{ deal, result }, depreciationPct]) => {
    const { points, ranges } = underwaterOf(deal, result, depreciationPct);
    const isNamed = (month) => ranges.some(({ from, to }) => month >= from && month <= to);
    expect(unsoundNumbers(points)).toEqual([]);
    expect(points[0]).toEqual({ month: 0, balance: result.amountFinanced, value: deal.price });
    expect([...points.keys()].map(isNamed)).toEqual(
      points.map(({ balance, value }) => balance > value),
    );
  });
});
