import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { makeStyles, radius, size, space } from '../theme';
import { ListRow } from './ListRow';

interface Props {
  icon?: LucideIcon;
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: size.button,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
