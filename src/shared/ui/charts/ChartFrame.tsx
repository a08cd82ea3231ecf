import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { Row } from '../layout/Row';
import { type ColorName, radius, size, useTheme } from '../theme';

export interface Series {
  name: string;
  color: ColorName;
  values: number[];
}

export function Swatch({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

interface Props {
  /** What the chart shows, in words. A screen reader gets this in place of the drawing. */
  summary: string;
  legend?: Series[];
  children: (width: number) => ReactNode;
}

export function ChartFrame({ summary, legend = [], children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <>
      <View
        aria-hidden
        style={styles.drawing}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && children(width)}
      </View>
      {legend.length > 1 && (
        <Row wrap>
          {legend.map(({ name, color }) => (
            <Row key={name} gap="xs">
              <Swatch color={color} />
              <Text variant="label">{name}</Text>
            </Row>
          ))}
        </Row>
      )}
      <Text testID="chart-summary" variant="small" color="muted">
        {summary}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { minHeight: size.chart, overflow: 'hidden', pointerEvents: 'none' },
  swatch: { width: size.swatch, height: size.swatch, borderRadius: radius.small },
});
