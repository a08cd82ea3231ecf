import { EFFICIENCY_UNITS, VOLUME_UNITS } from '@/shared/domain/units';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { settings } from '@/shared/state/settings';
import { useAppDispatch } from '@/shared/state/store';
import { ChoiceField } from '@/shared/ui/form/ChoiceField';

export function EfficiencyUnitChoice() {
  const t = useT();
  const dispatch = useAppDispatch();
  const { context } = useFormats();
  return (
    <ChoiceField
      chips
      name="efficiencyUnit"
      label={t('fuel.efficiencyUnit')}
      values={EFFICIENCY_UNITS}
      labelOf={(unit) => t(`units.${unit}`)}
      value={context.efficiencyUnit}
      onChange={(efficiencyUnit) => dispatch(settings.update({ efficiencyUnit }))}
    />
  );
}

export function VolumeUnitChoice() {
  const t = useT();
  const dispatch = useAppDispatch();
  const { context } = useFormats();
  return (
    <ChoiceField
      chips
      name="volumeUnit"
      label={t('fuel.volumeUnit')}
      values={VOLUME_UNITS}
      labelOf={(unit) => t(`fuel.volumeUnits.${unit}`)}
      value={context.volumeUnit}
      onChange={(volumeUnit) => dispatch(settings.update({ volumeUnit }))}
    />
  );
}
