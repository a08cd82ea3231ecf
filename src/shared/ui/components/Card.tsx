import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, size, space } from '../theme';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A teal top edge, for the card that holds an answer. */
  accent?: boolean;
  /** Closer spacing, for a card of rows. */
  dense?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Card({ title, accent, dense, testID, children }: Props) {
  const styles = useCardStyles();
  return (
    <View testID={testID} style={[styles.card, accent && styles.accent, dense && styles.dense]}>
      {title && (
        <Text role="heading" aria-level={2} variant="caps" color="muted">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export const useCardStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  accent: { borderTopWidth: size.accentLine, borderTopColor: colors.teal },
  dense: { gap: space.sm },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
