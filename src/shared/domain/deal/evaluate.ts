import { type Deal, type DealInput, type DealNumber, missingFields, withDefaults } from './fields';
import { calculateLease, type LeaseProblem, type LeaseResult } from './lease';
import { calculateLoan, type LoanProblem, type LoanResult } from './loan';

export type DealResult = LoanResult | LeaseResult;
export type DealProblem = LoanProblem | LeaseProblem;

export interface PricedDeal {
  deal: Deal;
  result: DealResult;
}

export type Evaluation =
  | ({ status: 'ready' } & PricedDeal)
  | { status: 'incomplete'; missing: DealNumber[] }
  | ({ status: 'impossible'; deal: Deal } & DealProblem);

/** The one forward calculation. It checks no field limits, so solvers may step outside them. */
export const calculateDeal = (deal: Deal): DealResult | DealProblem =>
  deal.type === 'loan' ? calculateLoan(deal) : calculateLease(deal);

export function evaluateDeal(input: DealInput): Evaluation {
  const missing = missingFields(input);
  if (missing.length > 0) return { status: 'incomplete', missing };
  const deal = withDefaults(input);
  const outcome = calculateDeal(deal);
  return 'problem' in outcome
    ? { status: 'impossible', deal, ...outcome }
    : { status: 'ready', deal, result: outcome };
}
