import { type Deal, USUAL_TERMS } from '../deal/fields';
import { calculateLoan, type LoanResult } from '../deal/loan';

export interface LoanAtTerm {
  termMonths: number;
  /** The deal's own term. */
  isCurrent: boolean;
  result: LoanResult;
}

/** The same loan at each usual term. Empty when it can't be priced, which no term would change. */
export const loanAtUsualTerms = (deal: Deal): LoanAtTerm[] =>
  USUAL_TERMS.loan.flatMap((termMonths) => {
    const result = calculateLoan({ ...deal, termMonths });
    return 'problem' in result
      ? []
      : [{ termMonths, isCurrent: termMonths === deal.termMonths, result }];
  });
