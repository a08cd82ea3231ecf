import { useTranslation } from 'react-i18next';

import { USUAL_TERMS } from '@/shared/domain/deal/fields';
import { withText } from '@/shared/domain/entry/entries';
import { Segmented } from '@/shared/ui/components/Segmented';

import { useDealValue, useEditor } from '../dealEditor';

export function TermChips() {
  const { t } = useTranslation();
  const { type, form } = useEditor();
  const term = useDealValue(({ input }) => input.termMonths);
  return (
    <Segmented
      chips
      name="termMonths"
      label={t('deal.usualTerms')}
      values={USUAL_TERMS[type].map(String)}
      labelOf={String}
      value={String(term)}
      onChange={(months) => form.update((entries) => withText(entries, 'termMonths', months))}
    />
  );
}
