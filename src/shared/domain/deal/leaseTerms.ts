import { dec, percentOf, roundMoney, roundTo } from '../money';
import { KM_PER } from '../units';
import type { Deal } from './fields';

export const APR_PER_MONEY_FACTOR = 2400;

// Enough to bring back the typed figure from one that was converted and kept as a float.
const CONVERTED_DECIMALS = 10;

export const moneyFactorToApr = (moneyFactor: number): number =>
  roundTo(dec(moneyFactor).times(APR_PER_MONEY_FACTOR), CONVERTED_DECIMALS);

export const aprToMoneyFactor = (aprPct: number): number =>
  dec(aprPct).div(APR_PER_MONEY_FACTOR).toNumber();

/** The rate of a loan or a lease as an APR, however it was entered. */
export const aprOf = (deal: Deal): number =>
  deal.type === 'lease' && deal.rateInput === 'mf'
    ? moneyFactorToApr(deal.moneyFactor)
    : deal.aprPct;

export const withApr = (deal: Deal, aprPct: number): Deal => ({
  ...deal,
  rateInput: 'apr',
  aprPct,
});

export const residualOf = (deal: Deal): number =>
  roundMoney(
    deal.residualInput === 'pct' ? percentOf(deal.msrp, deal.residualPct) : deal.residualValue,
    deal.currency,
  );

export const residualToPct = (residual: number, msrp: number): number =>
  dec(residual).times(100).div(msrp).toNumber();

/** Worked out in the contract's own unit, so that metric storage never moves it by a cent. */
export function excessMileageCharge(deal: Deal): number {
  const kmPerUnit = KM_PER[deal.distanceUnit];
  const yearlyExcess =
    Math.round(deal.expectedMileage / kmPerUnit) - Math.round(deal.annualMileage / kmPerUnit);
  if (yearlyExcess <= 0) return 0;
  const price = roundTo(deal.excessMileagePrice * kmPerUnit, CONVERTED_DECIMALS);
  return roundMoney(dec(price).times(yearlyExcess).times(deal.termMonths).div(12), deal.currency);
}
