import { type ScrollViewProps, StyleSheet } from 'react-native';

import { KeyboardScrollView } from '../keyboard/keyboard';
import { space } from '../theme';

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
export function Scroll({
  children,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
