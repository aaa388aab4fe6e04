import moment, { type Moment } from 'moment-timezone';

import type { ColumnType, ReportResult } from '../../../api/generated';
import {
  formatCurrency,
  formatNumber,
  formatPercent,
  formatUnitPrice,
  MISSING_VALUE,
} from '../../../domain/numbers';
import { shiftDate } from '../../../domain/periods';
import { i18n } from '../../../i18n';

const MINUTES_PER_HOUR = 60;
const NUMERIC_TYPES: ColumnType[] = [
  'integer',
  'quantity',
  'money',
  'unit_price',
  'percent',
  'duration',
];

export type Cell = ReportResult['rows'][number][number];
export type CellFormatter = (row: Cell[], columnIndex: number) => string;

interface CellFormatOptions {
  timeZone: string;
  /** Writes the year also where the result's date range implies it. */
  alwaysShowsYear?: boolean;
}

export function isNumericColumn({ columnTypes }: ReportResult, columnIndex: number): boolean {
  return NUMERIC_TYPES.some((type) => type === columnTypes[columnIndex]);
}

export function getRowCurrency({ currency, currencyColumn }: ReportResult, row: Cell[]): string {
  return currencyColumn === null ? currency : String(row[currencyColumn] ?? currency);
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours > 0
    ? i18n.t('reports.hoursAndMinutes', { hours, minutes })
    : i18n.t('reports.minutes', { minutes });
}

/** Formats "4–10 Jan" or "28 Dec – 3 Jan". The year is that of the last day. */
function formatWeek(monday: Moment, dayFormat: string): string {
  const sunday = monday.clone().endOf('isoWeek');
  const start = monday.format(monday.isSame(sunday, 'month') ? 'D–' : 'D MMM – ');
  return start + sunday.format(dayFormat);
}

/** True when the result's range contains each day of the year at most once. */
function isYearImplied({ from, to }: ReportResult): boolean {
  return from !== null && to !== null && to < shiftDate(from, 1, 'year');
}

export function createCellFormatter(
  result: ReportResult,
  { timeZone, alwaysShowsYear }: CellFormatOptions,
): CellFormatter {
  const showsYear = alwaysShowsYear || !isYearImplied(result);
  const dayFormat = showsYear ? 'D MMM YYYY' : 'D MMM';
  return (row, columnIndex) => {
    const cell = row[columnIndex] ?? null;
    if (cell === null) {
      return MISSING_VALUE;
    }
    switch (result.columnTypes[columnIndex]) {
      case 'money':
        return formatCurrency(cell, getRowCurrency(result, row));
      case 'unit_price':
        return formatUnitPrice(cell, getRowCurrency(result, row));
      case 'integer':
      case 'quantity':
        return formatNumber(cell);
      case 'percent':
        return formatPercent(cell);
      case 'duration':
        return formatDuration(Number(cell));
      case 'date':
        return moment.utc(cell).format(showsYear ? dayFormat : `ddd ${dayFormat}`);
      case 'week':
        return formatWeek(moment.utc(cell), dayFormat);
      case 'month':
        return moment.utc(cell).format('MMM YYYY');
      case 'datetime':
        return moment(cell).tz(timeZone).format(`${dayFormat}, HH:mm`);
      default:
        return String(cell);
    }
  };
}
