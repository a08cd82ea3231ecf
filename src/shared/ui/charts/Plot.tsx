import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/shared/lib/format/useFormats';

import { Text, type TextProps } from '../components/Text';
import { makeStyles, size, space } from '../theme';
import { ChartFrame, type Series } from './ChartFrame';

export interface PlotProps {
  summary: string;
  /** One for each value of a series. As many as fit are shown. */
  labels: string[];
  series: Series[];
}

const SECTIONS = 4;
const CHARACTER_WIDTH = 8;
const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

export function roundStep(highest: number): number {
  const rough = (highest || 1) / SECTIONS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  return magnitude * (ROUND_STEPS.find((step) => step * magnitude >= rough) ?? 10);
}

/** The chart library draws only the marks. Its own labels neither fit their text nor follow the region. */
const MARKS_ONLY = {
  height: size.chart,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisLabelsHeight: 0,
  disableScroll: true,
  endSpacing: 0,
};

interface Props extends PlotProps {
  /** Where the axis starts. `highest` and the marks are measured from here. */
  floor?: number;
  highest: number;
  /** Each value is centred in a slot of this width. */
  children: (
    slot: number,
    chart: typeof MARKS_ONLY & { width: number; maxValue: number },
  ) => ReactNode;
}

const widthOf = (labels: string[]) =>
  Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH + space.sm;

/** The axes, rules and labels around a bar or line chart. */
export function Plot({ summary, labels, series, floor = 0, highest, children }: Props) {
  const formats = useFormats();
  const styles = useStyles();
  const step = roundStep(highest);
  const ticks = Array.from({ length: SECTIONS + 1 }, (_, index) =>
    formats.number(floor + step * (SECTIONS - index), 0, 2),
  );
  const axisWidth = widthOf(ticks);
  const labelWidth = widthOf(labels);

  return (
    <ChartFrame summary={summary} legend={series}>
      {(frameWidth) => {
        const width = frameWidth - axisWidth - space.md;
        const slot = width / labels.length;
        const every =
          [1, 2, 3, 6, 12, 24].find((count) => count * slot >= labelWidth + space.sm) ??
          labels.length;
        const leftOf = (index: number) =>
          Math.min(axisWidth + (index + 0.5) * slot - labelWidth / 2, frameWidth - labelWidth);
        return (
          <View style={styles.plot}>
            {ticks.map((tick, index) => (
              <View key={index} style={[styles.tick, { top: (index * size.chart) / SECTIONS }]}>
                <AxisLabel style={{ width: axisWidth }}>{tick}</AxisLabel>
                <View style={styles.rule} />
              </View>
            ))}
            <View style={[styles.marks, { left: axisWidth, width }]}>
              {children(slot, { ...MARKS_ONLY, width, maxValue: step * SECTIONS })}
            </View>
            {labels.map(
              (label, index) =>
                index % every === 0 && (
                  <AxisLabel
                    key={index}
                    align="center"
                    style={[styles.label, { left: leftOf(index), width: labelWidth }]}
                  >
                    {label}
                  </AxisLabel>
                ),
            )}
          </View>
        );
      }}
    </ChartFrame>
  );
}

const AxisLabel = (props: TextProps) => (
  <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1} {...props} />
);

const useStyles = makeStyles(({ colors }) => ({
  plot: { height: size.chart + space.xxl },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rule: { flex: 1, height: size.hairline, backgroundColor: colors.divider },
  marks: { position: 'absolute', top: space.md },
  label: { position: 'absolute', bottom: 0 },
}));
