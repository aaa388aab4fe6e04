import type { Cell, CellFormatter } from './cellFormat';
import type { ReportResult } from '../../../api/generated';
import { formatNumber } from '../../../domain/numbers';
import { i18n } from '../../../i18n';

export interface ResultRow {
  kind: 'data' | 'subtotal' | 'total';
  /** The row's index in the server's order. Totals rows are numbered separately. */
  index: number;
  cells: Cell[];
}

export function listBodyRows({ rows, subtotalRows }: ReportResult): ResultRow[] {
  return rows.map((cells, index) => ({
    kind: subtotalRows.includes(index) ? 'subtotal' : 'data',
    index,
    cells,
  }));
}

/** Returns one totals row per currency. */
export function listTotalRows({ totals, otherCurrencyTotals }: ReportResult): ResultRow[] {
  const rows = totals ? [totals, ...otherCurrencyTotals] : [];
  return rows.map((cells, index) => ({ kind: 'total', index, cells }));
}

export function listAllRows(result: ReportResult): ResultRow[] {
  return [...listBodyRows(result), ...listTotalRows(result)];
}

/** Formats each cell. A totals row starts with its label and is blank where there is no total. */
export function formatRow({ kind, cells }: ResultRow, formatCell: CellFormatter): string[] {
  return cells.map((cell, columnIndex) => {
    if (kind === 'total' && cell === null) {
      return columnIndex === 0 ? i18n.t('reports.total') : '';
    }
    return formatCell(cells, columnIndex);
  });
}

export function formatCutNotice({ rows, rowCount }: ReportResult): string {
  return i18n.t('reports.cutTitle', {
    shown: formatNumber(rows.length),
    total: formatNumber(rowCount),
  });
}
