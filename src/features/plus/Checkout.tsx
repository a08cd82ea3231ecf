import { useEffect, useState } from 'react';

import { PLAN_IDS, type PlanId } from '@/shared/domain/plus/entitlement';
import { useT } from '@/shared/lib/i18n/useT';
import type { BillingService, Plan } from '@/shared/lib/services/billingService';
import { useTask } from '@/shared/lib/useTask';
import { purchasePlan, restorePurchases, selectIsPlus } from '@/shared/state/plus/entitlement';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';
import { Spinner } from '@/shared/ui/components/WhenLoaded';
import { Row } from '@/shared/ui/layout/Row';

import { ManageButton } from './ManageButton';
import { PlanChoice } from './PlanChoice';

function usePlans(billing: BillingService) {
  const [plans, setPlans] = useState<Plan[]>();
  useEffect(() => {
    if (plans) return;
    const longestFirst = (offered: Plan[]) =>
      PLAN_IDS.flatMap((id) => offered.filter((plan) => plan.id === id));
    void billing
      .getPlans()
      .then(longestFirst, () => [])
      .then(setPlans);
  }, [billing, plans]);
  return { plans, reload: () => setPlans(undefined) };
}

export function Checkout({
  billing,
  onSubscribed,
}: {
  billing: BillingService;
  onSubscribed: () => void;
}) {
  const t = useT();
  const dispatch = useAppDispatch();
  const isPlus = useAppSelector(selectIsPlus);
  const { plans, reload } = usePlans(billing);
  const [chosenId, setChosenId] = useState<PlanId>();
  const [failure, setFailure] = useState<string>();
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];

  const [buyOrRestore, busy] = useTask(async (plan?: PlanId) => {
    setFailure(undefined);
    const outcome = await dispatch(plan ? purchasePlan(plan) : restorePurchases());
    if (outcome === 'subscribed') onSubscribed();
    else if (outcome === 'notSubscribed')
      setFailure(t(plan ? 'plus.outcomes.pending' : 'plus.outcomes.nothingToRestore'));
    else setFailure(t(`plus.outcomes.${outcome}`));
  });

  if (isPlus && !busy) {
    return (
      <>
        <Notice tone="good" message={t('plus.alreadySubscribed')} />
        <Button label={t('common.continue')} onPress={onSubscribed} />
        <ManageButton billing={billing} />
      </>
    );
  }
  return (
    <>
      {!plans && <Spinner />}
      {plans?.length === 0 && (
        <Notice tone="error" message={t('plus.plansFailed')}>
          <Button kind="plainDanger" label={t('common.tryAgain')} onPress={reload} />
        </Notice>
      )}
      {plans && chosen && <PlanChoice plans={plans} chosenId={chosen.id} onChange={setChosenId} />}
      {failure && <Notice testID="error-purchase" tone="error" message={failure} />}
      {chosen && (
        <>
          <Button
            testID="action-purchase"
            label={t(`plus.plans.${chosen.id}.subscribe`, { price: chosen.price })}
            busy={busy}
            onPress={() => buyOrRestore(chosen.id)}
          />
          <Text variant="small" color="muted" align="center">
            {t('plus.renewal')}
          </Text>
        </>
      )}
      <Row wrap centered>
        <Button
          testID="action-restore"
          kind="plain"
          label={t('plus.restore')}
          disabled={busy}
          onPress={() => buyOrRestore()}
        />
        <ManageButton billing={billing} />
      </Row>
    </>
  );
}
