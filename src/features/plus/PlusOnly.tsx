import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { PaidTool } from '@/shared/domain/plus/policies';
import { selectIsPlus } from '@/shared/state/plus/entitlement';
import { useAppSelector } from '@/shared/state/store';

export const paywallFor = (tool: PaidTool) => `/paywall?tool=${tool}` as const;

/** Guards a tool's route, so that a link can't open it either. */
export function PlusOnly({ tool, children }: { tool: PaidTool; children: ReactNode }) {
  return useAppSelector(selectIsPlus) ? children : <Redirect href={paywallFor(tool)} />;
}
