import type { Deal } from '@/shared/domain/deal/fields';
import type { LoanResult } from '@/shared/domain/deal/loan';
import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { Fold } from '@/shared/ui/components/Fold';
import { Text } from '@/shared/ui/components/Text';
import { lazyComponent } from '@/shared/ui/layout/lazyComponent';

import { Line } from './Line';

const OtherTerms = lazyComponent(async () => (await import('../onDemand')).OtherTerms);

export function LoanSummary({ deal, result }: { deal: Deal; result: LoanResult }) {
  const t = useT();
  const tax = <Line main name="tax" amount={result.tax} />;
  const taxFinanced = deal.loanTaxPaid === 'financed';
  return (
    <>
      <Card dense title={t('results.whatYouBorrow')}>
        <Line name="price" amount={deal.price} />
        {taxFinanced && tax}
        <Line name="dealerFees" amount={deal.dealerFees} />
        <Line name="rebates" amount={-deal.rebates} />
        <Line name="downPayment" amount={-deal.downPayment} />
        <Line name={result.equity < 0 ? 'oldDebt' : 'tradeIn'} amount={-result.equity} />
        <Line main total name="amountFinanced" amount={result.amountFinanced} />
      </Card>
      <Card dense title={t('results.whatItCosts')}>
        <Line name="downPayment" amount={deal.downPayment} />
        {!taxFinanced && tax}
        <Line name="signingFees" amount={deal.signingFees} />
        <Line name="equity" amount={result.equity} />
        <Line name="loanRepaid" amount={result.amountFinanced} />
        <Line main name="totalInterest" amount={result.totalInterest} />
        <Line total name="totalCost" amount={result.totalCost} />
        {result.upFront !== deal.downPayment && (
          <Line name="ofWhichUpFront" amount={result.upFront} />
        )}
        <Line name="ofWhichFinal" amount={deal.finalPayment} />
        {result.equity < 0 && (
          <Text variant="small" color="muted">
            {t('results.oldDebtNote')}
          </Text>
        )}
      </Card>
      <Fold testID="action-otherTerms" title={t('results.otherTerms')}>
        <OtherTerms deal={deal} />
      </Fold>
    </>
  );
}
