import { evaluateDeal } from '@/shared/domain/deal/evaluate';

import { loan, PLAIN_LOAN } from '../../support/pricedDeals';

const resultWith = (fields) => loan({ ...PLAIN_LOAN, ...fields }).result;

test.each([
  [
    'a plain loan',
    {},
    { payment: 483.32, amountFinanced: 25_000, totalInterest: 3999.2, totalCost: 33_999.2 },
  ],
  [
    '0% that divides evenly',
    { price: 12_000, downPayment: 0, aprPct: 0, termMonths: 48 },
    { payment: 250, totalInterest: 0 },
  ],
  [
    '0% that leaves odd cents',
    { price: 10_000, downPayment: 0, aprPct: 0, termMonths: 48 },
    { payment: 208.33, totalInterest: 0, totalCost: 10_000 },
  ],
  [
    "old debt, which is financed but isn't this car's cost",
    { tradeValue: 8000, amountOwed: 11_000, aprPct: 0 },
    { equity: -3000, amountFinanced: 28_000, totalCost: 30_000 },
  ],
  [
    'a trade worth more than the price',
    { tradeValue: 35_000, amountOwed: 30_000, taxRatePct: 8 },
    { taxableBase: 0, tax: 0 },
  ],
  ['an exact half cent', { price: 5001, termMonths: 1 }, { payment: 1.01 }],
  [
    'a half cent behind a repeating rate',
    { price: 5006, aprPct: 1, termMonths: 1 },
    { payment: 6.01 },
  ],
  ['one cent financed', { price: 5000.01 }, { payment: 0.01 }],
  ['a rate too small to compound', { aprPct: 1e-60 }, { payment: 416.67 }],
  [
    'yen',
    { currency: 'JPY', price: 3_000_000, downPayment: 500_000 },
    { payment: 48_332, totalInterest: 399_920 },
  ],
  ['half a yen of tax', { currency: 'JPY', price: 1_000_005, taxRatePct: 10 }, { tax: 100_001 }],
])('%s', (_name, fields, figures) => {
  expect(resultWith(fields)).toMatchObject(figures);
});

describe('contract options', () => {
  const taxed = { taxRatePct: 10, tradeValue: 8000, rebates: 1000, aprPct: 0 };

  test.each([
    [{}, { taxableBase: 21_000, amountFinanced: 18_100, upFront: 5000, totalCost: 31_100 }],
    [{ tradeTaxCredit: 'none' }, { taxableBase: 29_000 }],
    [{ tradeTaxCredit: 'limited', tradeTaxCreditLimit: 5000 }, { taxableBase: 24_000 }],
    [{ tradeTaxCredit: 'limited', tradeTaxCreditLimit: 9000 }, { taxableBase: 21_000 }],
    [{ rebateTax: 'taxed' }, { taxableBase: 22_000 }],
    [{ loanTaxPaid: 'upFront' }, { amountFinanced: 16_000, upFront: 7100, totalCost: 31_100 }],
    [{ signingFees: 400 }, { amountFinanced: 18_100, upFront: 5400, totalCost: 31_500 }],
  ])('%j', (options, figures) => {
    expect(resultWith({ ...taxed, ...options })).toMatchObject(figures);
  });

  test('a final payment bears interest but is not paid down', () => {
    // 289.99 repays the other 15,000, and 50 is a month's interest on 10,000.
    expect(resultWith({ finalPayment: 10_000 })).toMatchObject({
      payment: 339.99,
      totalInterest: 5399.4,
    });
  });

  test('payments every two weeks have a rounded count and a monthly equivalent', () => {
    expect(
      resultWith({ frequency: 'biweekly', price: 12_000, aprPct: 0, termMonths: 3 }),
    ).toMatchObject({ paymentCount: 7, payment: 1000, monthlyPayment: 2166.67 });
  });
});

test.each([
  [{ type: 'loan' }, { status: 'incomplete', missing: ['price', 'aprPct', 'termMonths'] }],
  [
    { ...PLAIN_LOAN, downPayment: 30_000 },
    { status: 'impossible', problem: 'nothingToFinance' },
  ],
  [
    { ...PLAIN_LOAN, finalPayment: 25_000 },
    { problem: 'finalPaymentTooHigh', amountFinanced: 25_000 },
  ],
])('%j has no result', (input, outcome) => {
  expect(evaluateDeal(input)).toMatchObject(outcome);
});
