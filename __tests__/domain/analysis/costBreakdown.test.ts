import { costBreakdown } from '@/shared/domain/analysis/costBreakdown';
import { smallestAmount } from '@/shared/domain/money';

import { forAll, pricedDeal, pricedLease, unsoundNumbers } from '../../support/dealArbitraries';
import { add, lease, loan, PLAIN_LEASE, PLAIN_LOAN } from '../../support/pricedDeals';

const amountsOf = ({ deal, result }) =>
  Object.fromEntries(costBreakdown(deal, result).map(({ name, amount }) => [name, amount]));

test("a loan's parts, without the empty ones", () => {
  expect(amountsOf(loan(PLAIN_LOAN))).toEqual({ vehicle: 30_000, interest: 3999.2 });
  const fields = { aprPct: 0, rebates: 2000, taxRatePct: 5, dealerFees: 600, signingFees: 150 };
  expect(amountsOf(loan({ ...PLAIN_LOAN, ...fields }))).toEqual({
    vehicle: 28_000,
    tax: 1400,
    fees: 750,
  });
});

test("a lease's parts, without the deposit", () => {
  expect(amountsOf(lease({ ...PLAIN_LEASE, dispositionFee: 395, securityDeposit: 550 }))).toEqual({
    depreciation: 14_000.08,
    rent: 3965.4,
    tax: 1201.32,
    fees: 1090,
  });
});

test('rebates above the depreciation show as a credit with no share', () => {
  const { deal, result } = lease({
    ...PLAIN_LEASE,
    rebates: 15_595,
    amountOwed: 6000,
    moneyFactor: 0,
    taxRatePct: 0,
  });
  expect(costBreakdown(deal, result)).toEqual([
    { name: 'depreciation', amount: -1595, share: 0 },
    { name: 'fees', amount: 695, share: 1 },
  ]);
});

test('the parts of any deal add up to its total cost', () => {
  forAll(pricedDeal, ({ deal, result }) => {
    const parts = costBreakdown(deal, result);
    const charges = parts.filter(({ name }) => name !== 'vehicle' && name !== 'depreciation');
    expect(unsoundNumbers(parts)).toEqual([]);
    expect(charges.filter(({ amount }) => amount <= 0)).toEqual([]);
    expect(add(...parts.map(({ amount }) => amount))).toBe(result.totalCost);
  });
});

test("a lease's depreciation hides nothing but rounding", () => {
  forAll(pricedLease, ({ deal, result }) => {
    const { depreciation = 0 } = amountsOf({ deal, result });
    const rounding = add(depreciation, -deal.price, deal.rebates, result.residual);
    expect(Math.abs(rounding)).toBeLessThanOrEqual(deal.termMonths * smallestAmount(deal.currency));
  });
});
