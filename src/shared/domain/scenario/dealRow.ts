import { evaluateDeal } from '../deal/evaluate';
import {
  DEAL_CHOICES,
  DEAL_NUMBERS,
  type DealInput,
  type DealNumber,
  withDefaults,
} from '../deal/fields';
import { aprOf, aprToMoneyFactor, residualOf, residualToPct } from '../deal/leaseTerms';
import { roundTo } from '../money';
import { mapValues } from '../objects';
import { KM_PER } from '../units';

function inputsOf(input: DealInput) {
  const deal = withDefaults(input);
  const fields = { ...DEAL_NUMBERS[deal.type], ...DEAL_CHOICES[deal.type] };
  const { type, currency, distanceUnit } = deal;
  const entered = { type, currency, distanceUnit, ...mapValues(fields, (_, name) => deal[name]) };
  if (type === 'loan') return entered;

  // Both sides of each toggle, and distances in the contract's own unit.
  const kmPerUnit = KM_PER[distanceUnit];
  const shown: Partial<Record<DealNumber, number>> = {
    aprPct: aprOf(deal),
    moneyFactor: roundTo(aprToMoneyFactor(aprOf(deal)), 7),
    residualValue: residualOf(deal),
    residualPct: deal.msrp ? roundTo(residualToPct(residualOf(deal), deal.msrp), 3) : undefined,
    annualMileage: Math.round(deal.annualMileage / kmPerUnit),
    expectedMileage: Math.round(deal.expectedMileage / kmPerUnit),
    excessMileagePrice: roundTo(deal.excessMileagePrice * kmPerUnit, 6),
  };
  return { ...entered, ...shown };
}

function resultsOf(input: DealInput) {
  const evaluation = evaluateDeal(input);
  if (evaluation.status !== 'ready') return {};
  if (evaluation.result.type === 'loan') return evaluation.result;
  const { signing, ...figures } = evaluation.result;
  return { ...figures, taxAtSigning: signing.tax, dueAtSigning: figures.upFront };
}

/** Every input and result of a deal, as one row of a spreadsheet. */
export const dealRow = (name: string, input: DealInput) => ({
  name,
  ...inputsOf(input),
  ...resultsOf(input),
});
