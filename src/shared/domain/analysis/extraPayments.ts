import { type Deal, DEAL_NUMBERS } from '../deal/fields';
import type { LoanResult } from '../deal/loan';
import { AMOUNT, type FieldRule } from '../entry/rules';
import { roundMoney, sum } from '../money';
import { type ExtraPayments, loanSchedule, type ScheduleRow } from './schedule';
import { lastMonthOf, scheduleTotals } from './scheduleTotals';

export const EXTRA_PAYMENT_RULES = {
  monthlyExtra: AMOUNT,
  oneOffAmount: AMOUNT,
  oneOffMonth: DEAL_NUMBERS.loan.termMonths,
} satisfies Record<keyof ExtraPayments, FieldRule>;

export interface ExtraPaymentSavings {
  payoffMonth: number;
  monthsSaved: number;
  interestSaved: number;
  /** Nothing is left to pay by the one-off sum's month, so it changes nothing. */
  oneOffTooLate: boolean;
}

export function extraPaymentSavings(
  deal: Deal,
  result: LoanResult,
  extras: ExtraPayments,
): ExtraPaymentSavings {
  const { monthlyExtra = 0, oneOffAmount = 0 } = extras;
  const agreed = loanSchedule(deal, result);
  const faster = loanSchedule(deal, result, extras);
  const interestOf = (rows: ScheduleRow[]) => scheduleTotals(rows, deal.currency).interest;
  return {
    payoffMonth: lastMonthOf(faster),
    monthsSaved: lastMonthOf(agreed) - lastMonthOf(faster),
    interestSaved: roundMoney(sum(interestOf(agreed), -interestOf(faster)), deal.currency),
    oneOffTooLate: oneOffAmount > 0 && faster.every((row) => row.extra <= monthlyExtra),
  };
}
