import Share from 'lucide-react-native/icons/share';

import { useT } from '@/shared/lib/i18n/useT';
import { useTask } from '@/shared/lib/useTask';

import { Button, type ButtonProps } from './Button';
import { useToast } from '../overlays/Toast';

type Props = Partial<Omit<ButtonProps, 'onPress'>> & { onExport: () => Promise<unknown> };

/** Sends something out of the app, a CSV file unless labelled otherwise, and says so if that fails. */
export function ExportButton({ onExport, ...button }: Props) {
  const t = useT();
  const toast = useToast();
  const [run, busy] = useTask(() =>
    onExport().catch(() => toast({ message: t('common.shareFailed') })),
  );
  return (
    <Button
      testID="action-export"
      kind="secondary"
      icon={Share}
      label={t('common.exportCsv')}
      {...button}
      busy={busy}
      onPress={run}
    />
  );
}
