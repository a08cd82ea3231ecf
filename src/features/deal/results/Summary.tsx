import { againstReferenceRate } from '@/shared/domain/analysis/referenceRate';
import type { PricedDeal } from '@/shared/domain/deal/evaluate';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { selectReferenceApr } from '@/shared/state/settings';
import { useAppSelector } from '@/shared/state/store';
import { Notice } from '@/shared/ui/components/Notice';

import { useDealWords } from '../useDealWords';
import { LeaseSummary } from './LeaseSummary';
import { LoanSummary } from './LoanSummary';

export function Summary({ deal, result }: PricedDeal) {
  const referenceApr = useAppSelector(selectReferenceApr);
  return (
    <>
      {referenceApr !== undefined && (
        <AgainstReference deal={deal} result={result} aprPct={referenceApr} />
      )}
      {result.type === 'loan' ? (
        <LoanSummary deal={deal} result={result} />
      ) : (
        <LeaseSummary deal={deal} result={result} />
      )}
    </>
  );
}

function AgainstReference({ deal, result, aprPct }: PricedDeal & { aprPct: number }) {
  const t = useT();
  const formats = useFormats();
  const words = useDealWords();
  const effect = againstReferenceRate(deal, result, aprPct);
  const rate = formats.percent(aprPct, 3);
  if (effect.status === 'same') return <Notice message={t('results.reference.same', { rate })} />;
  return (
    <Notice
      tone={effect.status === 'saves' ? 'good' : 'info'}
      message={t(`results.reference.${effect.status}`, {
        rate,
        total: formats.money(effect.total, deal.currency),
        each: words.perPayment(effect.perPayment, deal),
      })}
    />
  );
}
