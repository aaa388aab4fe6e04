import { type Cell, createCellFormatter } from './cellFormat';
import { buildReportResult } from '../../../../dev/fakeServer/reports';
import type { ColumnType, ReportResult } from '../../../api/generated';

function formatFirstCell(row: Cell[], overrides: Partial<ReportResult>) {
  return createCellFormatter(buildReportResult(overrides), { timeZone: 'Europe/Amsterdam' })(
    row,
    0,
  );
}

it.each<[ColumnType, Cell, string]>([
  ['text', '0042', '0042'],
  ['integer', 5886, '5,886'],
  ['quantity', '2.125', '2.125'],
  ['money', '-1234.50', '−€1,234.50'],
  ['money', null, '—'],
  ['unit_price', '0.0124', '€0.0124'],
  ['percent', '12.5', '12.5%'],
  ['duration', 45, '45 min'],
  ['duration', 67, '1 h 7 min'],
  ['date', '2026-12-10', 'Thu 10 Dec'],
  ['week', '2027-01-04', '4–10 Jan'],
  ['week', '2026-12-28', '28 Dec – 3 Jan'],
  ['month', '2026-12-01', 'Dec 2026'],
  ['datetime', '2027-01-07T23:30:00Z', '8 Jan, 00:30'],
])('formats the %s cell %p as %p', (type, cell, expected) => {
  expect(formatFirstCell([cell], { columnTypes: [type] })).toBe(expected);
});

it.each([
  { from: '2026-01-08', to: '2027-01-08' },
  { from: null, to: null },
])('writes the year when the range $from to $to does not imply it', (dateRange) => {
  expect(formatFirstCell(['2026-01-08'], { ...dateRange, columnTypes: ['date'] })).toBe(
    '8 Jan 2026',
  );
});

it("uses the row's currency when the result has a currency column", () => {
  expect(
    formatFirstCell(['1200', 'JPY'], { columnTypes: ['money', 'text'], currencyColumn: 1 }),
  ).toBe('¥1,200');
});
