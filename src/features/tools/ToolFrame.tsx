import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlusOnly } from '@/features/plus/PlusOnly';
import type { PaidTool } from '@/shared/domain/plus/policies';
import { Screen } from '@/shared/ui/layout/Screen';

interface Props {
  tool: PaidTool;
  actions?: ReactNode;
  children: ReactNode;
}

/** A tool's screen, for subscribers only. */
export function ToolFrame({ tool, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <PlusOnly tool={tool}>
      <Screen wide title={t(`tools.list.${tool}.title`)} parent="/tools" {...screen} />
    </PlusOnly>
  );
}
