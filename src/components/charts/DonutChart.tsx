import maxBy from 'lodash/maxBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Slice, VictoryPie } from 'victory-native';

import { ChartGroup } from './ChartGroup';
import { ChartPath } from './ChartPath';
import { LegendRow } from './LegendRow';
import { calculateSharePercents } from '../../domain/chartScale';
import { formatPercent } from '../../domain/numbers';
import { getSeriesColor } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';

export const DONUT_SIZE = 120;
const RING_WIDTH = 19;
const MIN_LEGEND_WIDTH = 176;

export interface DonutShare {
  label: string;
  value: number;
  formattedValue: string;
  /** Shown in the center when this is the largest share. */
  caption: string;
}

/** A donut with its legend. A negative share is listed with its sign and gets no slice. */
export function DonutChart({ shares }: { shares: DonutShare[] }): ReactElement {
  const colors = useColors();
  const percents = calculateSharePercents(shares.map((share) => share.value));
  const entries = shares.map((share, index) => ({
    ...share,
    percent: percents[index] ?? 0,
    color: getSeriesColor(colors, index),
  }));
  const slices = entries.filter((entry) => entry.value > 0);
  const largestSlice = maxBy(slices, (slice) => slice.value);
  const radius = DONUT_SIZE / 2;

  return (
    <Row gap="lg" wraps style={styles.centered}>
      <View aria-hidden>
        <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
          {largestSlice ? (
            <VictoryPie
              standalone={false}
              width={DONUT_SIZE}
              height={DONUT_SIZE}
              padding={0}
              innerRadius={radius - RING_WIDTH}
              padAngle={slices.length > 1 ? 2.5 : 0}
              data={slices.map((slice) => ({ y: slice.value }))}
              colorScale={slices.map((slice) => slice.color)}
              labels={() => null}
              groupComponent={<ChartGroup />}
              dataComponent={<Slice pathComponent={<ChartPath />} />}
            />
          ) : (
            <Circle
              cx={radius}
              cy={radius}
              r={radius - RING_WIDTH / 2}
              fill="none"
              stroke={colors.surfaceVariant}
              strokeWidth={RING_WIDTH}
            />
          )}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.centered, styles.hole]}>
          <AppText variant="subtitle" allowFontScaling={false}>
            {formatPercent(largestSlice?.percent ?? null, 0)}
          </AppText>
          <AppText variant="micro" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
            {largestSlice?.caption}
          </AppText>
        </View>
      </View>
      <Column gap="md" style={styles.legend}>
        {entries.map(({ label, value, formattedValue, percent, color }) => (
          <LegendRow
            key={label}
            color={color}
            label={label}
            caption={value >= 0 ? formatPercent(percent, 0) : undefined}
            formattedValue={formattedValue}
          />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  hole: { padding: RING_WIDTH + spacing.xs },
  legend: { flexGrow: 1, minWidth: MIN_LEGEND_WIDTH, maxWidth: '100%' },
});
