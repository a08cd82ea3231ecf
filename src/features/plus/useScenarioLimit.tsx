import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { FREE_SCENARIOS } from '@/shared/domain/plus/policies';
import { useT } from '@/shared/lib/i18n/useT';
import { useTask } from '@/shared/lib/useTask';
import { selectIsPlus } from '@/shared/state/plus/entitlement';
import { scenarioData, selectMayAddScenario } from '@/shared/state/scenarios/scenarios';
import { useAppStore } from '@/shared/state/store';
import { Dialog } from '@/shared/ui/overlays/Dialog';

/** Runs `add` if there is room for a scenario. If not it offers Plus, and carries on after a purchase. */
export function useScenarioLimit(add: () => unknown) {
  const t = useT();
  const store = useAppStore();
  const [alerting, setAlerting] = useState(false);
  const upgrading = useRef(false);

  const [attempt, busy] = useTask(async () => {
    await store.dispatch(scenarioData.load());
    if (selectMayAddScenario(store.getState())) await add();
    else setAlerting(true);
  });

  const focused = useIsFocused();
  const carryOn = useEffectEvent(() => {
    if (upgrading.current && selectIsPlus(store.getState())) void attempt();
    upgrading.current = false;
  });
  useEffect(() => {
    if (focused) carryOn();
  }, [focused]);

  const alert = alerting && (
    <Dialog
      title={t('plus.limit.title')}
      message={t('plus.limit.message', { limit: FREE_SCENARIOS })}
      confirmLabel={t('plus.limit.upgrade')}
      onCancel={() => setAlerting(false)}
      onConfirm={() => {
        setAlerting(false);
        upgrading.current = true;
        router.push('/paywall');
      }}
    />
  );
  return { attempt, busy, alert };
}
