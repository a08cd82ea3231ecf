import { memo } from 'react';

import { useForm } from '@/shared/lib/form/form';
import { useFormats } from '@/shared/lib/format/useFormats';
import type { Strings } from '@/shared/lib/i18n';
import { useT } from '@/shared/lib/i18n/useT';
import { FigureRow } from '@/shared/ui/components/FigureRow';

interface Props {
  name: keyof Strings['lines'];
  amount: number;
  count?: number;
  total?: boolean;
  /** One of the deal's main figures: it shows even at 0, and carries the figure's test ID. */
  main?: boolean;
}

/** One line of a summary, in the currency of the deal's form. */
export const Line = memo(function Line({ name, amount, count, total, main }: Props) {
  const t = useT();
  const formats = useFormats();
  const { currency } = useForm().read().entries.context;
  if (amount === 0 && !main && !total) return null;
  return (
    <FigureRow
      testID={main ? `result-${name}` : undefined}
      label={t(`lines.${name}`, count === undefined ? undefined : { count })}
      value={formats.money(amount, currency)}
      total={total}
      color={name === 'equity' && amount < 0 ? 'error' : 'text'}
    />
  );
});
