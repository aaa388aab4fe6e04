import range from 'lodash/range';

import type { SalesSummary } from '../../api/generated';
import { formatDate, formatHour, formatShortWeekday } from '../../domain/dates';

const HOURS_PER_DAY = 24;
const MIN_VISIBLE_HOUR_COUNT = 8;

export interface CurveSeries {
  labels: string[];
  values: number[];
  comparisonValues: number[];
}

export function hasSales(summary: SalesSummary): boolean {
  return summary.receiptCount > 0 || Number(summary.breakdown.refunds) !== 0;
}

/** Returns the slice bounds of the hours to plot: the trading hours, widened to a minimum count. */
export function getTradingHourBounds(hasSalesByHour: boolean[]): [start: number, end: number] {
  const firstIndex = hasSalesByHour.indexOf(true);
  if (firstIndex === -1) {
    return [0, HOURS_PER_DAY];
  }
  const start = Math.min(firstIndex, HOURS_PER_DAY - MIN_VISIBLE_HOUR_COUNT);
  return [start, Math.max(hasSalesByHour.lastIndexOf(true) + 1, start + MIN_VISIBLE_HOUR_COUNT)];
}

function hasChangeAt(cumulativeValues: number[], index: number): boolean {
  return (
    index < cumulativeValues.length &&
    cumulativeValues[index] !== (cumulativeValues[index - 1] ?? 0)
  );
}

export function buildCurveSeries(
  { period, curve, days }: SalesSummary,
  dayStartHour: number,
): CurveSeries {
  const [values, comparisonValues] = [curve.current.map(Number), curve.previous.map(Number)];
  if (period !== 'day') {
    const labels = days.map(({ date }) =>
      period === 'week' ? formatShortWeekday(date) : formatDate(date, date),
    );
    return { labels, values, comparisonValues: comparisonValues.slice(0, labels.length) };
  }
  const [firstIndex, end] = getTradingHourBounds(
    range(HOURS_PER_DAY).map(
      (index) => hasChangeAt(values, index) || hasChangeAt(comparisonValues, index),
    ),
  );
  const start = Math.min(firstIndex, values.length - 1);
  // Each value is the total at the end of its hour, so the curve starts with a zero.
  return {
    labels: range(start, end + 1).map((index) =>
      formatHour((dayStartHour + index) % HOURS_PER_DAY),
    ),
    values: [0, ...values.slice(start, end)],
    comparisonValues: [0, ...comparisonValues.slice(start, end)],
  };
}
