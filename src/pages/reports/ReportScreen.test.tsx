import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildCompletedRun, buildReportResult } from '../../../dev/fakeServer/reports';
import {
  advanceTime,
  fillField,
  flushRequests,
  pressButton,
  pressControl,
} from '../../../dev/testing/renderApp';
import { COMPLETED_RUN, openReport } from '../../../dev/testing/reports';

const CREATE_RUN = 'POST /reports/:id/runs';
const QUEUED_RUN = { id: 'report-run', status: 'queued', result: null };
const TURNOVER_KPI = 'Turnover: €12,727.50';

const subscribe = jest.fn((_listener: (isConnected: boolean) => void) => () => undefined);

async function selectOption(chipName: string, optionName: string) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

async function setConnected(isConnected: boolean) {
  act(() => subscribe.mock.calls.forEach(([listener]) => listener(isConnected)));
  await flushRequests();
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
    await openReport({ services: { connectivity: { subscribe } } });

    await setConnected(false);

    expect(screen.getByText('Offline – showing data from 19:40')).toBeOnTheScreen();
    expect(screen.getByLabelText(TURNOVER_KPI)).toBeOnTheScreen();
  });

  it('starts no run', async () => {
    const { server } = await openReport({ services: { connectivity: { subscribe } } });
    await setConnected(false);

    await selectOption('Dates: Last 30 days', 'Today');

    expect(screen.getByText(/^Reports need a connection/)).toBeOnTheScreen();
    expect(server.listRequests(CREATE_RUN)).toHaveLength(1);
  });

  it('runs the changed filters on reconnect', async () => {
    const { server } = await openReport({ services: { connectivity: { subscribe } } });
    await setConnected(false);
    await selectOption('Dates: Last 30 days', 'Yesterday');

    await setConnected(true);

    expect(server.listRequests(CREATE_RUN).slice(1)).toMatchObject([
      { body: { from: '2027-01-07' } },
    ]);
  });
});
