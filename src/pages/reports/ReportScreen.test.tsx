import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  buildCompletedRun,
  buildReportChart,
  buildReportResult,
} from '../../../dev/fakeServer/reports';
import type { RouteHandler } from '../../../dev/fakeServer/types';
import {
  advanceTime,
  fillField,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { ReportResult } from '../../api/generated';

const CREATE_RUN = 'POST /reports/:id/runs';
const GET_RUN = 'GET /report-runs/:id';
const QUEUED_RUN = { id: 'report-run', status: 'queued', result: null };
const COMPLETED_RUN = buildCompletedRun(buildReportResult());
const TURNOVER_KPI = 'Turnover: €12,727.50';

const subscribe = jest.fn((_listener: (isConnected: boolean) => void) => () => undefined);

async function openReport({
  title = /Top products/,
  getRun,
}: { title?: RegExp; getRun?: RouteHandler } = {}) {
  const server = new FakeServer();
  server.setHandler(GET_RUN, getRun ?? (() => COMPLETED_RUN));
  const app = await renderApp({ server, services: { connectivity: { subscribe } } });
  await pressControl('tab', 'Reports');
  await pressButton(title);
  return app;
}

function openResult(overrides: Partial<ReportResult>) {
  return openReport({ getRun: () => buildCompletedRun(buildReportResult(overrides)) });
}

async function selectOption(chipName: string, optionName: string) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

async function setConnected(isConnected: boolean) {
  act(() => subscribe.mock.calls.forEach(([listener]) => listener(isConnected)));
  await flushRequests();
}

function listRowLabels() {
  return screen.getAllByRole('row').map((row) => row.props['aria-label'] as string);
}

describe('the filters', () => {
  it('run the report at once for the last 30 days', async () => {
    const { server } = await openReport();

    expect(server.listRequests(CREATE_RUN)).toMatchObject([
      { path: '/reports/top-products/runs', body: { from: '2026-12-10', to: '2027-01-08' } },
    ]);
  });

  it.each([
    ['Dates: Last 30 days', 'Last week', { from: '2026-12-28', to: '2027-01-03' }],
    ['Branch: All branches', 'Station Café', { branchId: 'branch-cafe' }],
    ['Show: Whole list', 'Top 5', { parameters: { limit: '5' } }],
  ])('run it again when "%s" changes to "%s"', async (chipName, optionName, expectedBody) => {
    const { server } = await openReport();

    await selectOption(chipName, optionName);

    expect(server.listRequests(CREATE_RUN)[1]?.body).toMatchObject(expectedBody);
  });

  it('prompt for a required product before the first run', async () => {
    const { server } = await openReport({ title: /Product trend/ });

    expect(screen.getByText('Choose a product')).toBeOnTheScreen();
    expect(server.listRequests(CREATE_RUN)).toEqual([]);
  });

  it('run the report for a product that was found by name', async () => {
    const { server } = await openReport({ title: /Product trend/ });
    await pressButton('Browse products');
    fillField('Search products', 'olive');
    await advanceTime(300);
    await flushRequests();

    await pressControl('radio', /Olive oil/);

    expect(screen.getByRole('button', { name: 'Product: Olive oil 500 ml' })).toBeOnTheScreen();
    expect(server.listRequests(CREATE_RUN)).toMatchObject([
      { body: { parameters: { productId: 'product-oil' } } },
    ]);
  });
});

describe('a run', () => {
  it('is polled until it completes', async () => {
    const getRun = jest.fn().mockReturnValueOnce(QUEUED_RUN).mockReturnValue(COMPLETED_RUN);
    await openReport({ getRun });

    await advanceTime(1000);

    expect(screen.getByLabelText(TURNOVER_KPI)).toBeOnTheScreen();
  });

  it('that failed is repeated by Try again', async () => {
    const failedRun = { ...QUEUED_RUN, status: 'failed' };
    await openReport({
      getRun: jest.fn().mockReturnValueOnce(failedRun).mockReturnValue(COMPLETED_RUN),
    });

    await pressButton('Try again');

    expect(screen.getByLabelText(TURNOVER_KPI)).toBeOnTheScreen();
  });

  it('that never starts ends in an error', async () => {
    await openReport({ getRun: () => QUEUED_RUN });

    await advanceTime(66_000);

    expect(screen.getByText('The report could not be run.')).toBeOnTheScreen();
  });

  it('that fails does not leave the figures of the previous filters on screen', async () => {
    const { server } = await openReport();
    server.setFailure(500, CREATE_RUN);

    await selectOption('Dates: Last 30 days', 'Today');

    expect(screen.getByText('Server unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TURNOVER_KPI)).toBeNull();
  });

  it('that finishes late does not replace a newer result', async () => {
    const slowRun = buildCompletedRun(buildReportResult({ totals: [null, '1.00', '1'] }));
    const getRun = jest
      .fn<unknown, []>(() => COMPLETED_RUN)
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1500, slowRun)));
    await openReport({ getRun });
    await selectOption('Dates: Last 30 days', 'Today');

    await advanceTime(2000);

    expect(screen.getByLabelText(TURNOVER_KPI)).toBeOnTheScreen();
  });

  it('is not stored in the offline cache', async () => {
    await openReport();

    const keys = await AsyncStorage.getAllKeys();

    expect(keys.filter((key) => /^cache:.*report/i.test(key))).toEqual([
      expect.stringContaining('listReports'),
    ]);
  });
});

describe('offline', () => {
  it('keeps the result under the banner', async () => {
    await openReport();

    await setConnected(false);

    expect(screen.getByText('Offline – showing data from 19:40')).toBeOnTheScreen();
    expect(screen.getByLabelText(TURNOVER_KPI)).toBeOnTheScreen();
  });

  it('starts no run', async () => {
    const { server } = await openReport();
    await setConnected(false);

    await selectOption('Dates: Last 30 days', 'Today');

    expect(screen.getByText(/^Reports need a connection/)).toBeOnTheScreen();
    expect(server.listRequests(CREATE_RUN)).toHaveLength(1);
  });

  it('runs the changed filters on reconnect', async () => {
    const { server } = await openReport();
    await setConnected(false);
    await selectOption('Dates: Last 30 days', 'Yesterday');

    await setConnected(true);

    expect(server.listRequests(CREATE_RUN).slice(1)).toMatchObject([
      { body: { from: '2027-01-07' } },
    ]);
  });
});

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
