import fc from 'fast-check';

import { compareDeals } from '@/shared/domain/analysis/compare';
import { leaseAndLoanPairs, leaseOrBuy } from '@/shared/domain/analysis/leaseOrBuy';

import { forAll, pricedDeal, unsoundNumbers } from '../../support/dealArbitraries';
import { add, lease, loan } from '../../support/pricedDeals';

const bought = (fields = {}) => loan({ price: 40_000, aprPct: 6, termMonths: 60, ...fields });
const leased = (fields = {}) =>
  lease({
    msrp: 40_000,
    price: 40_000,
    residualPct: 55,
    moneyFactor: 0.0025,
    bankFee: 895,
    termMonths: 36,
    ...fields,
  });

const table = (deals, part) =>
  Object.fromEntries(
    compareDeals(deals).rows.map(({ name, cells }) => [name, cells.map((cell) => cell[part])]),
  );

describe('the rows', () => {
  test('give five figures for each deal and mark the cheapest', () => {
    expect(table([bought(), leased()], 'amount')).toEqual({
      payment: [773.31, 682.1],
      upFront: [0, 682.1],
      financeCharge: [6398.6, 5660.64],
      totalCost: [46_398.6, 24_555.6],
      costPerMonth: [773.31, 682.1],
    });
    expect(table([bought(), leased()], 'cheapest')).toMatchObject({
      upFront: [true, false],
      totalCost: [false, true],
    });
  });

  test('mark every tied cell', () => {
    expect(table([bought(), leased(), bought({ aprPct: 7 })], 'cheapest').upFront).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('mark nothing across currencies', () => {
    const deals = [bought(), leased(), bought({ currency: 'EUR' })];
    expect(compareDeals(deals).mixedCurrencies).toBe(true);
    expect(Object.values(table(deals, 'cheapest')).flat()).not.toContain(true);
  });

  test('hold a biweekly payment as its monthly equivalent', () => {
    const deals = [
      bought({ price: 39_000, aprPct: 0, frequency: 'biweekly' }),
      bought({ price: 36_000, aprPct: 0 }),
    ];
    expect(table(deals, 'amount').payment).toEqual([650, 600]);
    expect(compareDeals(deals).hasBiweekly).toBe(true);
    expect(compareDeals([bought(), leased({ frequency: 'biweekly' })]).hasBiweekly).toBe(false);
  });
});

describe('lease or buy', () => {
  test('buying can win although its cash total is far higher', () => {
    const verdict = leaseOrBuy({ lease: leased(), loan: bought() });
    expect(verdict).toMatchObject({
      cheaper: 'loan',
      month: 36,
      carValue: 22_000,
      differentCars: false,
      leaseNetCost: 24_555.6,
    });
    expect(verdict.loanNetCost).toBeCloseTo(23_287, 0);
  });

  test('an edited value replaces the estimate', () => {
    const taxed = bought({
      price: 38_500,
      downPayment: 4000,
      aprPct: 5.9,
      taxRatePct: 7,
      dealerFees: 600,
    });
    expect(taxed.result).toMatchObject({ payment: 728.93, totalCost: 47_735.8 });
    expect(leaseOrBuy({ lease: leased(), loan: taxed }, 23_200)).toMatchObject({
      loanNetCost: 23_504.82,
      carValue: 23_200,
      startingCarValue: 22_000,
    });
  });

  test.each([
    [0, 'lease', 15_444.4],
    [15_444.4, 'tie', 0],
    [15_444.41, 'loan', 0.01],
  ])('a loan paid off by then, with a car worth %d: %s', (value, cheaper, difference) => {
    const paidOff = bought({
      aprPct: 0,
      termMonths: 24,
      tradeValue: 2000,
      amountOwed: 5000,
      finalPayment: 9000,
    });
    expect(leaseOrBuy({ lease: leased(), loan: paidOff }, value)).toMatchObject({
      cheaper,
      difference,
      loanPaid: 40_000,
      loanBalance: 0,
    });
  });

  test.each([
    [34_000, {}, false, 22_000],
    [33_999, {}, true, 18_699.45],
    [20_000, { price: 36_000 }, true, 11_000],
    [20_000, { msrp: undefined, residualInput: 'amount', residualValue: 24_000 }, true, 12_000],
    [20_000, { msrp: 20_000, residualInput: 'amount', residualValue: 24_000 }, true, 20_000],
    [20_000, { msrp: 0, price: 0 }, true, 0],
  ])(
    'the starting value of a %d car against a lease with %j',
    (price, fields, differentCars, carValue) => {
      expect(leaseOrBuy({ lease: leased(fields), loan: bought({ price }) })).toMatchObject({
        differentCars,
        carValue,
      });
    },
  );

  test('each lease meets every loan in its currency', () => {
    const deals = [bought(), leased(), bought(), bought({ currency: 'EUR' })].map((priced, id) => ({
      ...priced,
      id,
    }));
    expect(leaseAndLoanPairs(deals).map((pair) => [pair.lease.id, pair.loan.id])).toEqual([
      [1, 0],
      [1, 2],
    ]);
  });
});

test('any deals compare soundly, and the lines of each verdict add up', () => {
  forAll(fc.array(pricedDeal, { minLength: 2, maxLength: 4 }), (deals) => {
    const verdicts = leaseAndLoanPairs(deals).map((pair) => leaseOrBuy(pair));
    expect(unsoundNumbers([compareDeals(deals), verdicts])).toEqual([]);
    for (const { loanPaid, loanBalance, carValue, loanNetCost } of verdicts)
      expect(add(loanPaid, loanBalance, -carValue)).toBe(loanNetCost);
  });
});
