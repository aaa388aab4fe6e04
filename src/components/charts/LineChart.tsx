import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Stop, Svg } from 'react-native-svg';
import { Area, Curve, VictoryArea, VictoryLine } from 'victory-native';

import { CategoryAxis } from './CategoryAxis';
import { ChartGroup } from './ChartGroup';
import { ChartPath } from './ChartPath';
import { TapSurface } from './TapSurface';
import { VALUE_LABEL_WIDTH, ValueGrid } from './ValueGrid';
import { calculateValueAxis, findNearestIndex, getAxisFraction } from '../../domain/chartScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { getSeriesColor } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

const MARKER_RADIUS = 5;
const PADDING = MARKER_RADIUS + 1;
const DENSE_POINT_COUNT = 100;

interface LineChartProps {
  /** One label per position. `values` can end before the last position. */
  labels: string[];
  values: number[];
  /** Further solid lines, in the next series colors. */
  otherSeries?: number[][];
  /** The position of the markers. The default is the last of `values`. */
  selectedIndex?: number;
  onSelect?: (index: number) => void;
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
  otherSeries = [],
  selectedIndex = values.length - 1,
  onSelect,
  comparisonValues = [],
  formatTick,
  height,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const { width, onLayout } = useMeasuredWidth();
  const series = [values, ...otherSeries];
  const allValues = [...series.flat(), ...comparisonValues];
  const axis = formatTick
    ? calculateValueAxis(allValues)
    : { min: Math.min(0, ...allValues), max: Math.max(1, ...allValues), ticks: [] };
  const lastPosition = Math.max(labels.length - 1, 1);
  const getX = (index: number): number => PADDING + ((width - 2 * PADDING) * index) / lastPosition;
  const getY = (value: number): number =>
    PADDING + (height - 2 * PADDING) * (1 - getAxisFraction(axis, value));
  const markerX = getX(selectedIndex);
  const hasLines = width > 0 && values.length > 1;
  const strokeWidth = series.length * values.length > DENSE_POINT_COUNT ? 1.5 : 2.5;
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
          {hasLines && otherSeries.length === 0 && (
            <VictoryArea
              {...plotProps}
              data={buildPoints(values)}
              dataComponent={<Area pathComponent={<ChartPath />} groupComponent={<ChartGroup />} />}
              style={{ data: { fill: `url(#${gradientId})`, stroke: 'none' } }}
            />
          )}
          {hasLines && onSelect && (
            <Line
              x1={markerX}
              x2={markerX}
              y1={PADDING}
              y2={height - PADDING}
              stroke={colors.outlineStrong}
            />
          )}
          {hasLines &&
            series.map((seriesValues, index) => (
              <VictoryLine
                key={index}
                {...plotProps}
                data={buildPoints(seriesValues)}
                style={{ data: { stroke: getSeriesColor(colors, index), strokeWidth } }}
              />
            ))}
          {width > 0 &&
            series.map((seriesValues, index) => (
              <Circle
                key={index}
                cx={markerX}
                cy={getY(seriesValues[selectedIndex] ?? 0)}
                r={MARKER_RADIUS}
                fill={getSeriesColor(colors, index)}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
        </Svg>
        <CategoryAxis labels={labels} width={width} getCenter={getX} />
        {onSelect && (
          <TapSurface onTap={(x) => onSelect(findNearestIndex(labels.length, getX, x))} />
        )}
      </View>
    </View>
  );
}
