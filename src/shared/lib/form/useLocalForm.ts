import { useMemo, useState } from 'react';

import { emptyEntries, type FieldRules, withValues } from '@/shared/domain/entry/entries';

import { createLocalForm, type Form } from './form';
import { useFormats } from '../format/useFormats';

/** A form that starts from these metric values, and again when the region changes. `rules` is a constant. */
export function useLocalForm(rules: FieldRules, values: object, currency?: string): Form {
  const { context } = useFormats();
  const [initial] = useState(values);
  return useMemo(() => {
    const empty = emptyEntries({ ...context, currency: currency ?? context.currency });
    return createLocalForm(rules, withValues(empty, initial, rules));
  }, [rules, initial, context, currency]);
}
