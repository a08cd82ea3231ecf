import { useState } from 'react';

import { useT } from '@/shared/lib/i18n/useT';
import type { BillingService } from '@/shared/lib/services/billingService';
import { useTask } from '@/shared/lib/useTask';
import { checkEntitlement } from '@/shared/state/plus/entitlement';
import { useAppDispatch } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';

export function ManageButton({ billing }: { billing: BillingService }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const [failed, setFailed] = useState(false);
  const [manage] = useTask(() => {
    setFailed(false);
    return billing.openManagement().then(
      () => void dispatch(checkEntitlement()),
      () => setFailed(true),
    );
  });
  return (
    <>
      <Button testID="action-manage" kind="plain" label={t('plus.manage')} onPress={manage} />
      {failed && <Notice tone="error" message={t('plus.manageFailed')} />}
    </>
  );
}
