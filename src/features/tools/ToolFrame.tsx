import type { ReactNode } from 'react';

import { PlusOnly } from '@/features/plus/PlusOnly';
import type { PaidTool } from '@/shared/domain/plus/policies';
import { useT } from '@/shared/lib/i18n/useT';
import { Screen } from '@/shared/ui/layout/Screen';

interface Props {
  tool: PaidTool;
  actions?: ReactNode;
  children: ReactNode;
}

/** A tool's screen, for subscribers only. */
export function ToolFrame({ tool, ...screen }: Props) {
  const t = useT();
  return (
    <PlusOnly tool={tool}>
      <Screen wide title={t(`tools.list.${tool}.title`)} parent="/tools" {...screen} />
    </PlusOnly>
  );
}
