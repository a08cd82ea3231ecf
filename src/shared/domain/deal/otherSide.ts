import type { DealInput } from './fields';

/** The figures that hold whether the same car is bought or leased. Rate and term don't carry over. */
export function otherSideOf(input: DealInput): DealInput {
  const { price, downPayment, tradeValue, amountOwed, rebates, dealerFees, taxRatePct } = input;
  const shared = { price, downPayment, tradeValue, amountOwed, rebates, dealerFees, taxRatePct };
  return input.type === 'loan'
    ? { type: 'lease', msrp: price, ...shared }
    : { type: 'loan', ...shared };
}
