import { dec, type Decimal, percentOf, roundMoney, roundPayment, sum } from '../money';
import type { Deal } from './fields';
import { APR_PER_MONEY_FACTOR, aprOf, excessMileageCharge, residualOf } from './leaseTerms';
import { taxOnPrice, tradeEquity } from './trade';

interface MonthlyLines {
  depreciationFee: number;
  rentCharge: number;
  preTaxPayment: number;
  /** The tax in one payment. */
  tax: number;
  payment: number;
  totalRent: number;
}

/** The items that add up to the cash due at signing. */
export interface SigningItems {
  downPayment: number;
  firstPayment: number;
  tax: number;
  bankFee: number;
  signingFees: number;
  securityDeposit: number;
}

export interface LeaseResult extends MonthlyLines {
  type: 'lease';
  paymentCount: number;
  monthlyPayment: number;
  equity: number;
  residual: number;
  taxInCap: number;
  grossCapCost: number;
  adjustedCapCost: number;
  signing: SigningItems;
  /** Due at signing. */
  upFront: number;
  excessMileageCharge: number;
  totalCost: number;
  /** What the cap cost reduction takes off each payment. */
  capReductionSaving: number;
  /** The rent that it saves over the whole lease. */
  capReductionRentSaving: number;
}

export interface LeaseProblem {
  problem: 'residualTooHigh';
  residual: number;
  adjustedCapCost: number;
}

/** One month of a lease, unrounded. */
export function exactLeaseMonth(cap: number, residual: number, deal: Deal) {
  const depreciation = sum(cap, -residual).div(deal.termMonths);
  const preTax = sum(cap, residual).times(aprOf(deal)).div(APR_PER_MONEY_FACTOR).plus(depreciation);
  const tax = deal.leaseTax === 'payment' ? percentOf(preTax, deal.taxRatePct) : 0;
  return { depreciation, preTax, payment: preTax.plus(tax) };
}

function monthlyLines(cap: number, residual: number, deal: Deal): MonthlyLines {
  const round = (value: Decimal) => roundMoney(value, deal.currency);
  const exact = exactLeaseMonth(cap, residual, deal);
  const depreciationFee = round(exact.depreciation);
  const preTaxPayment = roundPayment(exact.preTax, deal.currency);
  const payment = roundPayment(exact.payment, deal.currency);
  // Rent and tax are differences, so they take any odd cent and the lines add up.
  const rentCharge = round(sum(preTaxPayment, -depreciationFee));
  const tax = round(sum(payment, -preTaxPayment));
  const totalRent = round(dec(rentCharge).times(deal.termMonths));
  return { depreciationFee, rentCharge, preTaxPayment, tax, payment, totalRent };
}

/** Unrounded. Checking a quote can take the reduction below 0, which earns no tax back. */
export function taxAtSigning(deal: Deal, preTaxPayment: number): Decimal {
  if (deal.leaseTax === 'price') return dec(deal.priceTaxPaid === 'cap' ? 0 : taxOnPrice(deal).tax);
  if (deal.leaseTax === 'total') {
    const payments = dec(preTaxPayment).times(deal.termMonths);
    return percentOf(payments.plus(Math.max(0, deal.downPayment)), deal.taxRatePct);
  }
  if (deal.capReductionTax === 'no') return dec(0);
  const rebates = deal.rebateTax === 'taxed' ? deal.rebates : 0;
  return percentOf(sum(Math.max(deal.downPayment, -rebates), rebates), deal.taxRatePct);
}

const bankFeeUpFront = (deal: Deal): number => (deal.bankFeePaid === 'upFront' ? deal.bankFee : 0);

export const signingItems = (
  deal: Deal,
  month: Pick<MonthlyLines, 'payment' | 'preTaxPayment'>,
): SigningItems => ({
  downPayment: deal.downPayment,
  firstPayment: month.payment,
  tax: roundMoney(taxAtSigning(deal, month.preTaxPayment), deal.currency),
  bankFee: bankFeeUpFront(deal),
  signingFees: deal.signingFees,
  securityDeposit: deal.securityDeposit,
});

export function calculateLease(deal: Deal): LeaseResult | LeaseProblem {
  const round = (value: Decimal) => roundMoney(value, deal.currency);
  const equity = tradeEquity(deal);
  const residual = residualOf(deal);
  const taxInCap =
    deal.leaseTax === 'price' && deal.priceTaxPaid === 'cap' ? taxOnPrice(deal).tax : 0;
  const grossCapCost = round(
    sum(deal.price, deal.dealerFees, deal.bankFee, -bankFeeUpFront(deal), taxInCap),
  );
  const adjustedCapCost = round(sum(grossCapCost, -deal.downPayment, -equity, -deal.rebates));
  if (residual >= adjustedCapCost) return { problem: 'residualTooHigh', residual, adjustedCapCost };

  const month = monthlyLines(adjustedCapCost, residual, deal);
  const unreduced = deal.downPayment
    ? monthlyLines(round(sum(adjustedCapCost, deal.downPayment)), residual, deal)
    : month;
  const signing = signingItems(deal, month);
  const upFront = round(sum(...Object.values(signing)));
  const excess = excessMileageCharge(deal);
  const laterPayments = dec(month.payment).times(deal.termMonths - 1);

  return {
    type: 'lease',
    ...month,
    paymentCount: deal.termMonths,
    monthlyPayment: month.payment,
    equity,
    residual,
    taxInCap,
    grossCapCost,
    adjustedCapCost,
    signing,
    upFront,
    excessMileageCharge: excess,
    totalCost: round(
      sum(upFront, -deal.securityDeposit, equity, laterPayments, deal.dispositionFee, excess),
    ),
    capReductionSaving: round(sum(unreduced.payment, -month.payment)),
    // The rent line's odd cent can outweigh what a small reduction saves.
    capReductionRentSaving: Math.max(0, round(sum(unreduced.totalRent, -month.totalRent))),
  };
}
