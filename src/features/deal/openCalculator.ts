import { router } from 'expo-router';

import type { DealType } from '@/shared/domain/deal/fields';

/** From a screen in the Calculate tab: leaves that tab's stack holding this calculator alone. */
export function openCalculator(type: DealType) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(`/calculate/${type}`);
}
