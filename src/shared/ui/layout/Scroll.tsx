import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeyboardScrollView } from '../keyboard/keyboard';
import { space } from '../theme';

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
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
