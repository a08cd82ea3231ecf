import { StyleSheet } from 'react-native';

import { TappableCard } from '@/shared/ui/components/TappableCard';
import { Text } from '@/shared/ui/components/Text';
import { Row } from '@/shared/ui/layout/Row';
import { space } from '@/shared/ui/theme';

interface Props {
  testID: string;
  title: string;
  figure?: string;
  facts: (string | false | undefined)[];
  note?: string;
  onPress: () => void;
}

/** One entry of a log: a fill-up or a trip. */
export function EntryCard({ title, figure, facts, note, ...card }: Props) {
  return (
    <TappableCard {...card} style={styles.card}>
      <Row wrap style={styles.top}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {figure && (
          <Text variant="subheading" color="primary" figures>
            {figure}
          </Text>
        )}
      </Row>
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
      {note && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs, paddingVertical: space.md },
  top: { justifyContent: 'space-between', rowGap: 0 },
});
