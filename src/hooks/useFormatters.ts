import { useMemo } from 'react';

import type { BusinessItem } from '../api/generated';
import { formatDateWithWeekday, formatTime } from '../domain/dates';
import { formatCurrency, type Numeric } from '../domain/numbers';
import { getBusinessDate, type IsoDate, shiftDate } from '../domain/periods';
import { i18n } from '../i18n';
import { useBusiness } from './useBusiness';

type Instant = string | number;

export interface Formatters {
  formatAmount: (amount: Numeric | null) => string;
  /** "19:32" */
  formatTime: (instant: Instant) => string;
  /** The calendar day of an instant: "Today", "Yesterday" or "Fri 8 Jan". */
  formatDay: (instant: Instant) => string;
  /** "Today, 19:32" */
  formatDayAndTime: (instant: Instant) => string;
  /** "19:32" for an instant of today, else "Yesterday, 19:32". */
  formatRecentTime: (instant: Instant) => string;
}

function createFormatters({ currency, timeZone }: BusinessItem): Formatters {
  const getLocalDate = (instant: Instant): IsoDate =>
    getBusinessDate(instant, { timeZone, dayStartHour: 0 });

  function formatDay(instant: Instant): string {
    const [date, today] = [getLocalDate(instant), getLocalDate(Date.now())];
    if (date === today) {
      return i18n.t('dates.today');
    }
    const isYesterday = date === shiftDate(today, -1, 'day');
    return isYesterday ? i18n.t('dates.yesterday') : formatDateWithWeekday(date, today);
  }

  function formatDayAndTime(instant: Instant): string {
    return `${formatDay(instant)}, ${formatTime(instant, timeZone)}`;
  }

  return {
    formatAmount: (amount) => formatCurrency(amount, currency),
    formatTime: (instant) => formatTime(instant, timeZone),
    formatDay,
    formatDayAndTime,
    formatRecentTime: (instant) =>
      getLocalDate(instant) === getLocalDate(Date.now())
        ? formatTime(instant, timeZone)
        : formatDayAndTime(instant),
  };
}

/** Returns formatters for the currency and time zone of the active business. */
export function useFormatters(): Formatters {
  const business = useBusiness();
  return useMemo(() => createFormatters(business), [business]);
}
