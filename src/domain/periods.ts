import moment, { type Moment } from 'moment-timezone';

/** A calendar date in the format YYYY-MM-DD. */
export type IsoDate = string;

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface BusinessCalendar {
  timeZone: string;
  dayStartHour: number;
}

export function formatIsoDate(date: Moment): IsoDate {
  return date.format('YYYY-MM-DD');
}

/** Returns the business date of an instant. The device's time zone has no effect. */
export function getBusinessDate(instant: string | number, calendar: BusinessCalendar): IsoDate {
  const localTime = moment(instant).tz(calendar.timeZone);
  const isBeforeDayStart = localTime.hour() < calendar.dayStartHour;
  return formatIsoDate(isBeforeDayStart ? localTime.subtract(1, 'day') : localTime);
}

export function shiftDate(date: IsoDate, count: number, unit: Period | 'year'): IsoDate {
  return formatIsoDate(moment.utc(date).add(count, unit));
}

/** Returns the period that contains `date`. Weeks run Monday to Sunday. */
export function getPeriodRange(date: IsoDate, period: Period | 'year'): DateRange {
  const unit = period === 'week' ? 'isoWeek' : period;
  return {
    from: formatIsoDate(moment.utc(date).startOf(unit)),
    to: formatIsoDate(moment.utc(date).endOf(unit)),
  };
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}
