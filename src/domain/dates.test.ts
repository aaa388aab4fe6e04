import { formatDateRange, formatShortDateRange } from './dates';

it.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-01', '2027-01-07', '1–7 Jan'],
  ['2010-11-29', '2010-12-05', '29 Nov – 5 Dec 2010'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats %s to %s as %s', (from, to, expected) => {
  expect(formatDateRange({ from, to }, '2027-01-08')).toBe(expected);
});

it.each([
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-01-03', '2027-01-03', '3 Jan 2026 – 3 Jan 2027'],
  ['2025-12-28', '2026-01-03', '28 Dec 2025 – 3 Jan 2026'],
])('formats %s to %s in short as %p', (from, to, expected) => {
  expect(formatShortDateRange({ from, to }, '2027-01-08')).toBe(expected);
});
