import { dec, type Decimal, percentOf, roundMoney } from '../money';
import { type DepreciationInput, type DepreciationNumber, REQUIRED_NUMBERS } from './fields';

interface DepreciationYear {
  year: number;
  openingValue: number;
  depreciation: number;
  accumulated: number;
  closingValue: number;
}

export interface DepreciationResult {
  /** On a straight line, this is the yearly amount. */
  firstYear: number;
  totalDepreciation: number;
  finalValue: number;
  table: DepreciationYear[];
}

export type DepreciationEvaluation =
  | { status: 'ready'; result: DepreciationResult }
  | { status: 'incomplete'; missing: DepreciationNumber[] }
  | { status: 'impossible'; problem: 'salvageAboveCost'; cost: number; salvage: number };

type Asset = Required<DepreciationInput>;

function valueAfter(year: number, asset: Asset, currency: string): Decimal {
  const { method, cost, salvage, years, ratePct } = asset;
  if (method === 'reducingBalance')
    return dec(1).minus(percentOf(1, ratePct)).pow(year).times(cost);
  // The last year takes whatever the rounded yearly amounts left over.
  if (year === years) return dec(salvage);
  const yearly = roundMoney(dec(cost).minus(salvage).div(years), currency);
  return dec(cost).minus(dec(yearly).times(year));
}

function depreciate(asset: Asset, currency: string): DepreciationResult {
  const floor = roundMoney(asset.salvage, currency);
  const valueAt = (year: number) =>
    Math.max(roundMoney(year ? valueAfter(year, asset, currency) : asset.cost, currency), floor);
  const loss = (from: number, to: number) => roundMoney(dec(from).minus(to), currency);

  const cost = valueAt(0);
  const finalValue = valueAt(asset.years);
  const table = Array.from({ length: asset.years }, (_, index) => valueAt(index + 1)).map(
    (closingValue, index, closingValues) => {
      const openingValue = closingValues[index - 1] ?? cost;
      return {
        year: index + 1,
        openingValue,
        depreciation: loss(openingValue, closingValue),
        accumulated: loss(cost, closingValue),
        closingValue,
      };
    },
  );
  return {
    firstYear: loss(cost, valueAt(1)),
    totalDepreciation: loss(cost, finalValue),
    finalValue,
    table,
  };
}

export function evaluateDepreciation(
  input: DepreciationInput,
  currency: string,
): DepreciationEvaluation {
  const { method, cost = 0, salvage = 0, years = 0, ratePct = 0 } = input;
  if (input.cost !== undefined && salvage > cost) {
    return { status: 'impossible', problem: 'salvageAboveCost', cost, salvage };
  }
  const missing = REQUIRED_NUMBERS[method].filter((name) => input[name] === undefined);
  if (missing.length > 0) return { status: 'incomplete', missing };
  return {
    status: 'ready',
    result: depreciate({ method, cost, salvage, years, ratePct }, currency),
  };
}
