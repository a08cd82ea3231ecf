import fc from 'fast-check';

import { againstReferenceRate } from '@/shared/domain/analysis/referenceRate';
import { aprOf } from '@/shared/domain/deal/leaseTerms';

import { factorUpTo, forAll, pricedDeal } from '../../support/dealArbitraries';
import { lease, loan, PLAIN_LEASE, PLAIN_LOAN } from '../../support/pricedDeals';

test.each([
  [5, { status: 'costs', perPayment: 11.54, total: 692.4 }],
  [6, { status: 'same' }],
  [7, { status: 'saves', perPayment: 11.71, total: 702.6 }],
])('a loan at an APR of 6, against %d', (reference, effect) => {
  const { deal, result } = loan(PLAIN_LOAN);
  expect(againstReferenceRate(deal, result, reference)).toEqual(effect);
});

test.each([
  [2.4, { status: 'costs', perPayment: 52.39, total: 1886.04 }],
  [4.32, { status: 'same' }],
])('a lease at a money factor of 0.0018, against an APR of %d', (reference, effect) => {
  const { deal, result } = lease(PLAIN_LEASE);
  expect(againstReferenceRate(deal, result, reference)).toEqual(effect);
});

test('a higher rate never saves, and a lower one never costs', () => {
  forAll(fc.tuple(pricedDeal, factorUpTo(40)), ([{ deal, result }, reference]) => {
    const { status } = againstReferenceRate(deal, result, reference);
    expect(status).not.toBe(aprOf(deal) > reference ? 'saves' : 'costs');
  });
});
