import { dec, type Decimal, roundMoney, roundPayment, sum } from '../money';
import type { Deal } from './fields';
import { taxOnPrice, tradeEquity } from './trade';

export interface LoanResult {
  type: 'loan';
  /** Each month, or every two weeks. */
  payment: number;
  paymentCount: number;
  /** What the payments come to in an average month. */
  monthlyPayment: number;
  equity: number;
  taxableBase: number;
  tax: number;
  amountFinanced: number;
  totalInterest: number;
  upFront: number;
  totalCost: number;
}

export type LoanProblem =
  { problem: 'nothingToFinance' } | { problem: 'finalPaymentTooHigh'; amountFinanced: number };

export const paymentsPerYear = (deal: Deal): number =>
  deal.type === 'loan' && deal.frequency === 'biweekly' ? 26 : 12;

export const paymentCountOf = (deal: Deal): number =>
  Math.round((deal.termMonths * paymentsPerYear(deal)) / 12);

export const periodRate = (deal: Deal): Decimal =>
  dec(deal.aprPct).div(100 * paymentsPerYear(deal));

// A link or a solver can bring a rate so small that 1 + r rounds to 1, which would divide by zero.
const NEGLIGIBLE_APR = 1e-15;

/** The level payment, unrounded, that brings the principal down to the final payment. */
export function levelPayment(principal: number, deal: Deal): Decimal {
  const count = paymentCountOf(deal);
  if (deal.aprPct < NEGLIGIBLE_APR) return sum(principal, -deal.finalPayment).div(count);
  const rate = periodRate(deal);
  const growth = rate.plus(1).pow(count);
  return growth.times(principal).minus(deal.finalPayment).times(rate).div(growth.minus(1));
}

/** What is borrowed and what is paid on the day. Neither depends on the rate or the term. */
export function loanAmounts(deal: Deal) {
  const round = (value: Decimal) => roundMoney(value, deal.currency);
  const equity = tradeEquity(deal);
  const { taxableBase, tax } = taxOnPrice(deal);
  const taxUpFront = deal.loanTaxPaid === 'upFront' ? tax : 0;
  const amountFinanced = round(
    sum(deal.price, deal.dealerFees, tax, -taxUpFront, -deal.downPayment, -equity, -deal.rebates),
  );
  const upFront = round(sum(deal.downPayment, taxUpFront, deal.signingFees));
  return { equity, taxableBase, tax, amountFinanced, upFront };
}

export function calculateLoan(deal: Deal): LoanResult | LoanProblem {
  const round = (value: Decimal) => roundMoney(value, deal.currency);
  const { equity, taxableBase, tax, amountFinanced, upFront } = loanAmounts(deal);
  if (amountFinanced <= 0) return { problem: 'nothingToFinance' };
  if (deal.finalPayment >= amountFinanced)
    return { problem: 'finalPaymentTooHigh', amountFinanced };

  const paymentCount = paymentCountOf(deal);
  const payment = roundPayment(levelPayment(amountFinanced, deal), deal.currency);
  const overpaid = round(sum(dec(payment).times(paymentCount), deal.finalPayment, -amountFinanced));
  const totalInterest = deal.aprPct === 0 ? 0 : Math.max(0, overpaid);

  return {
    type: 'loan',
    payment,
    paymentCount,
    monthlyPayment: round(dec(payment).times(paymentsPerYear(deal)).div(12)),
    equity,
    taxableBase,
    tax,
    amountFinanced,
    totalInterest,
    upFront,
    totalCost: round(sum(upFront, equity, amountFinanced, totalInterest)),
  };
}
