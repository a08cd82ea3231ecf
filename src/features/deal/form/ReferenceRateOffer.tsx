import { withText, withValues } from '@/shared/domain/entry/entries';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { selectReferenceApr } from '@/shared/state/settings';
import { useAppSelector } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';

import { useDealValue, useEditor } from '../dealEditor';

const RATE_FIELDS = ['aprPct', 'moneyFactor'] as const;

/** Offers the rate from Settings while the rate field is empty. */
export function ReferenceRateOffer() {
  const t = useT();
  const formats = useFormats();
  const { form } = useEditor();
  const aprPct = useAppSelector(selectReferenceApr);
  const empty = useDealValue(({ input, invalid }) =>
    RATE_FIELDS.every((name) => input[name] === undefined && !invalid.includes(name)),
  );
  if (aprPct === undefined || !empty) return null;
  return (
    <Button
      kind="secondary"
      label={t('deal.useReferenceRate', { rate: formats.percent(aprPct, 3) })}
      onPress={() =>
        form.update((entries) =>
          withValues(withText(entries, 'rateInput', 'apr'), { aprPct }, form.rules),
        )
      }
    />
  );
}
