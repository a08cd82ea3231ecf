import type { DealReading } from '@/shared/domain/deal/dealEntries';
import {
  ALL_CHOICES,
  type DealChoice,
  type DealChoices,
  type DealNumber,
  isInUse,
} from '@/shared/domain/deal/fields';
import { CONTRACT_OPTIONS, countOptionsInUse, isChoice } from '@/shared/domain/deal/options';
import { withText } from '@/shared/domain/entry/entries';
import { useT } from '@/shared/lib/i18n/useT';
import { Fold } from '@/shared/ui/components/Fold';
import { ChoiceField } from '@/shared/ui/form/ChoiceField';

import { useDealValue, useEditor } from '../dealEditor';
import { BlamedField, DealField } from './DealField';

const holdsAnError = ({ input, invalid, evaluation }: DealReading) =>
  invalid.some((name) => CONTRACT_OPTIONS[input.type].includes(name)) ||
  (evaluation.status === 'impossible' && evaluation.problem === 'finalPaymentTooHigh');

export function MoreOptions() {
  const t = useT();
  const { type } = useEditor();
  const count = useDealValue(({ input }) => countOptionsInUse(input));
  const reveal = useDealValue(holdsAnError);
  return (
    <Fold
      testID="action-moreOptions"
      title={t('deal.sections.moreOptions')}
      note={count ? t('deal.optionsInUse', { count }) : undefined}
      reveal={reveal}
    >
      {CONTRACT_OPTIONS[type].map((name) => (
        <Option key={name} name={name} />
      ))}
    </Fold>
  );
}

function Option({ name }: { name: DealNumber | DealChoice }) {
  if (!useDealValue(({ input }) => isInUse(name, input))) return null;
  if (isChoice(name)) return <Choice name={name} />;
  return name === 'finalPayment' ? (
    <BlamedField name={name} problem="finalPaymentTooHigh" />
  ) : (
    <DealField name={name} />
  );
}

function Choice({ name }: { name: DealChoice }) {
  const t = useT();
  const { form } = useEditor();
  return (
    <ChoiceField<DealChoices[DealChoice]>
      name={name}
      label={t(`deal.choices.${name}`)}
      values={ALL_CHOICES[name]}
      labelOf={(value) => t(`deal.choiceValues.${value}`)}
      value={useDealValue(({ input }) => input[name])}
      onChange={(value) => form.update((entries) => withText(entries, name, value))}
    />
  );
}
