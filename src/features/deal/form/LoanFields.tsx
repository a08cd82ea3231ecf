import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { Pair } from '@/shared/ui/layout/Row';

import { DealField } from './DealField';
import { ReferenceRateOffer } from './ReferenceRateOffer';
import { TermChips } from './TermChips';

export function LoanFields() {
  const t = useT();
  return (
    <Card title={t('deal.sections.deal')}>
      <Pair>
        <DealField name="price" />
        <DealField name="downPayment" />
      </Pair>
      <Pair>
        <DealField name="aprPct" />
        <DealField name="termMonths" />
      </Pair>
      <ReferenceRateOffer />
      <TermChips />
    </Card>
  );
}
