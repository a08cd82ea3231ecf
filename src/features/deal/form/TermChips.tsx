import { USUAL_TERMS } from '@/shared/domain/deal/fields';
import { withText } from '@/shared/domain/entry/entries';
import { useT } from '@/shared/lib/i18n/useT';
import { Segmented } from '@/shared/ui/components/Segmented';

import { useDealValue, useEditor } from '../dealEditor';

export function TermChips() {
  const t = useT();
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
