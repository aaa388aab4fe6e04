import { use, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { calculateTableLayout, measureColumns, type TableLayout } from './tableLayout';
import { detectServerSort, getNextSort, sortRows, type TableSort } from './tableSort';
import type { ReportResult } from '../../../api/generated';
import { DetailPaneContext } from '../../../components/layout/TwoPane';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { playSelectionHaptic } from '../../../services/feedback';
import { spacing } from '../../../theme/metrics';
import { MAX_FONT_SCALE } from '../../../theme/typography';
import type { CellFormatter } from '../result/cellFormat';
import { listTotalRows, type ResultRow } from '../result/resultRows';
import { useCellFormatter } from '../result/useCellFormatter';

// A longer table starts with its totals, because its end is too far to scroll to.
const MAX_ROW_COUNT_BEFORE_TOTALS = 50;

export interface ResultTableModel {
  rows: ResultRow[];
  formatCell: CellFormatter;
  layout: TableLayout;
  onLayout: (event: LayoutChangeEvent) => void;
  sort: TableSort | null;
  toggleSort: (columnIndex: number) => void;
}

/** Returns the horizontal padding of the table, which matches that of a `Card`. */
export function useTablePadding(): number {
  return use(DetailPaneContext) ? 0 : spacing.lg;
}

function listTableRows(result: ReportResult, sort: TableSort | null): ResultRow[] {
  const [bodyRows, totalRows] = [sortRows(result, sort), listTotalRows(result)];
  return bodyRows.length > MAX_ROW_COUNT_BEFORE_TOTALS
    ? [...totalRows, ...bodyRows]
    : [...bodyRows, ...totalRows];
}

export function useResultTable(result: ReportResult): ResultTableModel {
  const formatCell = useCellFormatter(result);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const tableWidth = (width || windowWidth) - 2 * (spacing.screen + useTablePadding());
  const layout = useMemo(() => {
    const columns = measureColumns(result, formatCell, Math.min(fontScale, MAX_FONT_SCALE));
    return calculateTableLayout(columns, tableWidth);
  }, [fontScale, formatCell, result, tableWidth]);

  const [userSort, setUserSort] = useState<TableSort | null>(null);
  const sort = useMemo(() => userSort ?? detectServerSort(result), [result, userSort]);
  const rows = useMemo(() => listTableRows(result, userSort), [result, userSort]);

  function toggleSort(columnIndex: number): void {
    playSelectionHaptic();
    setUserSort(getNextSort(result, sort, columnIndex));
  }

  return { rows, formatCell, layout, onLayout, sort, toggleSort };
}
