import deburr from 'lodash/deburr';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { ReportResult } from '../../../api/generated';
import type { SortDirection } from '../../../components/SortHeader';
import { isNumericColumn } from '../result/cellFormat';
import { listBodyRows, type ResultRow } from '../result/resultRows';

const PADDED_DIGIT_COUNT = 20;

export interface TableSort {
  columnIndex: number;
  direction: SortDirection;
}

/** Ignores case and accents, and orders "Till 2" before "Till 10". Hermes collates slowly. */
function buildTextSortKey(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

function getSortKey(result: ReportResult, row: ResultRow, columnIndex: number): string | number {
  if (result.columnTypes[columnIndex] === 'ordered_text') {
    return row.index;
  }
  const cell = row.cells[columnIndex];
  return isNumericColumn(result, columnIndex) ? Number(cell) : buildTextSortKey(String(cell));
}

/** Sorts stably, with null cells last. Without `sort` the rows keep the server's order. */
export function sortRows(result: ReportResult, sort: TableSort | null): ResultRow[] {
  const rows = listBodyRows(result);
  if (!sort) {
    return rows;
  }
  const { columnIndex, direction } = sort;
  const [nullRows, valueRows] = partition(rows, (row) => row.cells[columnIndex] === null);
  return [
    ...orderBy(valueRows, (row) => getSortKey(result, row, columnIndex), direction),
    ...nullRows,
  ];
}

/** Returns the sort that describes the server's order, if the rows descend by the chart's value. */
export function detectServerSort(result: ReportResult): TableSort | null {
  const columnIndex = result.chart?.valueColumns[0];
  if (columnIndex === undefined || result.columnTypes[0] !== 'text') {
    return null;
  }
  const sort: TableSort = { columnIndex, direction: 'desc' };
  return sortRows(result, sort).every((row, index) => row.index === index) ? sort : null;
}

/** Cycles a column through its natural direction, the reverse, and the server's order. */
export function getNextSort(
  result: ReportResult,
  sort: TableSort | null,
  columnIndex: number,
): TableSort | null {
  const directions: SortDirection[] = isNumericColumn(result, columnIndex)
    ? ['desc', 'asc']
    : ['asc', 'desc'];
  const nextIndex = sort?.columnIndex === columnIndex ? directions.indexOf(sort.direction) + 1 : 0;
  const direction = directions[nextIndex];
  return direction ? { columnIndex, direction } : null;
}
