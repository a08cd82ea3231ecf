import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useIsHiddenPage } from './Screen';
import { space } from '../theme';

// Left on, it would keep a new first item hidden above the top.
const KEEP_NO_POSITION = { disabled: true };

const Gap = () => <View style={styles.gap} />;

/** A screen's scrolling body, for any number of items. */
export function List<Item>(props: FlashListProps<Item>) {
  // On a hidden page every row measures 0, and the list would render them all to fill the screen.
  const hidden = useIsHiddenPage();
  return (
    <Activity mode={hidden ? 'hidden' : 'visible'}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={KEEP_NO_POSITION}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.content}
        {...props}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  gap: { height: space.md },
});
