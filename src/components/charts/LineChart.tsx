import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';
import { Area, Curve, VictoryArea, VictoryLine } from 'victory-native';

import { CategoryAxis } from './CategoryAxis';
import { ChartGroup } from './ChartGroup';
import { ChartPath } from './ChartPath';
import { VALUE_LABEL_WIDTH, ValueGrid } from './ValueGrid';
import { calculateValueAxis, getAxisFraction } from '../../domain/chartScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useColors } from '../../theme/ThemeContext';

const MARKER_RADIUS = 5;
const PADDING = MARKER_RADIUS + 1;

interface LineChartProps {
  /** One label per position. `values` can end before the last position. */
  labels: string[];
  values: number[];
  /** Drawn as a dashed line behind `values`. */
  comparisonValues?: number[];
  /** Adds labelled grid lines. */
  formatTick?: (value: number) => string;
  height: number;
  accessibilityLabel: string;
}

function buildPoints(values: number[]): { x: number; y: number }[] {
  return values.map((y, x) => ({ x, y }));
}

export function LineChart({
  labels,
  values,
  comparisonValues = [],
  formatTick,
  height,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const { width, onLayout } = useMeasuredWidth();
  const allValues = [...values, ...comparisonValues];
  const axis = formatTick
    ? calculateValueAxis(allValues)
    : { min: Math.min(0, ...allValues), max: Math.max(1, ...allValues), ticks: [] };
  const lastPosition = Math.max(labels.length - 1, 1);
  const getX = (index: number): number => PADDING + ((width - 2 * PADDING) * index) / lastPosition;
  const getY = (value: number): number =>
    PADDING + (height - 2 * PADDING) * (1 - getAxisFraction(axis, value));
  const plotProps = {
    standalone: false,
    width,
    height,
    padding: PADDING,
    interpolation: 'monotoneX' as const,
    minDomain: { x: 0, y: axis.min },
    maxDomain: { x: lastPosition, y: axis.max },
    groupComponent: <ChartGroup />,
    dataComponent: <Curve pathComponent={<ChartPath />} />,
  };

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {formatTick && <ValueGrid axis={axis} getY={getY} formatTick={formatTick} />}
      <View onLayout={onLayout} style={formatTick && { marginLeft: VALUE_LABEL_WIDTH }}>
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {width > 0 && comparisonValues.length > 1 && (
            <VictoryLine
              {...plotProps}
              data={buildPoints(comparisonValues)}
              style={{
                data: {
                  stroke: colors.textSecondary,
                  strokeWidth: 1.25,
                  strokeDasharray: '3 5',
                  opacity: 0.7,
                },
              }}
            />
          )}
          {width > 0 && values.length > 1 && (
            <>
              <VictoryArea
                {...plotProps}
                data={buildPoints(values)}
                dataComponent={
                  <Area pathComponent={<ChartPath />} groupComponent={<ChartGroup />} />
                }
                style={{ data: { fill: `url(#${gradientId})`, stroke: 'none' } }}
              />
              <VictoryLine
                {...plotProps}
                data={buildPoints(values)}
                style={{ data: { stroke: colors.accent, strokeWidth: 2.5 } }}
              />
            </>
          )}
          {width > 0 && (
            <Circle
              cx={getX(values.length - 1)}
              cy={getY(values.at(-1) ?? 0)}
              r={MARKER_RADIUS}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
        <CategoryAxis labels={labels} width={width} getCenter={getX} />
      </View>
    </View>
  );
}
