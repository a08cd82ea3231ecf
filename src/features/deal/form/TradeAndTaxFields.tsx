import { tradeEquity } from '@/shared/domain/deal/trade';
import { useForm } from '@/shared/lib/form/form';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { FigureRow } from '@/shared/ui/components/FigureRow';
import { Pair } from '@/shared/ui/layout/Row';

import { useDealValue } from '../dealEditor';
import { DealField } from './DealField';

export function TradeAndTaxFields() {
  const t = useT();
  return (
    <Card title={t('deal.sections.tradeAndTax')}>
      <Pair>
        <DealField name="tradeValue" />
        <DealField name="amountOwed" />
      </Pair>
      <Equity />
      <Pair>
        <DealField name="taxRatePct" />
        <DealField name="dealerFees" />
      </Pair>
      <DealField name="rebates" />
    </Card>
  );
}

function Equity() {
  const t = useT();
  const formats = useFormats();
  const { currency } = useForm().read().entries.context;
  const tradeValue = useDealValue(({ input }) => input.tradeValue ?? 0);
  const amountOwed = useDealValue(({ input }) => input.amountOwed ?? 0);
  const unknown = useDealValue(
    ({ invalid }) => invalid.includes('tradeValue') || invalid.includes('amountOwed'),
  );
  if (unknown) return null;
  const equity = tradeEquity({ tradeValue, amountOwed, currency });
  return (
    <FigureRow
      testID="result-equity"
      label={t('lines.equity')}
      value={formats.money(equity, currency)}
      color={equity < 0 ? 'error' : 'text'}
    />
  );
}
