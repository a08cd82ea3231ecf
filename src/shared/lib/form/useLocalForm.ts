import { useLayoutEffect, useState } from 'react';

import {
  emptyEntries,
  type FieldRules,
  inContext,
  withValues,
} from '@/shared/domain/entry/entries';

import { createLocalForm, type Form } from './form';
import { useFormats } from '../format/useFormats';

/** Keeps a form's texts written as the region writes numbers. Its currency and units stay its own. */
export function useFollowRegion(form: Form) {
  const { decimalMark } = useFormats().context;
  useLayoutEffect(() => {
    if (form.read().entries.context.decimalMark === decimalMark) return;
    form.update((entries) => inContext(entries, form.rules, { ...entries.context, decimalMark }));
  }, [form, decimalMark]);
}

/** A form that starts from these metric values, and lasts as long as its component. */
export function useLocalForm(rules: FieldRules, values: object, currency?: string): Form {
  const { context } = useFormats();
  const [form] = useState(() => {
    const empty = emptyEntries({ ...context, currency: currency ?? context.currency });
    return createLocalForm(rules, withValues(empty, values, rules));
  });
  useFollowRegion(form);
  return form;
}
