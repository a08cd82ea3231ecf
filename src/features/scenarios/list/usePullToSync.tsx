import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';
import { useServices } from '@/shared/lib/services/services';
import { useTask } from '@/shared/lib/useTask';
import { settings } from '@/shared/state/settings';
import { useAppSelector, useAppStore } from '@/shared/state/store';
import { syncNow } from '@/shared/state/sync/startSync';
import { useToast } from '@/shared/ui/overlays/Toast';
import { useTheme } from '@/shared/ui/theme';

/** On Android the scroll view hands itself in as `children`, with its style. */
function SyncRefreshControl(props: Partial<RefreshControlProps>) {
  const t = useT();
  const { colors } = useTheme();
  const store = useAppStore();
  const toast = useToast();
  const [refresh, refreshing] = useTask(async () => {
    const problem = await syncNow(store);
    if (!problem) return;
    toast({ message: t('sync.unavailableBecause', { reason: t(`sync.problems.${problem}`) }) });
  });

  return (
    <RefreshControl
      {...props}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const control = <SyncRefreshControl />;

/** A list's `refreshControl`, while sync is on. */
export function usePullToSync() {
  const { sync } = useServices();
  const { syncEnabled } = useAppSelector(settings.select);
  return sync && syncEnabled ? control : undefined;
}
