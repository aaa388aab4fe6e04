import moment from 'moment-timezone';

import type { DateRange, IsoDate } from './periods';

/** Formats "8 Jan", with the year when it differs from that of `today`. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  const isCurrentYear = moment.utc(date).isSame(moment.utc(today), 'year');
  return moment.utc(date).format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** Formats "Fri 8 Jan". */
export function formatDateWithWeekday(date: IsoDate, today: IsoDate): string {
  return `${formatShortWeekday(date)} ${formatDate(date, today)}`;
}

/** Formats "1–7 Jan" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ from, to }: DateRange, today: IsoDate): string {
  const [start, end] = [moment.utc(from), moment.utc(to)];
  if (from === to) {
    return formatDate(to, today);
  }
  if (start.isSame(end, 'month')) {
    return `${start.format('D')}–${formatDate(to, today)}`;
  }
  if (start.isSame(end, 'year')) {
    return `${start.format('D MMM')} – ${formatDate(to, today)}`;
  }
  return `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
}

/** Like `formatDateRange`, but a range under a year that ends this year is "28 Dec – 3 Jan". */
export function formatShortDateRange(range: DateRange, today: IsoDate): string {
  const [start, end] = [moment.utc(range.from), moment.utc(range.to)];
  const crossesNewYear = !start.isSame(end, 'year') && end.isSame(moment.utc(today), 'year');
  return crossesNewYear && end.diff(start, 'year') === 0
    ? `${start.format('D MMM')} – ${end.format('D MMM')}`
    : formatDateRange(range, today);
}

export function formatMonth(date: IsoDate): string {
  return moment.utc(date).format('MMMM YYYY');
}

export function formatWeekday(date: IsoDate): string {
  return moment.utc(date).format('dddd');
}

export function formatShortWeekday(date: IsoDate): string {
  return moment.utc(date).format('ddd');
}

export function formatDayOfMonth(date: IsoDate): string {
  return moment.utc(date).format('D');
}

export function formatTime(instant: string | number, timeZone: string): string {
  return moment(instant).tz(timeZone).format('HH:mm');
}

export function formatHour(hour: number): string {
  return moment.utc({ hour }).format('HH:mm');
}
