import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedCells } from './PagedCells';
import type { TableLayout } from './tableLayout';
import type { ColumnPager } from './useColumnPager';
import { useTablePadding } from './useResultTable';
import { AppText } from '../../../components/AppText';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeContext';
import type { CellFormatter } from '../result/cellFormat';
import { formatRow, type ResultRow } from '../result/resultRows';

interface TableRowProps {
  row: ResultRow;
  isLast: boolean;
  layout: TableLayout;
  slideStyle: ColumnPager['slideStyle'];
  formatCell: CellFormatter;
}

/** A screen reader reads the whole row with its column labels, whichever page is visible. */
export const TableRow = memo(function TableRow({
  row,
  isLast,
  layout,
  slideStyle,
  formatCell,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useTablePadding();
  const texts = formatRow(row, formatCell);
  const labelledTexts = layout.pages
    .flat()
    .filter(({ index }) => row.cells[index] !== null)
    .map(({ label, index }) => `${label} ${texts[index]}`);
  return (
    <View
      accessible
      role="row"
      aria-label={[texts[0], ...labelledTexts].join(', ')}
      style={[styles.row, isLast && styles.lastRow, { paddingHorizontal }]}
    >
      <View style={[styles.content, row.kind !== 'data' && styles.emphasized]}>
        <PagedCells
          layout={layout}
          slideStyle={slideStyle}
          renderCell={({ index, isNumeric }) => (
            <AppText
              variant="secondary"
              weight={row.kind === 'data' ? 'medium' : 'bold'}
              align={isNumeric ? 'right' : 'left'}
              isTabular={isNumeric}
              fitsOneLine={isNumeric}
            >
              {texts[index]}
            </AppText>
          )}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.outline },
  emphasized: { borderTopColor: colors.outlineStrong },
}));
