import { withValues } from '@/shared/domain/entry/entries';
import {
  evaluateFuelCost,
  FUEL_COST_NUMBERS,
  type FuelCostNumber,
} from '@/shared/domain/fuel/fuelCost';
import { keysOf } from '@/shared/domain/objects';
import { FormContext, useForm, useFormValue, useReading } from '@/shared/lib/form/form';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { useDraftForm } from '@/shared/state/drafts';
import { fillUps, selectFuelLog } from '@/shared/state/fuel/fillUps';
import { useLoad } from '@/shared/state/records/useLoad';
import { useAppSelector } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FigureRow } from '@/shared/ui/components/FigureRow';
import { ResultPanel } from '@/shared/ui/components/ResultPanel';
import { Text } from '@/shared/ui/components/Text';
import { NumberField } from '@/shared/ui/form/NumberField';
import { Panes } from '@/shared/ui/layout/Panes';
import { Pair } from '@/shared/ui/layout/Row';

import { ToolFrame } from '../ToolFrame';
import { useToolWords } from '../useToolWords';
import { EfficiencyUnitChoice, VolumeUnitChoice } from './FuelUnits';

export function FuelCostScreen() {
  const t = useT();
  const { money, context } = useFormats();
  const words = useToolWords();
  const form = useDraftForm('fuelCost', FUEL_COST_NUMBERS);
  const { values, problems } = useReading(form);
  const evaluation = evaluateFuelCost(values, context.currency);
  const result = evaluation.status === 'ready' ? evaluation.result : undefined;
  const missing = evaluation.status === 'ready' ? [] : evaluation.missing;
  const invalid = missing.filter((name) => problems[name]);
  const label = (name: FuelCostNumber) => t(`fuelCost.fields.${name}`);

  return (
    <ToolFrame tool="fuel-cost">
      <FormContext value={form}>
        <Panes
          answer={
            <ResultPanel
              announced
              label={t('fuelCost.monthly')}
              value={result && money(result.monthly)}
              message={words.obstacle(invalid.map(label), missing.map(label))}
              aside={result && { label: t('fuelCost.periods.yearly'), value: money(result.yearly) }}
            />
          }
          form={
            <Card title={t('fuelCost.driving')}>
              <Pair>
                <NumberField name="distancePerDay" label={label('distancePerDay')} />
                <NumberField name="fuelPrice" label={label('fuelPrice')} />
              </Pair>
              <NumberField name="efficiency" label={label('efficiency')} />
              <AverageOffer />
              <EfficiencyUnitChoice />
              <VolumeUnitChoice />
            </Card>
          }
          results={
            result && (
              <Card accent dense title={t('fuelCost.budget')}>
                {keysOf(result).map((period) => (
                  <FigureRow
                    key={period}
                    testID={`result-${period}`}
                    label={t(`fuelCost.periods.${period}`)}
                    value={money(result[period])}
                  />
                ))}
                <Text variant="small" color="muted">
                  {t('fuelCost.basis')}
                </Text>
              </Card>
            )
          }
        />
      </FormContext>
    </ToolFrame>
  );
}

/** Offers the efficiency that the fill-ups have measured. */
function AverageOffer() {
  const t = useT();
  const words = useToolWords();
  const form = useForm();
  useLoad(fillUps);
  const { average } = useAppSelector(selectFuelLog);
  const entered = useFormValue(form, ({ values }) => values.efficiency);
  if (average.status !== 'ready' || entered === average.kmPerLitre) return null;
  const efficiency = average.kmPerLitre;
  return (
    <Button
      testID="action-useAverage"
      kind="plain"
      label={t('fuelCost.useAverage', { efficiency: words.efficiency(efficiency) })}
      onPress={() => form.update((entries) => withValues(entries, { efficiency }, form.rules))}
    />
  );
}
