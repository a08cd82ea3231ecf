import { solve } from './solve';
import type { ImpliedRate, ImpliedResidual, OutOfReach } from './types';
import type { PricedDeal } from '../../deal/evaluate';
import { APR, type Deal, DEAL_NUMBERS } from '../../deal/fields';
import { exactLeaseMonth, type LeaseResult } from '../../deal/lease';
import { aprToMoneyFactor, moneyFactorToApr, residualToPct, withApr } from '../../deal/leaseTerms';
import { levelPayment } from '../../deal/loan';
import { type Decimal, roundMoney, roundPayment, smallestAmount, sum } from '../../money';

/** The forward calculation's payment before rounding, with something added to what is financed. */
const exactPayment = ({ deal, result }: PricedDeal, added = 0): Decimal =>
  result.type === 'loan'
    ? levelPayment(result.amountFinanced + added, deal)
    : exactLeaseMonth(result.adjustedCapCost + added, result.residual, deal).payment;

/** The input between two limits that gives the payment, to within a cent. */
function solveWithin(
  payment: number,
  paymentAt: (input: number) => Decimal,
  limits: [number, number],
  currency: string,
): number | OutOfReach {
  const edgeAt = (input: number) => ({ input, payment: roundPayment(paymentAt(input), currency) });
  const [start, end] = [edgeAt(limits[0]), edgeAt(limits[1])];
  const [cheapest, dearest] = start.payment <= end.payment ? [start, end] : [end, start];
  if (payment > cheapest.payment && payment < dearest.payment)
    return solve(payment, paymentAt, limits);

  const isLow = payment <= cheapest.payment;
  const nearest = isLow ? cheapest : dearest;
  if (sum(payment, -nearest.payment).abs().lte(smallestAmount(currency))) return nearest.input;
  return { status: isLow ? 'paymentTooLow' : 'paymentTooHigh', nearestPayment: nearest.payment };
}

export function impliedRate({ deal, result }: PricedDeal, payment: number): ImpliedRate {
  const byMoneyFactor = deal.type === 'lease' && deal.rateInput === 'mf';
  const highest = byMoneyFactor ? moneyFactorToApr(DEAL_NUMBERS.lease.moneyFactor.max) : APR.max;
  const paymentAt = (aprPct: number) => exactPayment({ deal: withApr(deal, aprPct), result });
  const solved = solveWithin(payment, paymentAt, [0, highest], deal.currency);
  if (typeof solved !== 'number') return solved;
  return { status: 'found', aprPct: solved, moneyFactor: aprToMoneyFactor(solved) };
}

export function impliedResidual(
  deal: Deal,
  { adjustedCapCost }: LeaseResult,
  payment: number,
): ImpliedResidual {
  const highest = sum(adjustedCapCost, -smallestAmount(deal.currency)).toNumber();
  const paymentAt = (residual: number) => exactLeaseMonth(adjustedCapCost, residual, deal).payment;
  const solved = solveWithin(payment, paymentAt, [0, highest], deal.currency);
  if (typeof solved !== 'number') return solved;
  const residual = roundMoney(solved, deal.currency);
  const residualPct = deal.msrp > 0 ? residualToPct(residual, deal.msrp) : undefined;
  return { status: 'found', residual, residualPct };
}

/** What must be added to the amount financed, or to the cap, to give the payment. Signed. */
export const impliedAmount = (priced: PricedDeal, payment: number): number =>
  roundMoney(
    solve(payment, (added) => exactPayment(priced, added), [0, 1000]),
    priced.deal.currency,
  );
