import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { makeStyles, radius, size } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, large }: { icon: LucideIcon; large?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, large && styles.large]}>
      <Icon icon={icon} size={large ? size.largeIcon : size.icon} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: size.target,
    height: size.target,
    borderRadius: radius.input,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.largeTile, height: size.largeTile, borderRadius: radius.panel },
}));
