import { ALL_CHOICES } from '@/shared/domain/deal/fields';
import { aprToMoneyFactor, residualToPct } from '@/shared/domain/deal/leaseTerms';
import {
  enteredApr,
  enteredResidual,
  flipToggle,
  type ToggleSide,
} from '@/shared/domain/deal/leaseToggles';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { FigureRow } from '@/shared/ui/components/FigureRow';
import { Segmented } from '@/shared/ui/components/Segmented';
import { Pair } from '@/shared/ui/layout/Row';

import { useDealValue, useEditor } from '../dealEditor';
import { BlamedField, DealField } from './DealField';
import { ReferenceRateOffer } from './ReferenceRateOffer';
import { TermChips } from './TermChips';

export function LeaseFields() {
  const t = useT();
  return (
    <>
      <Card title={t('deal.sections.deal')}>
        <Pair>
          <DealField name="msrp" />
          <DealField name="price" />
        </Pair>
        <Pair>
          <DealField name="downPayment" />
          <DealField name="termMonths" />
        </Pair>
        <TermChips />
      </Card>
      <Card title={t('deal.sections.leaseTerms')}>
        <Residual />
        <Rate />
        <Pair>
          <DealField name="bankFee" />
          <DealField name="annualMileage" />
        </Pair>
      </Card>
    </>
  );
}

function Toggle({ name }: { name: 'rateInput' | 'residualInput' }) {
  const t = useT();
  const { form } = useEditor();
  return (
    <Segmented<ToggleSide>
      snug
      name={name}
      label={t(`deal.choices.${name}`)}
      values={ALL_CHOICES[name]}
      labelOf={(side) => t(`deal.choiceValues.${side}`)}
      value={useDealValue(({ input }) => input[name])}
      onChange={(side) => form.update((entries) => flipToggle(entries, side))}
    />
  );
}

function Residual() {
  const t = useT();
  const formats = useFormats();
  const name = useDealValue(({ input }) =>
    input.residualInput === 'pct' ? 'residualPct' : 'residualValue',
  );
  const residual = useDealValue(({ input }) => enteredResidual(input));
  const msrp = useDealValue(({ input }) => input.msrp);
  const currency = useDealValue(({ input }) => input.currency);
  return (
    <>
      <BlamedField name={name} problem="residualTooHigh" beside={<Toggle name="residualInput" />} />
      {residual !== undefined && (
        <FigureRow
          testID="result-residual"
          label={
            msrp
              ? t('deal.shareOfMsrp', {
                  share: formats.number(residualToPct(residual, msrp), 0, 2),
                })
              : t('deal.fields.residualValue')
          }
          value={formats.money(residual, currency)}
        />
      )}
    </>
  );
}

function Rate() {
  const t = useT();
  const formats = useFormats();
  const asFactor = useDealValue(({ input }) => input.rateInput === 'mf');
  const apr = useDealValue(({ input }) => enteredApr(input));
  return (
    <>
      <DealField name={asFactor ? 'moneyFactor' : 'aprPct'} beside={<Toggle name="rateInput" />} />
      {apr !== undefined && (
        <FigureRow
          testID="result-convertedRate"
          label={t(asFactor ? 'deal.sameAsApr' : 'deal.sameAsMoneyFactor')}
          value={asFactor ? formats.percent(apr) : formats.moneyFactor(aprToMoneyFactor(apr))}
        />
      )}
      <ReferenceRateOffer />
    </>
  );
}
