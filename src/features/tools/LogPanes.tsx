import type { FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '@/shared/ui/layout/List';
import { SideBySide, useTwoPanes } from '@/shared/ui/layout/Panes';
import { Column } from '@/shared/ui/layout/Row';
import { Pinned } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';
import { space } from '@/shared/ui/theme';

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
  if (!useTwoPanes()) {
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
    <SideBySide
      first={
        <>
          {pinned}
          <Scroll>{summary}</Scroll>
        </>
      }
      second={<List key={seen.additions} {...list} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
