import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { CategoryAxis } from './CategoryAxis';
import { ChartGroup } from './ChartGroup';
import { RoundedBar } from './RoundedBar';
import { VALUE_LABEL_WIDTH, ValueGrid } from './ValueGrid';
import { calculateValueAxis, getAxisFraction } from '../../domain/chartScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { playSelectionHaptic } from '../../services/feedback';
import { spacing } from '../../theme/metrics';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 44;

interface ChartBar {
  label: string;
  value: number;
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: ChartBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  formatTick: (value: number) => string;
  height?: number;
}

export function BarChart({
  bars,
  selectedIndex,
  onSelect,
  formatTick,
  height = 124,
}: BarChartProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const axis = calculateValueAxis(bars.map((bar) => bar.value));
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return (
    <View style={styles.chart}>
      <ValueGrid
        axis={axis}
        getY={(value) => height * (1 - getAxisFraction(axis, value))}
        formatTick={formatTick}
      />
      <View style={styles.plot}>
        <View style={{ height }} onLayout={onLayout}>
          {width > 0 && (
            <Svg width={width} height={height}>
              <VictoryBar
                standalone={false}
                width={width}
                height={height}
                padding={0}
                domain={{ x: [-0.5, bars.length - 0.5], y: [axis.min, axis.max] }}
                data={bars.map((bar, index) => ({ x: index, y: bar.value }))}
                groupComponent={<ChartGroup />}
                dataComponent={<RoundedBar barWidth={barWidth} selectedIndex={selectedIndex} />}
              />
            </Svg>
          )}
          <View style={[StyleSheet.absoluteFill, styles.touchTargets]}>
            {bars.map((bar, index) => (
              <Pressable
                key={index}
                role="button"
                aria-label={bar.accessibilityLabel}
                aria-selected={index === selectedIndex}
                onPress={() => {
                  playSelectionHaptic();
                  onSelect(index);
                }}
                style={styles.touchTarget}
              />
            ))}
          </View>
        </View>
        <CategoryAxis
          labels={bars.map((bar) => bar.label)}
          width={width}
          getCenter={(index) => (index + 0.5) * slotWidth}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  plot: { marginLeft: VALUE_LABEL_WIDTH },
  touchTargets: { flexDirection: 'row' },
  touchTarget: { flex: 1 },
});
