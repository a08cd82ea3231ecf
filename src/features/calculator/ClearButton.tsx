import { emptyEntries, isBlank } from '@/shared/domain/entry/entries';
import { useForm, useFormValue } from '@/shared/lib/form/form';
import { useT } from '@/shared/lib/i18n/useT';
import { Button } from '@/shared/ui/components/Button';
import { useToast } from '@/shared/ui/overlays/Toast';

/** Empties the form for the next dealer, and offers Undo. */
export function ClearButton() {
  const t = useT();
  const toast = useToast();
  const form = useForm();
  if (useFormValue(form, isBlank)) return null;

  function clear() {
    const { entries } = form.read();
    form.update(({ context }) => emptyEntries(context));
    toast({
      message: t('deal.cleared'),
      action: { label: t('common.undo'), onPress: () => form.update(() => entries) },
    });
  }
  return <Button testID="action-clear" kind="plain" label={t('deal.clear')} onPress={clear} />;
}
