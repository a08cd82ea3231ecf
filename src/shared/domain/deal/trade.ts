import { percentOf, roundMoney, sum } from '../money';
import type { Deal } from './fields';

/** Below 0 when more is owed than the old car is worth. */
export const tradeEquity = (deal: Pick<Deal, 'tradeValue' | 'amountOwed' | 'currency'>): number =>
  roundMoney(sum(deal.tradeValue, -deal.amountOwed), deal.currency);

/** Sales tax on the price, after the credit for a trade-in and rebates. */
export function taxOnPrice(deal: Deal): { taxableBase: number; tax: number } {
  const creditLimit = { full: Infinity, none: 0, limited: deal.tradeTaxCreditLimit };
  const credit = Math.min(deal.tradeValue, creditLimit[deal.tradeTaxCredit]);
  const rebates = deal.rebateTax === 'deducted' ? deal.rebates : 0;
  const taxableBase = Math.max(0, roundMoney(sum(deal.price, -credit, -rebates), deal.currency));
  return { taxableBase, tax: roundMoney(percentOf(taxableBase, deal.taxRatePct), deal.currency) };
}
