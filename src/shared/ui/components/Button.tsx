import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radius, size, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'tint', ink: 'primary' },
  danger: { fill: 'error', ink: 'onError' },
  softDanger: { fill: 'errorBackground', ink: 'error' },
  onNavy: { fill: 'onNavy', ink: 'navy' },
  plain: { fill: undefined, ink: 'primary' },
  plainDanger: { fill: undefined, ink: 'error' },
  plainOnNavy: { fill: undefined, ink: 'onNavy' },
} satisfies Record<string, { fill?: ColorName; ink: ColorName }>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={size.smallIcon} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  filled: { minHeight: size.button },
});
