import { router } from 'expo-router';

import { type DealEditor, useDealReading, useDraftEditor } from '@/features/deal/dealEditor';
import { useDealWords } from '@/features/deal/useDealWords';
import { otherSideOf } from '@/shared/domain/deal/otherSide';
import { isBlank, withValues } from '@/shared/domain/entry/entries';
import { useT } from '@/shared/lib/i18n/useT';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { Text } from '@/shared/ui/components/Text';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';

import { Comparison } from './Comparison';

/** Compare, on the two calculators' drafts. */
export function LeaseOrBuyScreen() {
  const t = useT();
  const loan = useDraftEditor('loan');
  const lease = useDraftEditor('lease');
  const deals = [useDealReading(loan), useDealReading(lease)].flatMap(
    ({ input: { type }, evaluation }) =>
      evaluation.status === 'ready'
        ? { ...evaluation, id: type, name: t(`compare.drafts.${type}.name`) }
        : [],
  );

  return (
    <Screen title={t('compare.leaseOrBuy')} parent="/calculate">
      <Scroll>
        {deals.length === 2 ? (
          <Comparison deals={deals} />
        ) : (
          <>
            <Text color="muted">{t('compare.needsBoth')}</Text>
            <Side editor={loan} other={lease} />
            <Side editor={lease} other={loan} />
          </>
        )}
      </Scroll>
    </Screen>
  );
}

function Side({ editor, other }: { editor: DealEditor; other: DealEditor }) {
  const t = useT();
  const words = useDealWords();
  const { type, form } = editor;
  const reading = useDealReading(editor);
  const obstacle = words.obstacle(reading);
  const { input: figures } = useDealReading(other);
  const canBorrow = isBlank(form.read()) && figures.price !== undefined;
  const open = () => router.dismissTo(`/calculate/${type}`);

  function borrowFigures() {
    form.update((entries) => withValues(entries, otherSideOf(figures), form.rules));
    open();
  }

  return (
    <Card title={t(`compare.drafts.${type}.name`)}>
      <Text>{obstacle ?? words.outline(reading.input)}</Text>
      {canBorrow && (
        <Button
          testID="action-borrowFigures"
          label={t(`compare.drafts.${type}.borrow`)}
          onPress={borrowFigures}
        />
      )}
      {obstacle && (
        <Button kind="secondary" label={t(`compare.drafts.${type}.open`)} onPress={open} />
      )}
    </Card>
  );
}
