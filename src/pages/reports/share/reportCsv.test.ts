import { buildReportCsv } from './reportCsv';
import { buildReportResult } from '../../../../dev/fakeServer/reports';
import type { ReportResult } from '../../../api/generated';

function buildLines(overrides: Partial<ReportResult>) {
  return buildReportCsv(buildReportResult(overrides), 'Europe/Amsterdam').split('\r\n');
}

it('writes a byte order mark, the header, plain numbers and the totals', () => {
  expect(buildLines({ rows: [['Café', '-1234.50', null]] })).toEqual([
    '\uFEFFProduct,Turnover (EUR),Sold',
    'Café,-1234.50,',
    'Total,12727.50,1629',
    '',
  ]);
});

it.each([
  ['Pizza 12", large', '"Pizza 12"", large"'],
  ['Two\nlines', '"Two\nlines"'],
  ['=1+1', "'=1+1"],
  ['+31 20 555', "'+31 20 555"],
  ['-10% offer', "'-10% offer"],
  ['@home', "'@home"],
  [' =1+1', "' =1+1"],
  ['Tea;=1+1', `"Tea;'=1+1"`],
])('writes the text %p as %p', (text, expectedField) => {
  expect(buildLines({ rows: [[text]] })[1]).toBe(expectedField);
});

it("writes a timestamp in the business's time zone", () => {
  expect(buildLines({ columnTypes: ['datetime'], rows: [['2027-01-07T23:30:00Z']] })[1]).toBe(
    '2027-01-08 00:30:00',
  );
});

it('writes a totals row per currency and no currency in the header', () => {
  const lines = buildLines({
    columns: ['Supplier', 'Purchases', 'Currency'],
    columnTypes: ['text', 'money', 'text'],
    currencyColumn: 2,
    rows: [],
    totals: [null, '10.00', 'EUR'],
    otherCurrencyTotals: [[null, '7.00', 'USD']],
  });

  expect(lines).toEqual([
    '\uFEFFSupplier,Purchases,Currency',
    'Total,10.00,EUR',
    'Total,7.00,USD',
    '',
  ]);
});

it('ends with a notice when the totals cover more rows than the file has', () => {
  expect(buildLines({ rowCount: 36 }).at(-2)).toBe('Showing the first 3 of 36 rows.,,');
});
