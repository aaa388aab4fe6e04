import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment-timezone';

import type { ColumnType, ReportChart, ReportResult } from '../../../api/generated';
import { formatCompact, formatPercent } from '../../../domain/numbers';
import { i18n } from '../../../i18n';
import { type Cell, type CellFormatter, getRowCurrency } from '../result/cellFormat';

const AXIS_DATE_FORMATS: Partial<Record<ColumnType, string>> = {
  date: 'D MMM',
  week: 'D MMM',
  month: 'MMM',
};

export interface ChartSeries {
  name: string;
  /** One value per position. A missing or null cell is 0. */
  values: number[];
  formatValue: (index: number) => string;
}

export interface ChartData {
  /** One short label per position. */
  axisLabels: string[];
  series: ChartSeries[];
  formatLabel: (index: number) => string;
  formatTick: (value: number) => string;
}

export interface ChartProps {
  result: ReportResult;
  chart: ReportChart;
}

function createTickFormatter({ result, chart }: ChartProps): ChartData['formatTick'] {
  const valueType = result.columnTypes[chart.valueColumns[0] ?? 0];
  const currency = valueType === 'money' ? getRowCurrency(result, result.rows[0] ?? []) : undefined;
  return (value) =>
    valueType === 'percent' ? formatPercent(value, 0) : formatCompact(value, currency);
}

/** Arranges the rows as series: one per value column, or one per distinct cell of `seriesColumn`. */
export function buildChartData(
  { result, chart }: ChartProps,
  formatCell: CellFormatter,
): ChartData {
  const { rows, columns, columnTypes } = result;
  const { labelColumn, seriesColumn, valueColumns } = chart;
  const labelRows = seriesColumn === null ? rows : uniqBy(rows, labelColumn);

  function buildSeries(name: string, seriesRows: Cell[][], valueColumn: number): ChartSeries {
    return {
      name,
      values: seriesRows.map((row) => Number(row[valueColumn] ?? 0)),
      formatValue: (index) => formatCell(seriesRows[index] ?? [], valueColumn),
    };
  }

  function pivotRows(nameColumn: number, valueColumn: number): ChartSeries[] {
    const rowsByName = groupBy(rows, nameColumn);
    return uniqBy(rows, nameColumn).map((firstRow) => {
      const rowsByLabel = keyBy(rowsByName[String(firstRow[nameColumn])], labelColumn);
      const seriesRows = labelRows.map((row) => rowsByLabel[String(row[labelColumn])] ?? []);
      return buildSeries(formatCell(firstRow, nameColumn), seriesRows, valueColumn);
    });
  }

  const axisDateFormat = AXIS_DATE_FORMATS[columnTypes[labelColumn] ?? 'text'];
  return {
    axisLabels: labelRows.map((row) =>
      axisDateFormat
        ? moment.utc(row[labelColumn]).format(axisDateFormat)
        : abbreviateWeekday(formatCell(row, labelColumn)),
    ),
    series: valueColumns.flatMap((valueColumn) =>
      seriesColumn === null
        ? buildSeries(columns[valueColumn] ?? '', rows, valueColumn)
        : pivotRows(seriesColumn, valueColumn),
    ),
    formatLabel: (index) => formatCell(labelRows[index] ?? [], labelColumn),
    formatTick: createTickFormatter({ result, chart }),
  };
}

/** Shortens "Monday" to "Mon" and leaves any other label unchanged. */
export function abbreviateWeekday(label: string): string {
  return moment.weekdaysShort()[moment.weekdays().indexOf(label)] ?? label;
}

/** Returns the position of the highest value of all `series`. */
export function findPeak(series: ChartSeries[]): { seriesIndex: number; index: number } {
  const points = series.flatMap(({ values }, seriesIndex) =>
    values.map((value, index) => ({ seriesIndex, index, value })),
  );
  return maxBy(points, 'value') ?? { seriesIndex: 0, index: 0 };
}

/** Returns the spoken summary of a chart with an axis: the extremes of each series. */
export function summarizeSeries({ series, formatLabel }: ChartData): string {
  const sentences = series.map(({ name, values, formatValue }) => {
    const describePoint = (value: number): string => {
      const index = values.indexOf(value);
      return `${formatValue(index)} (${formatLabel(index)})`;
    };
    const highest = describePoint(Math.max(...values));
    const lowest = describePoint(Math.min(...values));
    return values.length === 1
      ? `${name}: ${highest}`
      : i18n.t('reports.chart.range', { name, highest, lowest });
  });
  return i18n.t('reports.chart.summary', { details: sentences.join('. ') });
}

/** Returns the spoken summary of a ranking or a donut: every item with its value. */
export function summarizeItems(items: { label: string; formattedValue: string }[]): string {
  const details = items.map(({ label, formattedValue }) => `${label} ${formattedValue}`).join(', ');
  return i18n.t('reports.chart.summary', { details });
}
