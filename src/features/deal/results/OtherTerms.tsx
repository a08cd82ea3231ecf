import { loanAtUsualTerms } from '@/shared/domain/analysis/loanTerms';
import type { Deal } from '@/shared/domain/deal/fields';
import { withText } from '@/shared/domain/entry/entries';
import { useForm } from '@/shared/lib/form/form';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { Table } from '@/shared/ui/components/Table';
import { Text } from '@/shared/ui/components/Text';

export function OtherTerms({ deal }: { deal: Deal }) {
  const t = useT();
  const formats = useFormats();
  const form = useForm();
  return (
    <>
      <Table
        testID="other-terms"
        headers={[
          t('results.months'),
          t('schedule.payment'),
          t('schedule.loan.interest'),
          t('lines.totalCost'),
        ]}
        rows={loanAtUsualTerms(deal).map(({ termMonths, isCurrent, result }) => ({
          key: String(termMonths),
          cells: [
            String(termMonths),
            ...[result.payment, result.totalInterest, result.totalCost].map((amount) =>
              formats.money(amount, deal.currency),
            ),
          ],
          strong: isCurrent,
          onPress: () =>
            form.update((entries) => withText(entries, 'termMonths', String(termMonths))),
        }))}
      />
      <Text variant="small" color="muted">
        {t('results.otherTermsHint')}
      </Text>
    </>
  );
}
