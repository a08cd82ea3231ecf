import type { Deal } from '@/shared/domain/deal/fields';
import type { LeaseResult } from '@/shared/domain/deal/lease';
import { dec } from '@/shared/domain/money';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { Text } from '@/shared/ui/components/Text';

import { Line } from './Line';

export function LeaseSummary({ deal, result }: { deal: Deal; result: LeaseResult }) {
  const t = useT();
  const formats = useFormats();
  const { signing } = result;
  const laterPayments = result.paymentCount - 1;
  return (
    <>
      <Card dense title={t('results.whatIsLeased')}>
        <Line name="grossCapCost" amount={result.grossCapCost} />
        <Line name="rebates" amount={-deal.rebates} />
        <Line name="capReduction" amount={-deal.downPayment} />
        <Line name={result.equity < 0 ? 'oldDebt' : 'tradeIn'} amount={-result.equity} />
        <Line main total name="adjustedCapCost" amount={result.adjustedCapCost} />
      </Card>
      <Card dense title={t('results.eachMonth')}>
        <Line main name="depreciationFee" amount={result.depreciationFee} />
        <Line main name="rentCharge" amount={result.rentCharge} />
        <Line main total name="preTaxPayment" amount={result.preTaxPayment} />
        <Line main name="tax" amount={result.tax} />
        <Line total name="payment" amount={result.payment} />
        <Text variant="small" color="muted">
          {t('results.eachMonthNote')}
        </Text>
      </Card>
      <Card dense title={t('results.onTheDay')}>
        <Line name="capReduction" amount={signing.downPayment} />
        <Line name="firstPayment" amount={signing.firstPayment} />
        <Line name="taxAtSigning" amount={signing.tax} />
        <Line name="bankFee" amount={signing.bankFee} />
        <Line name="signingFees" amount={signing.signingFees} />
        <Line name="securityDeposit" amount={signing.securityDeposit} />
        <Line total name="dueAtSigning" amount={result.upFront} />
      </Card>
      <Card dense title={t('results.whatItCosts')}>
        <Line name="paidAtSigning" amount={result.upFront} />
        <Line name="depositBack" amount={-signing.securityDeposit} />
        <Line name="equity" amount={result.equity} />
        <Line
          name="laterPayments"
          count={laterPayments}
          amount={dec(result.payment).times(laterPayments).toNumber()}
        />
        <Line name="dispositionFee" amount={deal.dispositionFee} />
        <Line name="excessMileage" amount={result.excessMileageCharge} />
        <Line main total name="totalCost" amount={result.totalCost} />
      </Card>
      {deal.downPayment > 0 && (
        <Card
          dense
          accent
          title={t('results.whatDownBuys', {
            amount: formats.shortMoney(deal.downPayment, deal.currency),
          })}
        >
          <Line main name="capReductionSaving" amount={result.capReductionSaving} />
          <Line main name="rentSaved" amount={result.capReductionRentSaving} />
          <Text variant="small" color="muted">
            {t('results.writeOffNote')}
          </Text>
        </Card>
      )}
    </>
  );
}
