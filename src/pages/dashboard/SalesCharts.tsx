import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HourlySalesCard } from './HourlySalesCard';
import { SalesBarCard } from './SalesBarCard';
import type { SalesSummary } from '../../api/generated';
import { formatDateWithWeekday, formatDayOfMonth, formatShortWeekday } from '../../domain/dates';
import { type IsoDate, isInRange } from '../../domain/periods';

interface SalesChartsProps {
  summary: SalesSummary;
  chartHeight?: number;
}

/** The hourly bars. For a week or a month, daily bars above them select the day. */
export function SalesCharts({ summary, chartHeight }: SalesChartsProps): ReactElement {
  const { t } = useTranslation();
  const { period, days, branchId } = summary;
  const [pressedDate, setPressedDate] = useState<IsoDate>();
  const latestSaleDate = days.findLast((day) => day.receiptCount > 0)?.date ?? summary.from;
  const date = pressedDate && isInRange(pressedDate, summary) ? pressedDate : latestSaleDate;
  const formatAxisLabel = period === 'week' ? formatShortWeekday : formatDayOfMonth;
  const hasDailyChart = period !== 'day';
  return (
    <>
      {hasDailyChart && (
        <SalesBarCard
          title={t('dashboard.salesByDay')}
          intervals={days.map((day) => ({
            ...day,
            name: formatDateWithWeekday(day.date, day.date),
            axisLabel: formatAxisLabel(day.date),
          }))}
          selectedIndex={days.findIndex((day) => day.date === date)}
          onSelect={(index) => setPressedDate(days[index]?.date)}
          height={chartHeight}
        />
      )}
      <HourlySalesCard
        title={
          hasDailyChart
            ? t('dashboard.salesByHourOn', { date: formatDateWithWeekday(date, date) })
            : t('dashboard.salesByHour')
        }
        date={date}
        branchId={branchId}
        height={chartHeight}
      />
    </>
  );
}
