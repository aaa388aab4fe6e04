import { getBusinessDate, getPeriodRange } from './periods';

it.each([
  ['2026-06-01T01:30:00Z', 'America/Mexico_City', 0, '2026-05-31'],
  ['2026-06-01T06:00:00Z', 'America/Mexico_City', 0, '2026-06-01'],
  ['2026-03-29T01:59:00Z', 'Europe/Berlin', 4, '2026-03-28'],
  ['2026-03-29T02:00:00Z', 'Europe/Berlin', 4, '2026-03-29'],
])('maps %s in %s with day start %i to %s', (instant, timeZone, dayStartHour, expected) => {
  expect(getBusinessDate(instant, { timeZone, dayStartHour })).toBe(expected);
});

it('ends a week on Sunday', () => {
  expect(getPeriodRange('2027-01-03', 'week')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});
