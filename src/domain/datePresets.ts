import { type DateRange, getPeriodRange, type IsoDate, shiftDate } from './periods';

const RANGE_BUILDERS = {
  today: (today) => getPeriodRange(today, 'day'),
  yesterday: (today) => getPeriodRange(shiftDate(today, -1, 'day'), 'day'),
  next7Days: (today) => ({ from: today, to: shiftDate(today, 6, 'day') }),
  last7Days: (today) => ({ from: shiftDate(today, -6, 'day'), to: today }),
  last30Days: (today) => ({ from: shiftDate(today, -29, 'day'), to: today }),
  thisWeek: (today) => ({ ...getPeriodRange(today, 'week'), to: today }),
  lastWeek: (today) => getPeriodRange(shiftDate(today, -1, 'week'), 'week'),
  thisMonth: (today) => ({ ...getPeriodRange(today, 'month'), to: today }),
  lastMonth: (today) => getPeriodRange(shiftDate(today, -1, 'month'), 'month'),
  thisYear: (today) => ({ ...getPeriodRange(today, 'year'), to: today }),
  lastYear: (today) => getPeriodRange(shiftDate(today, -1, 'year'), 'year'),
} satisfies Record<string, (today: IsoDate) => DateRange>;

export type DatePreset = keyof typeof RANGE_BUILDERS;

/** A preset, which follows the current date, or a fixed range. */
export type DateSelection = DatePreset | DateRange;

export function resolveDateRange(selection: DateSelection, today: IsoDate): DateRange {
  return typeof selection === 'string' ? RANGE_BUILDERS[selection](today) : selection;
}
