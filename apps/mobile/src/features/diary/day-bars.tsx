import type { Day } from '@carb-diary/core/records/days';
import { useQuery } from '@tanstack/react-query';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inert } from '@/platform/inert';
import { useTheme } from '@/ui/use-theme';

export interface DayBar {
  day: Day;
  /** Null is a gap: nothing was logged. */
  carbs: number | null;
}

/** gifted-charts keeps this much room above the tallest bar. */
const HEADROOM = 10;
const WIDEST_BAR = 26;

const styles = StyleSheet.create({
  plot: { borderBottomWidth: 1, overflow: 'hidden', pointerEvents: 'none' },
});

interface Props {
  days: readonly DayBar[];
  selected?: Day;
  height: number;
}

const Bars = memo(function Bars({ days, selected, height, width }: Props & { width: number }): ReactNode {
  const { accent } = useTheme();
  // The library is a sixth of the app's code, and the first screen has no chart.
  const { data: BarChart } = useQuery({
    queryKey: ['bar-chart'],
    queryFn: async () => (await import('react-native-gifted-charts')).BarChart,
    retry: true,
    gcTime: Infinity,
  });
  if (!BarChart || width === 0) return null;
  const column = width / days.length;
  const barWidth = Math.min(WIDEST_BAR, column * 0.7);
  const spacing = column - barWidth;
  const data = days.map(({ day, carbs }) => ({
    value: carbs ?? 0,
    frontColor: !selected || day === selected ? accent : `${accent}66`,
  }));
  return (
    <View style={{ paddingLeft: spacing / 2 }}>
      <BarChart
        data={data}
        maxValue={Math.max(1, ...data.map(({ value }) => value))}
        {...{ width: width - spacing / 2, height, barWidth, spacing }}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={barWidth / 4}
        barBorderTopRightRadius={barWidth / 4}
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={HEADROOM}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </View>
  );
});

/** One bar a day, in equal columns across the width. It is a picture: the caller gives its figures as text. */
export function DayBars({ days, selected, height }: Props): ReactNode {
  const { accent } = useTheme();
  const [width, setWidth] = useState(0);
  // It is slow to draw, so the figures go first.
  const drawn = useDeferredValue(useMemo(() => ({ days, selected, width }), [days, selected, width]));
  return (
    <View
      aria-hidden
      {...inert()}
      style={[styles.plot, { height: height + HEADROOM + 1, borderColor: `${accent}44` }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Bars {...drawn} height={height} />
    </View>
  );
}
