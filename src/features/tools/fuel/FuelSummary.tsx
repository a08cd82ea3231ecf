import { memo } from 'react';

import { fillUpRow } from '@/shared/domain/fuel/fillUpRow';
import type { FuelLog } from '@/shared/domain/fuel/fuelLog';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { shareCsv } from '@/shared/lib/sharing/csv';
import { Card } from '@/shared/ui/components/Card';
import { ExportButton } from '@/shared/ui/components/ExportButton';
import { FigureRow } from '@/shared/ui/components/FigureRow';
import { Fold } from '@/shared/ui/components/Fold';
import { ResultPanel } from '@/shared/ui/components/ResultPanel';

import { useToolWords } from '../useToolWords';
import { FuelTrend } from './FuelTrend';
import { EfficiencyUnitChoice, VolumeUnitChoice } from './FuelUnits';

export function AveragePanel({ log: { average } }: { log: FuelLog }) {
  const t = useT();
  const { context } = useFormats();
  const words = useToolWords();
  const label = t('fillUps.average');
  if (average.status === 'none') {
    return <ResultPanel label={label} message={t(`fillUps.noAverage.${average.reason}`)} />;
  }
  const [cost] = average.costs;
  return (
    <ResultPanel
      announced
      testID="result-averageEfficiency"
      label={label}
      value={words.efficiency(average.kmPerLitre)}
      aside={
        cost && {
          testID: 'result-costPerDistance',
          label: t(`fuel.costPer.${context.distanceUnit}`),
          value: words.costPerDistance(cost),
        }
      }
    />
  );
}

export const FuelSummary = memo(function FuelSummary({ log }: { log: FuelLog }) {
  const t = useT();
  const { context } = useFormats();
  const words = useToolWords();
  const costs = log.average.status === 'ready' ? log.average.costs : [];
  const exportLog = () =>
    shareCsv(
      t('tools.list.fuel-efficiency.title'),
      log.entries.map((entry) => fillUpRow(entry, context)).reverse(),
    );

  return (
    <>
      <FuelTrend log={log} />
      {costs.length > 1 && (
        <Card dense title={t(`fuel.costPer.${context.distanceUnit}`)}>
          {costs.map((cost) => (
            <FigureRow
              key={cost.currency}
              label={cost.currency}
              value={words.costPerDistance(cost)}
            />
          ))}
        </Card>
      )}
      <Fold
        testID="action-units"
        title={t('fuel.units')}
        note={`${t(`units.${context.efficiencyUnit}`)} · ${t(`fuel.volumeUnits.${context.volumeUnit}`)}`}
      >
        <EfficiencyUnitChoice />
        <VolumeUnitChoice />
      </Fold>
      <ExportButton onExport={exportLog} />
    </>
  );
});
