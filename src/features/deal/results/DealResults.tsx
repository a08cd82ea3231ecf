import { memo, useDeferredValue, useState } from 'react';

import type { PricedDeal } from '@/shared/domain/deal/evaluate';
import { keysOf } from '@/shared/domain/objects';
import { useT } from '@/shared/lib/i18n/useT';
import { Notice } from '@/shared/ui/components/Notice';
import { Segmented } from '@/shared/ui/components/Segmented';
import { lazyComponent } from '@/shared/ui/layout/lazyComponent';

import { useDealReading, useEditor } from '../dealEditor';
import { Summary } from './Summary';

const VIEWS = {
  summary: Summary,
  charts: lazyComponent(async () => (await import('../charts/DealCharts')).DealCharts),
  schedule: lazyComponent(async () => (await import('../schedule/DealSchedule')).DealSchedule),
};

type ViewName = keyof typeof VIEWS;

export function DealResults() {
  const t = useT();
  const [view, setView] = useState<ViewName>('summary');
  // The payment is drawn first, and the detail below it follows a moment later.
  const evaluation = useDeferredValue(useDealReading(useEditor()).evaluation);
  if (evaluation.status === 'impossible' && evaluation.problem === 'nothingToFinance') {
    return <Notice message={t('deal.problems.nothingToFinance.message')} />;
  }
  if (evaluation.status !== 'ready') return null;
  return (
    <>
      <ViewTabs view={view} onChange={setView} />
      <ChosenView view={view} priced={evaluation} />
    </>
  );
}

const ViewTabs = memo(function ViewTabs({
  view,
  onChange,
}: {
  view: ViewName;
  onChange: (view: ViewName) => void;
}) {
  const t = useT();
  return (
    <Segmented
      tabs
      name="view"
      label={t('results.title')}
      values={keysOf(VIEWS)}
      labelOf={(name) => t(`results.views.${name}`)}
      value={view}
      onChange={onChange}
    />
  );
});

const ChosenView = memo(function ChosenView({
  view,
  priced,
}: {
  view: ViewName;
  priced: PricedDeal;
}) {
  const View = VIEWS[view];
  return <View deal={priced.deal} result={priced.result} />;
});
