import { expect } from '@playwright/test';
import range from 'lodash/range';

import {
  buildCompletedRun,
  buildReportChart,
  buildReportResult,
} from '../../dev/fakeServer/reports';
import { shiftDate } from '../../src/domain/periods';
import { getControl, openTab, pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { openReport, selectOption } from '../support/reports';
import { captureFullScreen, captureScreen, simulateFailure } from '../support/screenshots';

const FULL_HEIGHT = 1250;
const TITLES_BY_GROUP = {
  bars: ['Sales by day', 'Sales by week', 'Sales by weekday', 'Busiest hours'],
  rankings: ['Top products', 'Profit by branch', 'Purchases by supplier'],
  'lines and donuts': [
    'Branch trend',
    'New and returning',
    'Sales by payment type',
    'Expenses by category',
  ],
  tables: ['Profit and loss', 'Stock movements', 'Events by staff'],
};

test.beforeEach(({ page }) => signIn(page));

test('report catalog', async ({ page }) => {
  await openTab(page, 'Reports');
  await openReport(page, 'Tax summary');
  await captureScreen(page, 'report');
  await page.reload();
  await openTab(page, 'Reports');
  await expect(getControl(page, 'heading', 'Recently used')).toBeVisible();
  await captureScreen(page, 'reports');
  await page.getByLabel('Search reports').fill('weather');
  await captureScreen(page, 'reports-no-match');
  await openTab(page, 'Inventory');
  await page.context().setOffline(true);
  await captureScreen(page, 'reports-offline');
});

test('report catalog states', async ({ page }) => {
  await simulateFailure(page, '/reports', 'hang');
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-loading', { isLoading: true });
  await simulateFailure(page, '/reports', 'server');
  await page.reload();
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-error');
});

for (const [group, titles] of Object.entries(TITLES_BY_GROUP)) {
  test(`report ${group}`, async ({ page }) => {
    await openTab(page, 'Reports');
    for (const title of titles) {
      await openReport(page, title);
      await captureFullScreen(
        page,
        `report-${title.toLowerCase().replaceAll(' ', '-')}`,
        FULL_HEIGHT,
      );
    }
  });
}

test('report with eight columns', async ({ page }) => {
  await openTab(page, 'Reports');
  await openReport(page, 'Daily close');
  await selectOption(page, 'Dates', 'Yesterday');
  await captureFullScreen(page, 'report-one-day', FULL_HEIGHT);
  await selectOption(page, 'Dates', 'Last 30 days');
  await page.getByRole('row').nth(15).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-columns-first');
  await pressButton(page, 'Next columns');
  await captureScreen(page, 'report-columns-next');
});

test('report that is cut, with a year of large amounts', async ({ page }) => {
  const result = buildReportResult({
    columns: ['Date', 'Turnover', 'Receipts'],
    columnTypes: ['date', 'money', 'integer'],
    rows: range(365).map((day) => [
      shiftDate('2026-01-01', day, 'day'),
      `${24_000 + day * 30 + (day % 7) * 1500}.90`,
      800,
    ]),
    totals: [null, '12345678.90', 292_000],
    chart: buildReportChart({ type: 'bar' }),
    rowCount: 7200,
    isCut: true,
  });
  await page.route('**/report-runs/*', (route) =>
    route.fulfill({ json: buildCompletedRun(result) }),
  );
  await openTab(page, 'Reports');
  await openReport(page, 'Sales by day');
  await captureFullScreen(page, 'report-cut', FULL_HEIGHT);
});

test('report sheets', async ({ page }) => {
  await openTab(page, 'Reports');
  await openReport(page, 'Product trend');
  await captureScreen(page, 'report-prompt');
  await pressButton(page, 'Browse products');
  await captureScreen(page, 'report-picker');
  await getControl(page, 'radio', /^Flat white/).click();
  await captureScreen(page, 'report-product-trend');
  await pressButton(page, /^Dates:/);
  await captureScreen(page, 'report-dates');
  await getControl(page, 'radio', 'Custom range').click();
  await captureScreen(page, 'report-custom-range');
});

test('report states', async ({ page }) => {
  await openTab(page, 'Reports');
  await simulateFailure(page, '/report-runs', 'hang');
  await openReport(page, 'Top customers');
  await captureScreen(page, 'report-loading', { isLoading: true });

  await simulateFailure(page, '/report-runs', 'server');
  await selectOption(page, 'Dates', 'Custom range');
  await pressButton(page, /^To:/);
  await page.getByLabel('Date (YYYY-MM-DD)').fill('2020-01-06');
  await pressButton(page, 'Done');
  await pressButton(page, 'Apply');
  await captureScreen(page, 'report-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Try again');
  await expect(getControl(page, 'heading', 'Nothing to report')).toBeVisible();
  await captureScreen(page, 'report-empty');

  await page.context().setOffline(true);
  await selectOption(page, 'Dates', 'Last week');
  await captureScreen(page, 'report-offline');
});
