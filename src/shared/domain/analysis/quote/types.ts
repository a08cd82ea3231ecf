import type { DealProblem } from '../../deal/evaluate';
import type { DealNumber } from '../../deal/fields';

export interface Quote {
  /** Each month, or every two weeks where the deal says so. */
  payment: number;
  /** All the cash on the day. For a lease it includes the first payment. */
  dueAtSigning?: number;
}

export interface QuoteTotals {
  /** Counted like a deal's total cost. */
  total: number;
  /** The total spread over the months of the term. */
  trueMonthlyCost: number;
}

/** The quoted payment is below or above all that the unknown could give, within its limits. */
export interface OutOfReach {
  status: 'paymentTooLow' | 'paymentTooHigh';
  /** The closest payment possible: for a rate, the one at 0% or at the highest rate allowed. */
  nearestPayment: number;
}

/** Unrounded. */
export type ImpliedRate = { status: 'found'; aprPct: number; moneyFactor: number } | OutOfReach;

/** The percent is unrounded, and needs an MSRP. */
export type ImpliedResidual =
  { status: 'found'; residual: number; residualPct?: number } | OutOfReach;

/** No amount has a sign: the status says which way the quote differs from our payment. */
interface Gap {
  status: 'higher' | 'lower';
  ourPayment: number;
  perPayment: number;
  overTerm: number;
  impliedRate: ImpliedRate;
  /** This much more (or less) financed would give the quoted payment at the stated rate. */
  unexplainedAmount: number;
}

export type QuoteFinding =
  | { status: 'incomplete'; missing: DealNumber[] }
  /** The dealer's cash may be the cause: see `downPaymentChange`. */
  | ({ status: 'impossible' } & DealProblem)
  /** `matchesRearranged`: it does so with the down payment that the dealer's cash leaves. */
  | { status: 'matches' | 'matchesRearranged'; ourPayment: number }
  | Gap
  | { status: 'rateMissing'; impliedRate: ImpliedRate }
  | { status: 'residualMissing'; impliedResidual: ImpliedResidual };

export type QuoteCheck = QuoteFinding & {
  /** There as soon as the term is, whatever the status. */
  totals?: QuoteTotals;
  /** What every finding assumes. Below 0, signing charges were financed or paid from rebates. */
  downPayment: number;
  /** That down payment minus the one entered. */
  downPaymentChange: number;
};
