import { useEditor } from '@/features/deal/dealEditor';
import { isBlank } from '@/shared/domain/entry/entries';
import { useFormValue } from '@/shared/lib/form/form';
import { useT } from '@/shared/lib/i18n/useT';
import { clearDrafts } from '@/shared/state/drafts';
import { useAppDispatch } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { useToast } from '@/shared/ui/overlays/Toast';

/** All that belongs to one offer. The budget is the shopper's own, so it stays. */
const DRAFTS_OF = {
  loan: ['loan', 'loanQuote', 'extraPayments'],
  lease: ['lease', 'leaseQuote'],
} as const;

/** Empties the form for the next dealer, and offers Undo. */
export function ClearButton() {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { type, form } = useEditor();
  if (useFormValue(form, isBlank)) return null;

  function clear() {
    const undo = dispatch(clearDrafts(DRAFTS_OF[type]));
    toast({ message: t('deal.cleared'), action: { label: t('common.undo'), onPress: undo } });
  }
  return <Button testID="action-clear" kind="plain" label={t('deal.clear')} onPress={clear} />;
}
