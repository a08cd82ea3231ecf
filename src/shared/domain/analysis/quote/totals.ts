import { expectedCash } from './cash';
import type { Quote, QuoteFinding, QuoteTotals } from './types';
import type { Deal } from '../../deal/fields';
import { excessMileageCharge } from '../../deal/leaseTerms';
import { paymentCountOf } from '../../deal/loan';
import { tradeEquity } from '../../deal/trade';
import { dec, type Decimal, roundMoney, sum } from '../../money';

const leaseEndCharges = (deal: Deal): Decimal =>
  sum(deal.dispositionFee, excessMileageCharge(deal), -deal.securityDeposit);

export function quoteTotals(deal: Deal, quote: Quote, { status }: QuoteFinding): QuoteTotals {
  const { payment, dueAtSigning: cash = expectedCash(deal, payment) } = quote;
  // Cash can cover no more of a lease's first payment than there is of it. Only a match shows that
  // the rest was financed or paid from rebates.
  const firstPayment = status === 'matchesRearranged' ? payment : Math.min(payment, cash);
  const total = sum(
    cash,
    tradeEquity(deal),
    dec(payment).times(paymentCountOf(deal)),
    deal.type === 'loan' ? deal.finalPayment : leaseEndCharges(deal).minus(firstPayment),
  );
  return {
    total: roundMoney(total, deal.currency),
    trueMonthlyCost: roundMoney(total.div(deal.termMonths), deal.currency),
  };
}
