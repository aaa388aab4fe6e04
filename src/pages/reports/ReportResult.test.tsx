import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import {
  buildCompletedRun,
  buildReportChart,
  buildReportResult,
} from '../../../dev/fakeServer/reports';
import { pressButton, pressControl } from '../../../dev/testing/renderApp';
import { GET_RUN, openReport } from '../../../dev/testing/reports';
import type { ReportResult } from '../../api/generated';

function openResult(overrides: Partial<ReportResult>) {
  return openReport({ getRun: () => buildCompletedRun(buildReportResult(overrides)) });
}

async function selectOption(chipName: string, optionName: string) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

function listRowLabels() {
  return screen.getAllByRole('row').map((row) => row.props['aria-label'] as string);
}

describe('the result', () => {
  it('lists the rows and then the totals', async () => {
    await openReport();

    expect(listRowLabels()).toEqual([
      'Grilled sea bass, Turnover €7,056.00, Sold 288',
      'Flat white, Turnover €4,712.00, Sold 1,240',
      'Lemon tart, Turnover €959.50, Sold 101',
      'Total, Turnover €12,727.50, Sold 1,629',
    ]);
  });

  it('sorts by a pressed column and keeps the totals last', async () => {
    await openReport();

    await pressButton('Sort by Sold');

    expect(listRowLabels().map((label) => label.split(',')[0])).toEqual([
      'Flat white',
      'Grilled sea bass',
      'Lemon tart',
      'Total',
    ]);
  });

  it('mounts only the first of 5,000 rows, starting with the totals', async () => {
    await openResult({ rows: range(5000).map((index) => [`Product ${index}`, '1.00', '1']) });

    const rowLabels = listRowLabels();

    expect(rowLabels.length).toBeLessThanOrEqual(20);
    expect(rowLabels[0]).toBe('Total, Turnover €12,727.50, Sold 1,629');
  });

  it('reveals the columns that do not fit with Next columns', async () => {
    const labels = ['Turnover', 'Tax', 'Cash', 'Card', 'Other', 'Discounts', 'Refunds'];
    await openResult({
      columns: ['Date', ...labels],
      columnTypes: ['date', ...labels.map(() => 'money' as const)],
      rows: [['2027-01-08', ...labels.map(() => '123456.78')]],
      totals: null,
    });

    await pressButton('Next columns');

    expect(
      screen
        .getAllByRole('button', { name: /^Sort by/ })
        .map((button) => button.props.accessibilityLabel as string),
    ).toEqual(['Sort by Date', 'Sort by Cash', 'Sort by Card']);
  });

  it('has a totals row for each currency', async () => {
    await openResult({
      columns: ['Supplier', 'Purchases', 'Currency'],
      columnTypes: ['text', 'money', 'text'],
      currencyColumn: 2,
      rows: [
        ['Valley Dairy', '10.00', 'EUR'],
        ['Bay Roasters', '7.00', 'USD'],
      ],
      totals: [null, '10.00', 'EUR'],
      otherCurrencyTotals: [[null, '7.00', 'USD']],
      kpiColumns: [],
      chart: null,
    });

    expect(listRowLabels().slice(2)).toEqual([
      'Total, Purchases €10.00, Currency EUR',
      'Total, Purchases $7.00, Currency USD',
    ]);
  });

  it('says that it is cut', async () => {
    await openResult({ isCut: true, rowCount: 7200 });

    expect(screen.getByText('Showing the first 3 of 7,200 rows.')).toBeOnTheScreen();
  });

  it('shows its notes also when it has no rows', async () => {
    await openResult({ rows: [], chart: null, notes: ['No recent contact with Till 2.'] });

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
    expect(screen.getByText('No recent contact with Till 2.')).toBeOnTheScreen();
  });

  it('shows the subtotals of a statement as its key figures', async () => {
    await openResult({
      rows: [
        ['Rent', '-900.00', null],
        ['Net profit', '-40.00', null],
      ],
      subtotalRows: [1],
      totals: null,
      chart: null,
    });

    expect(screen.getByLabelText('Net profit: −€40.00')).toBeOnTheScreen();
  });

  it.each([
    ['ranking', 'Chart. Grilled sea bass €7,056.00, Flat white €4,712.00, Lemon tart €959.50.'],
    ['donut', 'Chart. All others €12,727.50.'],
    ['bar', /highest €7,056.00 \(Grilled sea bass\)/],
    ['line', /lowest €959.50 \(Lemon tart\)/],
    ['heat_map', /^Chart. Turnover: highest €7,056.00/],
  ] as const)('gives a %s chart a spoken summary', async (type, expectedSummary) => {
    const slices = [{ label: 'All others', value: '12727.50', sharePercent: '100.0' }];

    await openResult({ chart: buildReportChart({ type, slices }) });

    expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it.each([
    ['Share CSV', 'shareCsv', 'csv', 'Flat white,4712.00,1240'],
    ['Share PDF', 'sharePdf', 'html', '<td>Flat white</td>'],
  ] as const)(
    '%s passes a named file to the share sheet',
    async (buttonName, method, field, expectedText) => {
      const { services } = await openReport();

      await pressButton(buttonName);

      expect(services.fileSharing[method]).toHaveBeenCalledWith(
        expect.objectContaining({
          title: 'Top products 2026-12-10 to 2027-01-08',
          [field]: expect.stringContaining(expectedText) as string,
        }),
      );
    },
  );

  it('is disabled while the figures belong to the previous filters', async () => {
    const { server } = await openReport();
    server.setFailure('hang', GET_RUN);

    await selectOption('Dates: Last 30 days', 'Today');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });
});
