import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions, View } from 'react-native';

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
  if (!useTwoPanes()) {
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
    <SideBySide
      first={<Scroll>{form}</Scroll>}
      second={
        <>
          {pinned}
          <Scroll>{results}</Scroll>
        </>
      }
    />
  );
}

/** A phone keeps one pane however it is held, so turning it never rebuilds an open sheet. */
export const useTwoPanes = () =>
  useWindowDimensions().width >= size.twoPanes &&
  Dimensions.get('screen').height >= size.shortestTablet;

export const SideBySide = ({ first, second }: { first: ReactNode; second: ReactNode }) => (
  <View style={styles.panes}>
    <View style={styles.pane}>{first}</View>
    <View style={[styles.pane, styles.second]}>{second}</View>
  </View>
);

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  second: { marginLeft: -space.md },
});
