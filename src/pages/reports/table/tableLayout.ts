import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type { ReportResult } from '../../../api/generated';
import { estimateMaxTextWidth } from '../../../domain/textWidth';
import { spacing } from '../../../theme/metrics';
import { textVariants } from '../../../theme/typography';
import { type CellFormatter, isNumericColumn } from '../result/cellFormat';
import { formatRow, listBodyRows, listTotalRows } from '../result/resultRows';

const SAMPLE_ROW_COUNT = 31;
// Longer text wraps.
const MAX_TEXT_WIDTH = 160;
const MIN_WRAPPED_LABEL_WIDTH = 88;
const MAX_LABEL_WIDTH_RATIO = 0.38;

export interface TableColumn {
  index: number;
  label: string;
  isNumeric: boolean;
  /** Includes `paddingLeft`. */
  width: number;
  paddingLeft: number;
}

/** The first column is always visible. The others are split into pages of `pageWidth`. */
export interface TableLayout {
  labelColumn: TableColumn;
  pages: TableColumn[][];
  pageWidth: number;
}

/** Returns the columns at the width of their content, estimated from a sample of the rows. */
export function measureColumns(
  result: ReportResult,
  formatCell: CellFormatter,
  fontScale: number,
): TableColumn[] {
  const rows = listBodyRows(result);
  const longestRows = result.columns.map((_label, index) =>
    maxBy(rows, (row) => String(row.cells[index] ?? '').length),
  );
  const sampleRows = [
    ...rows.slice(0, SAMPLE_ROW_COUNT),
    ...compact(longestRows),
    ...listTotalRows(result),
  ].map((row) => formatRow(row, formatCell));

  return result.columns.map((label, index) => {
    const isNumeric = isNumericColumn(result, index);
    const texts = sampleRows.map((row) => row[index] ?? '');
    const textWidth = estimateMaxTextWidth(texts, textVariants.secondary.fontSize);
    const cellWidth = isNumeric ? textWidth : Math.min(textWidth, MAX_TEXT_WIDTH);
    // A header wraps between words, and its sort arrow stays with the last one.
    const headerWidth = estimateMaxTextWidth(
      `${label}\u00A0↓`.split(' '),
      textVariants.caption.fontSize,
    );
    const paddingLeft = isNumeric || index === 0 ? 0 : spacing.lg;
    const gap = isNumeric ? spacing.sm : paddingLeft;
    return {
      index,
      label,
      isNumeric,
      paddingLeft,
      width: Math.max(cellWidth, headerWidth) * fontScale + gap,
    };
  });
}

function splitIntoPages(columns: TableColumn[], pageWidth: number): TableColumn[][] {
  const pages: TableColumn[][] = [];
  for (const column of columns) {
    const page = pages.at(-1);
    if (page && sumBy(page, 'width') + column.width <= pageWidth) {
      page.push(column);
    } else {
      pages.push([column]);
    }
  }
  return pages;
}

function stretchColumns(columns: TableColumn[], totalWidth: number): TableColumn[] {
  const extraWidth = (totalWidth - sumBy(columns, 'width')) / columns.length;
  return columns.map((column) => ({ ...column, width: column.width + extraWidth }));
}

/** Fits `columns` into `tableWidth`. Each page holds whole columns, so no figure is clipped. */
export function calculateTableLayout(columns: TableColumn[], tableWidth: number): TableLayout {
  const [labelColumn, ...valueColumns] = columns;
  if (!labelColumn) {
    throw new Error('columns must not be empty');
  }
  const remainingWidth = tableWidth - sumBy(valueColumns, 'width');
  const fitsOnePage = remainingWidth >= Math.min(labelColumn.width, MIN_WRAPPED_LABEL_WIDTH);
  const labelWidth = fitsOnePage
    ? Math.min(
        remainingWidth,
        labelColumn.width + (remainingWidth - labelColumn.width) / columns.length,
      )
    : Math.min(labelColumn.width, tableWidth * MAX_LABEL_WIDTH_RATIO);
  const pageWidth = tableWidth - labelWidth;
  const pages = fitsOnePage ? [valueColumns] : splitIntoPages(valueColumns, pageWidth);
  return {
    labelColumn: { ...labelColumn, width: labelWidth },
    pages: pages.map((page) => stretchColumns(page, pageWidth)),
    pageWidth,
  };
}
