import {
  estimateCarValue,
  type LeaseAndLoan,
  leaseOrBuy,
  VERDICT_RULES,
} from '@/shared/domain/analysis/leaseOrBuy';
import { FormContext, useReading } from '@/shared/lib/form/form';
import { useLocalForm } from '@/shared/lib/form/useLocalForm';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { FigureRow } from '@/shared/ui/components/FigureRow';
import { Text } from '@/shared/ui/components/Text';
import { NumberField } from '@/shared/ui/form/NumberField';

import type { NamedDeal } from './CompareTable';

/** Net cost at the lease's end, which credits the buyer with the car. */
export function VerdictCard({ pair, named }: { pair: LeaseAndLoan<NamedDeal>; named: boolean }) {
  const t = useT();
  const { money } = useFormats();
  const { currency } = pair.loan.deal;
  const { startingCarValue: carValue, differentCars } = estimateCarValue(pair);
  const form = useLocalForm(VERDICT_RULES, { carValue }, currency);
  const { values } = useReading(form);
  const verdict = leaseOrBuy(pair, values.carValue);

  return (
    <Card
      accent
      dense
      testID="verdict"
      title={t('compare.verdict.after', { count: verdict.month })}
    >
      {named && (
        <Text variant="label">
          {t('compare.verdict.versus', { loan: pair.loan.name, lease: pair.lease.name })}
        </Text>
      )}
      {values.carValue === undefined ? (
        <Text>{t('compare.verdict.needsValue')}</Text>
      ) : (
        <>
          <Text testID="result-verdict" variant="heading">
            {t(`compare.verdict.${verdict.cheaper}`, {
              amount: money(verdict.difference, currency),
            })}
          </Text>
          <FigureRow
            testID="result-loanNetCost"
            label={t('compare.verdict.loanNet')}
            value={money(verdict.loanNetCost, currency)}
          />
          <FigureRow
            testID="result-leaseNetCost"
            label={t('deal.types.lease')}
            value={money(verdict.leaseNetCost, currency)}
          />
          <Text variant="small" color="muted">
            {t('compare.verdict.working', {
              paid: money(verdict.loanPaid, currency),
              owed: money(verdict.loanBalance, currency),
            })}
          </Text>
        </>
      )}
      <FormContext value={form}>
        <NumberField
          name="carValue"
          label={t('compare.verdict.carValue')}
          hint={t(differentCars ? 'compare.verdict.differentCars' : 'compare.verdict.sameCar')}
        />
      </FormContext>
    </Card>
  );
}
