import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { FREE_SCENARIOS } from '@/shared/domain/plus/policies';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { useServices } from '@/shared/lib/services/services';
import { selectEntitlement, selectIsPlus } from '@/shared/state/plus/entitlement';
import { useAppSelector } from '@/shared/state/store';
import { Card } from '@/shared/ui/components/Card';
import { ListRow, RowContent } from '@/shared/ui/components/ListRow';

import { ManageButton } from './ManageButton';

export function SubscriptionCard() {
  const t = useT();
  const formats = useFormats();
  const { billing } = useServices();
  const isPlus = useAppSelector(selectIsPlus);
  const { active, plan, expiresAt } = useAppSelector(selectEntitlement);
  const details = [
    plan && t(`plus.plans.${plan}.name`),
    expiresAt && t('plus.status.paidUntil', { date: formats.date(expiresAt) }),
  ];

  return (
    <Card dense title={t('plus.status.title')} testID="subscription-status">
      {isPlus ? (
        <RowContent
          icon={Sparkles}
          title={t('plus.status.active')}
          detail={details.filter(Boolean).join(' · ') || undefined}
        />
      ) : (
        <ListRow
          icon={Sparkles}
          title={t('plus.status.free')}
          detail={
            active
              ? t('plus.status.unconfirmed')
              : t('plus.status.freeDetail', { limit: FREE_SCENARIOS })
          }
          onPress={() => router.push('/paywall')}
        />
      )}
      {billing && active && <ManageButton billing={billing} />}
    </Card>
  );
}
