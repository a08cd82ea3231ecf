import { readDeal } from './dealEntries';
import { DEAL_NUMBERS, type DealInput, withDefaults } from './fields';
import { aprOf, aprToMoneyFactor, residualOf, residualToPct } from './leaseTerms';
import { type Entries, readEntries, withText, withValues } from '../entry/entries';

const RULES = DEAL_NUMBERS.lease;

/** The APR, as soon as the rate alone is entered. */
export function enteredApr(input: DealInput): number | undefined {
  const typed = input.rateInput === 'mf' ? input.moneyFactor : input.aprPct;
  return typed === undefined ? undefined : aprOf(withDefaults(input));
}

/** The residual as an amount, as soon as its own fields are entered. */
export function enteredResidual(input: DealInput): number | undefined {
  const needed =
    input.residualInput === 'amount' ? [input.residualValue] : [input.residualPct, input.msrp];
  return needed.includes(undefined) ? undefined : residualOf(withDefaults(input));
}

/** Each side of the two toggles: its field, what it measures, and that measure in the field's terms. */
const SIDES = {
  mf: { toggle: 'rateInput', field: 'moneyFactor', measure: enteredApr, from: aprToMoneyFactor },
  apr: { toggle: 'rateInput', field: 'aprPct', measure: enteredApr, from: (apr: number) => apr },
  amount: {
    toggle: 'residualInput',
    field: 'residualValue',
    measure: enteredResidual,
    from: (residual: number) => residual,
  },
  pct: {
    toggle: 'residualInput',
    field: 'residualPct',
    measure: enteredResidual,
    from: (residual: number, msrp?: number) => (msrp ? residualToPct(residual, msrp) : undefined),
  },
};

export type ToggleSide = keyof typeof SIDES;

const inputOf = (entries: Entries) => readDeal(readEntries(entries, RULES), 'lease').input;

const OTHER_SIDE = { mf: 'apr', apr: 'mf', amount: 'pct', pct: 'amount' } as const;

/**
 * Carries the figure over to the other side, or leaves that side unset if there is none to carry.
 * Text there stays as typed if it means the same, or if the side being left was never touched.
 */
export function flipToggle(entries: Entries, side: ToggleSide): Entries {
  const { toggle, field, measure, from } = SIDES[side];
  const before = inputOf(entries);
  const flipped = withText(entries, toggle, side);
  const figure = measure(before);
  const left = SIDES[OTHER_SIDE[side]].field;
  const untouched = entries.texts[left] === undefined || entries.exact[left] !== undefined;
  if (figure === undefined ? untouched : figure === measure(inputOf(flipped))) return flipped;
  const carried = figure === undefined ? undefined : from(figure, before.msrp);
  return withValues(withText(flipped, field, undefined), { [field]: carried }, RULES);
}
