import { View } from 'react-native';

import { Text } from '@/shared/ui/components/Text';
import { makeStyles, radius, size } from '@/shared/ui/theme';

export function PlaceholderAd() {
  return (
    <View testID="ad-banner" style={useStyles().banner}>
      <Text variant="caps" color="muted">
        Advertisement
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.button,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
}));
