import type { ComponentProps } from 'react';

import { type AdSlot, useServices } from '@/shared/lib/services/services';
import { selectIsPlus } from '@/shared/state/plus/entitlement';
import { useAppSelector } from '@/shared/state/store';

/** It goes last on a results screen, where it can neither cover nor move a field. */
export function AdBanner(props: ComponentProps<AdSlot>) {
  const services = useServices();
  const isPlus = useAppSelector(selectIsPlus);
  return services.AdSlot && !isPlus ? <services.AdSlot {...props} /> : null;
}
