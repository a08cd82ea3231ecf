import type { PricedDeal } from '../deal/evaluate';
import type { LeaseResult } from '../deal/lease';
import type { LoanResult } from '../deal/loan';
import { AMOUNT, type FieldRule } from '../entry/rules';
import { dec, percentOf, roundMoney, sum } from '../money';
import { loanSchedule } from './schedule';
import { scheduleTotals } from './scheduleTotals';

export const VERDICT_RULES = { carValue: AMOUNT } satisfies Record<string, FieldRule>;

/** Of the higher price. */
const SAME_CAR_WITHIN_PCT = 15;

export interface LeaseAndLoan<T extends PricedDeal = PricedDeal> {
  lease: T & { result: LeaseResult };
  loan: T & { result: LoanResult };
}

export interface Verdict {
  cheaper: 'loan' | 'lease' | 'tie';
  /** How much less the cheaper one costs. */
  difference: number;
  /** The lease's last month, when both are measured. */
  month: number;
  leaseNetCost: number;
  /** `loanPaid` + `loanBalance` − `carValue`. */
  loanNetCost: number;
  /** Up-front cash, trade equity and the payments made by then. */
  loanPaid: number;
  loanBalance: number;
  carValue: number;
  startingCarValue: number;
  differentCars: boolean;
}

/** Each lease with every loan in its currency. Whatever else the deals carry, such as a name, stays. */
export function leaseAndLoanPairs<T extends PricedDeal>(deals: T[]): LeaseAndLoan<T>[] {
  type Pair = LeaseAndLoan<T>;
  const leases = deals.filter((priced): priced is Pair['lease'] => priced.result.type === 'lease');
  const loans = deals.filter((priced): priced is Pair['loan'] => priced.result.type === 'loan');
  return leases.flatMap((lease) =>
    loans
      .filter((loan) => loan.deal.currency === lease.deal.currency)
      .map((loan) => ({ lease, loan })),
  );
}

export function estimateCarValue({ lease, loan }: LeaseAndLoan) {
  const { price, currency } = loan.deal;
  const { residual } = lease.result;
  const allowed = percentOf(Math.max(price, lease.deal.price), SAME_CAR_WITHIN_PCT);
  const differentCars = sum(price, -lease.deal.price).abs().gt(allowed);
  if (!differentCars) return { differentCars, startingCarValue: residual };

  const valueWhenNew = lease.deal.msrp || lease.deal.price;
  const scaled = valueWhenNew > 0 ? dec(residual).times(price).div(valueWhenNew) : 0;
  return { differentCars, startingCarValue: Math.min(price, roundMoney(scaled, currency)) };
}

/** Net cost at the lease's end, crediting the buyer with the car at the given or estimated value. */
export function leaseOrBuy({ lease, loan }: LeaseAndLoan, editedCarValue?: number): Verdict {
  const { currency } = loan.deal;
  const month = lease.deal.termMonths;
  const estimate = estimateCarValue({ lease, loan });
  const carValue = editedCarValue ?? estimate.startingCarValue;

  const made = loanSchedule(loan.deal, loan.result).filter((row) => row.month <= month);
  const { payment, balance: loanBalance } = scheduleTotals(made, currency);
  const loanPaid = roundMoney(sum(loan.result.upFront, loan.result.equity, payment), currency);
  const loanNetCost = roundMoney(sum(loanPaid, loanBalance, -carValue), currency);
  const leaseNetCost = lease.result.totalCost;
  const difference = roundMoney(sum(loanNetCost, -leaseNetCost).abs(), currency);
  const winner = loanNetCost < leaseNetCost ? 'loan' : 'lease';

  return {
    cheaper: difference === 0 ? 'tie' : winner,
    difference,
    month,
    leaseNetCost,
    loanNetCost,
    loanPaid,
    loanBalance,
    carValue,
    ...estimate,
  };
}
