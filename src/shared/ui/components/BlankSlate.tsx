import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} large />
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
