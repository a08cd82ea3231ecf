import { View } from 'react-native';

import { makeStyles, radius, space } from '../theme';
import { Text } from './Text';

/** A labelled figure on a tint. In a wrapping row, two share the width until one needs more. */
export function FigureTile({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="caps" color="muted">
        {label}
      </Text>
      <Text testID={testID} variant="subheading" figures>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.tint,
  },
}));
