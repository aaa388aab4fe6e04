import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { CategoryAxis } from './CategoryAxis';
import { TapSurface } from './TapSurface';
import { findNearestIndex } from '../../domain/chartScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';

const ROW_HEIGHT = 26;
const CELL_GAP = 2;
const CELL_RADIUS = 3;
const MIN_OPACITY = 0.12;
const LEGEND_OPACITIES = [MIN_OPACITY, 0.34, 0.56, 0.78, 1];
const LABEL_PROPS = { variant: 'micro', color: 'textSecondary', allowFontScaling: false } as const;

interface HeatMapCell {
  rowIndex: number;
  columnIndex: number;
}

interface HeatMapProps {
  rows: { label: string; values: number[] }[];
  columnLabels: string[];
  selectedCell: HeatMapCell;
  onSelect: (cell: HeatMapCell) => void;
  formatTick: (value: number) => string;
}

/** A grid whose cells are more opaque for larger values. A cell with no positive value is grey. */
export function HeatMap({
  rows,
  columnLabels,
  selectedCell,
  onSelect,
  formatTick,
}: HeatMapProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const maxValue = Math.max(0, ...rows.flatMap((row) => row.values));
  const columnWidth = width / columnLabels.length;
  const getColumnCenter = (index: number): number => (index + 0.5) * columnWidth;
  const getRowCenter = (index: number): number => (index + 0.5) * ROW_HEIGHT;
  const getCellFrame = ({ rowIndex, columnIndex }: HeatMapCell): Record<string, number> => ({
    x: columnIndex * columnWidth + CELL_GAP / 2,
    y: rowIndex * ROW_HEIGHT + CELL_GAP / 2,
    width: Math.max(columnWidth - CELL_GAP, 0),
    height: ROW_HEIGHT - CELL_GAP,
    rx: CELL_RADIUS,
  });

  function selectNearestCell(x: number, y: number): void {
    onSelect({
      rowIndex: findNearestIndex(rows.length, getRowCenter, y),
      columnIndex: findNearestIndex(columnLabels.length, getColumnCenter, x),
    });
  }

  return (
    <Column gap="sm">
      <Row style={styles.grid}>
        <View>
          {rows.map(({ label }, index) => (
            <AppText key={index} {...LABEL_PROPS} style={styles.rowLabel}>
              {label}
            </AppText>
          ))}
        </View>
        <Column isFlexible onLayout={onLayout}>
          <Svg width="100%" height={rows.length * ROW_HEIGHT}>
            {rows.flatMap(({ values }, rowIndex) =>
              values.map((value, columnIndex) => (
                <Rect
                  key={`${rowIndex}:${columnIndex}`}
                  {...getCellFrame({ rowIndex, columnIndex })}
                  fill={value > 0 ? colors.accent : colors.inputBackground}
                  opacity={value > 0 ? MIN_OPACITY + ((1 - MIN_OPACITY) * value) / maxValue : 1}
                />
              )),
            )}
            <Rect
              {...getCellFrame(selectedCell)}
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={1.5}
            />
          </Svg>
          <CategoryAxis labels={columnLabels} width={width} getCenter={getColumnCenter} />
          <TapSurface onTap={selectNearestCell} />
        </Column>
      </Row>
      <Row gap="xs" style={styles.legend}>
        <AppText {...LABEL_PROPS}>{formatTick(0)}</AppText>
        {LEGEND_OPACITIES.map((opacity) => (
          <View
            key={opacity}
            style={[styles.swatch, { opacity, backgroundColor: colors.accent }]}
          />
        ))}
        <AppText {...LABEL_PROPS}>{formatTick(maxValue)}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  rowLabel: { lineHeight: ROW_HEIGHT },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: spacing.lg, height: spacing.sm, borderRadius: CELL_RADIUS },
});
