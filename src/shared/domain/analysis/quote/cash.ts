import { solve } from './solve';
import type { Quote } from './types';
import type { Deal } from '../../deal/fields';
import { signingItems, taxAtSigning } from '../../deal/lease';
import { loanAmounts } from '../../deal/loan';
import { roundMoney, sum } from '../../money';

/** What the deal as entered would ask for at signing, were its payment the quoted one. */
export function expectedCash(deal: Deal, payment: number): number {
  if (deal.type === 'loan') return loanAmounts(deal).upFront;
  // The pre-tax payment matters only to tax on the total, and then a payment holds no tax.
  const items = signingItems(deal, { payment, preTaxPayment: payment });
  return roundMoney(sum(...Object.values(items)), deal.currency);
}

/** What the dealer's cash leaves as a down payment after the signing charges, even below 0. */
export function downPaymentIn({ payment, dueAtSigning }: Quote, deal: Deal): number {
  if (dueAtSigning === undefined) return deal.downPayment;
  const moreCash = sum(dueAtSigning, -expectedCash(deal, payment));
  // Where a lease's reduction is taxed, part of any further cash goes on that tax.
  const cashFor = (downPayment: number) =>
    sum(downPayment, deal.type === 'lease' ? taxAtSigning({ ...deal, downPayment }, payment) : 0);
  const target = moreCash.plus(roundMoney(cashFor(deal.downPayment), deal.currency)).toNumber();
  const untaxed = moreCash.plus(deal.downPayment).toNumber();
  return roundMoney(solve(target, cashFor, [untaxed, deal.downPayment]), deal.currency);
}
