import { useDealWords } from '@/features/deal/useDealWords';
import { type CalendarDay, fromCalendarDay } from '@/shared/domain/calendar';
import { decimalsOf, fromMetric } from '@/shared/domain/entry/rules';
import type { CostPerKm } from '@/shared/domain/fuel/intervals';
import { currencyDecimals } from '@/shared/domain/money';
import { METRES_PER_KM } from '@/shared/domain/trips/trip';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';

/** Metric values as the tools show them: in the user's unit, with its name. */
export function useToolWords() {
  const t = useT();
  const formats = useFormats();
  const { list } = useDealWords();
  const { context } = formats;
  const { distanceUnit, volumeUnit, efficiencyUnit } = context;

  return {
    day: (day: CalendarDay) => formats.date(fromCalendarDay(day)),
    distance: (km: number) => `${formats.measure(km, 'distance')} ${t(`units.${distanceUnit}`)}`,
    volume: (litres: number) => `${formats.measure(litres, 'volume')} ${t(`units.${volumeUnit}`)}`,

    tripDistance(metres: number) {
      const shown = fromMetric(metres / METRES_PER_KM, 'distance', context);
      return `${formats.number(shown, 2)} ${t(`units.${distanceUnit}`)}`;
    },

    efficiency(kmPerLitre: number) {
      const shown = fromMetric(kmPerLitre, 'efficiency', context);
      const decimals = efficiencyUnit.startsWith('mpg') ? 1 : 2;
      return `${formats.number(shown, 1, decimals)} ${t(`units.${efficiencyUnit}`)}`;
    },

    costPerDistance({ perKm, currency }: CostPerKm) {
      const decimals = decimalsOf('distancePrice', { ...context, currency });
      const shown = fromMetric(perKm, 'distancePrice', context);
      return formats.number(shown, currencyDecimals(currency), decimals, currency);
    },

    duration(minutes: number) {
      if (minutes < 1) return t('trips.underAMinute');
      return minutes < 60
        ? t('trips.minutes', { minutes })
        : t('trips.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },

    /** Why there is no result, from the labels of the fields at fault. */
    obstacle: (invalid: string[], missing: string[]) =>
      invalid.length > 0
        ? t('deal.check', { fields: list(invalid) })
        : t('deal.stillNeeded', { fields: list(missing) }),
  };
}
