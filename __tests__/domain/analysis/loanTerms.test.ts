import { loanAtUsualTerms } from '@/shared/domain/analysis/loanTerms';
import { withDefaults } from '@/shared/domain/deal/fields';

import { PLAIN_LOAN } from '../../support/pricedDeals';

test('the same loan at five terms, with its own marked', () => {
  const terms = loanAtUsualTerms(withDefaults(PLAIN_LOAN));
  expect(terms.map((term) => [term.termMonths, term.result.payment, term.isCurrent])).toEqual([
    [36, 760.55, false],
    [48, 587.13, false],
    [60, 483.32, true],
    [72, 414.32, false],
    [84, 365.21, false],
  ]);
});

test('with nothing to finance there are none', () => {
  expect(loanAtUsualTerms(withDefaults({ ...PLAIN_LOAN, downPayment: 30_000 }))).toEqual([]);
});
