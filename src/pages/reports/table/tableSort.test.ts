import { detectServerSort, getNextSort, sortRows } from './tableSort';
import { buildReportResult } from '../../../../dev/fakeServer/reports';
import type { ColumnType } from '../../../api/generated';
import type { SortDirection } from '../../../components/SortHeader';
import type { Cell } from '../result/cellFormat';

it.each<[ColumnType, SortDirection, Cell[], Cell[]]>([
  ['money', 'desc', ['9.00', null, '100.00', '-5.00'], ['100.00', '9.00', '-5.00', null]],
  ['money', 'asc', ['9.00', null, '100.00', '-5.00'], ['-5.00', '9.00', '100.00', null]],
  ['text', 'asc', ['Till 10', 'till 2', 'Éclair'], ['Éclair', 'till 2', 'Till 10']],
  ['date', 'desc', ['2026-12-31', '2027-01-01'], ['2027-01-01', '2026-12-31']],
  ['ordered_text', 'desc', ['Monday', 'Tuesday', 'Friday'], ['Friday', 'Tuesday', 'Monday']],
])('sorts a %s column %s', (type, direction, cells, expectedCells) => {
  const result = buildReportResult({ columnTypes: [type], rows: cells.map((cell) => [cell]) });

  const rows = sortRows(result, { columnIndex: 0, direction });

  expect(rows.flatMap((row) => row.cells)).toEqual(expectedCells);
});

it('keeps the emphasis on a subtotal row that sorting moves', () => {
  const rows = sortRows(buildReportResult({ subtotalRows: [0] }), {
    columnIndex: 1,
    direction: 'asc',
  });

  expect(rows.map((row) => row.kind)).toEqual(['data', 'data', 'subtotal']);
});

it.each([
  [null, { columnIndex: 1, direction: 'desc' }],
  [
    { columnIndex: 1, direction: 'desc' },
    { columnIndex: 1, direction: 'asc' },
  ],
  [{ columnIndex: 1, direction: 'asc' }, null],
] as const)('cycles a numeric column from %j to %j', (sort, expectedSort) => {
  expect(getNextSort(buildReportResult(), sort, 1)).toEqual(expectedSort);
});

it("detects that the server's rows descend by the chart's value", () => {
  expect(detectServerSort(buildReportResult())).toEqual({ columnIndex: 1, direction: 'desc' });
});

it('detects no sort in rows of another order', () => {
  const result = buildReportResult({
    rows: [
      ['Cash', '1.00'],
      ['Card', '2.00'],
    ],
  });

  expect(detectServerSort(result)).toBeNull();
});
