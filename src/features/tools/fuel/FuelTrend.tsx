import { fromCalendarDay } from '@/shared/domain/calendar';
import type { FuelLog } from '@/shared/domain/fuel/fuelLog';
import { fromKmPerLitre } from '@/shared/domain/units';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Lines } from '@/shared/ui/charts';
import { Card } from '@/shared/ui/components/Card';

import { useToolWords } from '../useToolWords';

/** About a year of driving, and as many as can be told apart on a phone. */
const MOST_TANKS = 24;

export function FuelTrend({ log: { intervals, average } }: { log: FuelLog }) {
  const t = useT();
  const formats = useFormats();
  const words = useToolWords();
  if (average.status !== 'ready' || intervals.length < 2) return null;

  const unit = formats.context.efficiencyUnit;
  const recent = intervals.slice(-MOST_TANKS);
  const figures = recent.map(({ kmPerLitre }) => kmPerLitre);
  return (
    <Card title={t('fillUps.trend.title', { unit: t(`units.${unit}`) })}>
      <Lines
        zoomed
        summary={t('fillUps.trend.summary', {
          count: recent.length,
          best: words.efficiency(Math.max(...figures)),
          worst: words.efficiency(Math.min(...figures)),
        })}
        labels={recent.map(({ to }) => formats.date(fromCalendarDay(to.date), 'dayOfYear'))}
        series={[
          {
            name: t('fillUps.trend.each'),
            color: 'primary',
            values: figures.map((figure) => fromKmPerLitre(figure, unit)),
          },
          {
            name: t('fillUps.average'),
            color: 'teal',
            values: figures.map(() => fromKmPerLitre(average.kmPerLitre, unit)),
          },
        ]}
      />
    </Card>
  );
}
