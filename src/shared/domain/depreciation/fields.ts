import { AMOUNT, type FieldRule } from '../entry/rules';

export const DEPRECIATION_METHODS = ['straightLine', 'reducingBalance'] as const;
export type DepreciationMethod = (typeof DEPRECIATION_METHODS)[number];

export const DEPRECIATION_NUMBERS = {
  cost: AMOUNT,
  salvage: AMOUNT,
  years: { kind: 'years', min: 1, max: 50 },
  ratePct: { kind: 'percent', min: 0, max: 100 },
} satisfies Record<string, FieldRule>;

export type DepreciationNumber = keyof typeof DEPRECIATION_NUMBERS;

export interface DepreciationInput extends Partial<Record<DepreciationNumber, number>> {
  method: DepreciationMethod;
}

export const REQUIRED_NUMBERS: Record<DepreciationMethod, DepreciationNumber[]> = {
  straightLine: ['cost', 'years'],
  reducingBalance: ['cost', 'years', 'ratePct'],
};
