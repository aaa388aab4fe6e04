import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { TableColumn, TableLayout } from './tableLayout';
import type { ColumnPager } from './useColumnPager';

interface PagedCellsProps {
  layout: TableLayout;
  slideStyle: ColumnPager['slideStyle'];
  /** Hides the cells of the other pages from screen readers. */
  accessiblePageIndex?: number;
  renderCell: (column: TableColumn) => ReactElement;
}

/** One line of the table: the fixed first cell, then the cells that slide. */
export function PagedCells({
  layout,
  slideStyle,
  accessiblePageIndex,
  renderCell,
}: PagedCellsProps): ReactElement {
  const { labelColumn, pages, pageWidth } = layout;
  const renderColumn = (column: TableColumn): ReactElement => (
    <View key={column.index} style={{ width: column.width, paddingLeft: column.paddingLeft }}>
      {renderCell(column)}
    </View>
  );
  return (
    <View style={styles.line}>
      {renderColumn(labelColumn)}
      <View style={styles.viewport}>
        <Animated.View style={[styles.line, { width: pages.length * pageWidth }, slideStyle]}>
          {pages.map((columns, index) => (
            <View
              key={index}
              aria-hidden={index !== (accessiblePageIndex ?? index)}
              style={styles.line}
            >
              {columns.map(renderColumn)}
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  viewport: { flex: 1, overflow: 'hidden' },
});
