import range from 'lodash/range';

import { buildReportPdf } from './reportPdf';
import { buildReportResult } from '../../../../dev/fakeServer/reports';
import type { ReportResult } from '../../../api/generated';

const MANY_ROWS = range(100).map((index) => [`Item ${index}`, '1.00', '1']);

function buildPdf(overrides: Partial<ReportResult>) {
  return buildReportPdf(buildReportResult(overrides), 'Europe/Amsterdam');
}

it.each([
  '<h2>Harbour Street Group</h2>',
  '<dt>Period</dt><dd>10 December 2026 – 8 January 2027</dd>',
  '<dt>Branch</dt><dd>All branches</dd>',
  '<dt>Show</dt><dd>Top 5</dd>',
  '<dt>Generated</dt><dd>8 January 2027, 19:40 (Europe/Amsterdam)</dd>',
])('has %s in its heading', (expectedHtml) => {
  expect(buildPdf({ parameterLabels: [{ label: 'Show', value: 'Top 5' }] }).html).toContain(
    expectedHtml,
  );
});

it('escapes markup in every text of the result', () => {
  const text = '<b>Fish & chips</b>';

  const { html } = buildPdf({
    title: text,
    businessName: text,
    branchLabel: text,
    parameterLabels: [{ label: text, value: text }],
    columns: [text],
    rows: [[text]],
    notes: [text],
  });

  expect(html).toContain('<td>&lt;b&gt;Fish &amp; chips&lt;/b&gt;</td>');
  expect(html).not.toContain('<b>');
});

it('starts each numbered page with the table header', () => {
  const { html } = buildPdf({ rows: MANY_ROWS });

  expect(html.match(/<thead>|Page \d of \d/g)).toEqual([
    '<thead>',
    'Page 1 of 3',
    '<thead>',
    'Page 2 of 3',
    '<thead>',
    'Page 3 of 3',
  ]);
});

it('prints every row once and the totals once at the end', () => {
  const { html } = buildPdf({ rows: MANY_ROWS });

  expect(html.match(/Item \d+|Total/g)).toEqual([...MANY_ROWS.map(([name]) => name), 'Total']);
});

it('says that a result is cut', () => {
  expect(buildPdf({ isCut: true, rowCount: 7200 }).html).toContain(
    'Showing the first 3 of 7,200 rows.',
  );
});

it.each([
  [4, false],
  [8, true],
])('with %i columns sets isLandscape to %p', (columnCount, expected) => {
  const columns = range(columnCount).map(String);

  expect(buildPdf({ columns, columnTypes: [], rows: [columns] }).isLandscape).toBe(expected);
});
