import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '../theme';
import { Pinned } from './Screen';
import { Scroll } from './Scroll';

interface Props {
  /** The main answer, always in view. */
  answer: ReactNode;
  form: ReactNode;
  results: ReactNode;
}

/** A form and its results: one column on a phone, side by side on a tablet. */
export function Panes({ answer, form, results }: Props) {
  const pinned = <Pinned>{answer}</Pinned>;
  if (useWindowDimensions().width < size.twoPanes) {
    return (
      <>
        {pinned}
        <Scroll>
          {form}
          {results}
        </Scroll>
      </>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <Scroll>{form}</Scroll>
      </View>
      <View style={[styles.pane, styles.second]}>
        {pinned}
        <Scroll>{results}</Scroll>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  second: { marginLeft: -space.md, paddingTop: space.xs },
});
