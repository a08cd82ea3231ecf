import type { FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { List } from '@/shared/ui/layout/List';
import { Column } from '@/shared/ui/layout/Row';
import { Pinned } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';
import { size, space } from '@/shared/ui/theme';

interface Props<Item> extends FlashListProps<Item> {
  /** Always in view. */
  answer: ReactNode;
  summary: ReactNode;
}

/** A log and its summary: one list on a phone, side by side on a tablet. */
export function LogPanes<Item>({ answer, summary, ...list }: Props<Item>) {
  // A new entry starts the list afresh, so that it is at the top for a screen reader as well.
  const length = list.data?.length ?? 0;
  const [seen, setSeen] = useState({ length, additions: 0 });
  if (length !== seen.length)
    setSeen({ length, additions: seen.additions + Number(length > seen.length) });

  const pinned = answer && <Pinned>{answer}</Pinned>;
  if (useWindowDimensions().width < size.twoPanes) {
    return (
      <>
        {pinned}
        <List
          key={seen.additions}
          {...list}
          ListHeaderComponent={<Column style={styles.header}>{summary}</Column>}
        />
      </>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        {pinned}
        <Scroll>{summary}</Scroll>
      </View>
      <View style={[styles.pane, styles.second]}>
        <List key={seen.additions} {...list} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  second: { marginLeft: -space.md },
});
