import { downPaymentIn } from './cash';
import { impliedAmount, impliedRate, impliedResidual } from './implied';
import { quoteTotals } from './totals';
import type { Quote, QuoteCheck, QuoteFinding } from './types';
import { calculateDeal, type PricedDeal } from '../../deal/evaluate';
import {
  type Deal,
  type DealInput,
  type DealNumber,
  missingFields,
  withDefaults,
} from '../../deal/fields';
import { AMOUNT, type FieldRule } from '../../entry/rules';
import { roundMoney, smallestAmount, sum } from '../../money';

export const QUOTE_RULES = {
  quotedPayment: AMOUNT,
  quotedDueAtSigning: AMOUNT,
} satisfies Record<string, FieldRule>;

/** A worksheet that rounds depreciation, rent and tax one by one can end up this far from ours. */
const PAYMENT_TOLERANCE_CENTS = 2;
/** A down payment that moves by no more than this was rounded, not rearranged. */
const CASH_TOLERANCE = 2;

function paymentsMatch(quoted: number, ours: number, currency: string): boolean {
  const apart = sum(quoted, -ours).abs();
  const quotedWithoutCents = Number.isInteger(quoted) && apart.lte(0.5);
  return quotedWithoutCents || apart.lte(PAYMENT_TOLERANCE_CENTS * smallestAmount(currency));
}

function judge(priced: PricedDeal, payment: number, rearranged: boolean): QuoteFinding {
  const { currency } = priced.deal;
  const { payment: ourPayment, paymentCount } = priced.result;
  if (paymentsMatch(payment, ourPayment, currency))
    return { status: rearranged ? 'matchesRearranged' : 'matches', ourPayment };

  const gap = sum(payment, -ourPayment).abs();
  return {
    status: payment > ourPayment ? 'higher' : 'lower',
    ourPayment,
    perPayment: roundMoney(gap, currency),
    overTerm: roundMoney(gap.times(paymentCount), currency),
    impliedRate: impliedRate(priced, payment),
    unexplainedAmount: Math.abs(impliedAmount(priced, payment)),
  };
}

function examine(
  deal: Deal,
  missing: DealNumber[],
  payment: number,
  rearranged: boolean,
): QuoteFinding {
  // A residual is solved as an amount, which needs no MSRP.
  const unknowns = missing.includes('residualPct')
    ? missing.filter((name) => name !== 'msrp')
    : missing;
  const lacksOnly = (...names: DealNumber[]) =>
    unknowns.length === 1 && names.some((name) => unknowns.includes(name));
  const lacksRate = lacksOnly('aprPct', 'moneyFactor');
  const lacksResidual = lacksOnly('residualPct', 'residualValue');
  if (missing.length > 0 && !lacksRate && !lacksResidual) return { status: 'incomplete', missing };

  // An unknown is 0 here, which leaves the amount financed and the cap as they are.
  const result = calculateDeal(deal);
  if ('problem' in result) return { status: 'impossible', ...result };
  if (lacksRate)
    return { status: 'rateMissing', impliedRate: impliedRate({ deal, result }, payment) };
  if (lacksResidual && result.type === 'lease')
    return { status: 'residualMissing', impliedResidual: impliedResidual(deal, result, payment) };
  return judge({ deal, result }, payment, rearranged);
}

/** Holds a dealer's quote against as much of the deal as has been entered. */
export function checkQuote(input: DealInput, quote: Quote): QuoteCheck {
  const deal = withDefaults(input);
  const downPayment = downPaymentIn(quote, deal);
  const downPaymentChange = roundMoney(sum(downPayment, -deal.downPayment), deal.currency);
  const rearranged = Math.abs(downPaymentChange) > CASH_TOLERANCE;
  const finding = examine(
    { ...deal, downPayment },
    missingFields(input),
    quote.payment,
    rearranged,
  );
  const totals = input.termMonths ? quoteTotals(deal, quote, finding) : undefined;
  return { ...finding, totals, downPayment, downPaymentChange };
}
