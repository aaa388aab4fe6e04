import { buildChartData, findPeak, summarizeSeries } from './chartData';
import { buildReportChart, buildReportResult } from '../../../../dev/fakeServer/reports';
import { type Cell, createCellFormatter } from '../result/cellFormat';

const ROWS = [
  ['2027-01-07', 'Kitchen', '10.00'],
  ['2027-01-08', 'Kitchen', '30.00'],
  ['2027-01-08', '12', '45.00'],
];

function buildBranchTrend(rows: Cell[][]) {
  const result = buildReportResult({ columnTypes: ['date', 'text', 'money'], rows });
  const chart = buildReportChart({ type: 'line', seriesColumn: 1, valueColumns: [2] });
  return buildChartData({ result, chart }, createCellFormatter(result, { timeZone: 'UTC' }));
}

it('builds one series per cell of seriesColumn in row order, with 0 for a missing row', () => {
  expect(buildBranchTrend(ROWS)).toMatchObject({
    axisLabels: ['7 Jan', '8 Jan'],
    series: [
      { name: 'Kitchen', values: [10, 30] },
      { name: '12', values: [0, 45] },
    ],
  });
});

it('finds the highest value of all series', () => {
  expect(findPeak(buildBranchTrend(ROWS).series)).toMatchObject({ seriesIndex: 1, index: 1 });
});

it.each([
  [1, 'Chart. Kitchen: €10.00 (Thu 7 Jan).'],
  [2, 'Chart. Kitchen: highest €30.00 (Fri 8 Jan), lowest €10.00 (Thu 7 Jan).'],
])('summarizes a series of %i points', (pointCount, expectedSummary) => {
  expect(summarizeSeries(buildBranchTrend(ROWS.slice(0, pointCount)))).toBe(expectedSummary);
});
