import {
  ALL_CHOICES,
  type DealChoice,
  type DealInput,
  type DealNumber,
  type DealType,
  isInUse,
} from './fields';

const COMMON = ['tradeTaxCredit', 'tradeTaxCreditLimit', 'rebateTax', 'signingFees'] as const;

/** What is folded under "More options", in the order shown. */
export const CONTRACT_OPTIONS: Record<DealType, (DealNumber | DealChoice)[]> = {
  loan: ['frequency', 'finalPayment', 'loanTaxPaid', ...COMMON],
  lease: [
    'leaseTax',
    'capReductionTax',
    'priceTaxPaid',
    ...COMMON,
    'bankFeePaid',
    'securityDeposit',
    'dispositionFee',
    'expectedMileage',
    'excessMileagePrice',
  ],
};

export const isChoice = (name: DealNumber | DealChoice): name is DealChoice => name in ALL_CHOICES;

export const countOptionsInUse = (input: DealInput): number =>
  CONTRACT_OPTIONS[input.type].filter((name) =>
    isChoice(name)
      ? isInUse(name, input) && input[name] !== ALL_CHOICES[name][0]
      : // The limit belongs to the trade-in credit, which is counted already.
        name !== 'tradeTaxCreditLimit' && input[name],
  ).length;
