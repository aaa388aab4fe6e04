import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from './support/app';
import { VIEWPORTS } from './support/environment';
import { test } from './support/fixtures';
import { openReport, selectOption } from './support/reports';

async function signInAndOpenReport(page: Page, title: string) {
  await signIn(page);
  await openTab(page, 'Reports');
  await openReport(page, title);
}

async function swipeTableLeft(page: Page) {
  const row = page.getByRole('row').first();
  await row.hover();
  const { x, y, width } = (await row.boundingBox()) ?? { x: 0, y: 0, width: 0 };
  await page.mouse.move(x + width - 20, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 10 });
  await page.mouse.up();
}

test('the total of a report equals the turnover on the Dashboard', async ({ page }) => {
  await signIn(page);
  await getControl(page, 'radio', 'Week').click();
  await pressButton(page, 'Previous week');
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  const turnoverLabel = await page.getByLabel(/^Turnover €[1-9]/).getAttribute('aria-label');
  const turnover = turnoverLabel?.match(/€[\d,]+\.\d\d/)?.[0];

  await openTab(page, 'Reports');
  await openReport(page, 'Sales by category');
  await selectOption(page, 'Dates', 'Last week');

  await expect(getControl(page, 'row', /^Total/)).toContainText(String(turnover));
});

test('a product report runs for the product that the user picks', async ({ page }) => {
  await signInAndOpenReport(page, 'Product trend');

  await pressButton(page, 'Browse products');
  await page.getByLabel('Search products').fill('lemon tart');
  await getControl(page, 'radio', /^Lemon tart/).click();

  await expect(getControl(page, 'img', /^Chart\. Turnover: highest €[1-9]/)).toBeVisible();
});

test('a tap on the heat map shows the figure of that cell', async ({ page }) => {
  await signInAndOpenReport(page, 'Busiest hours');

  await getControl(page, 'img', /^Chart/).click({ position: { x: 150, y: 40 } });

  await expect(page.getByText(/^Tuesday · \d\d:00 · €/)).toBeVisible();
});

test('the shared CSV has a line for each day and one for the totals', async ({ page }) => {
  await signInAndOpenReport(page, 'Sales by day');
  const downloadEvent = page.waitForEvent('download');

  await pressButton(page, 'Share CSV');

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toMatch(
    /^\uFEFFDate,Turnover \(EUR\),.+\r\n(\d{4}-\d\d-\d\d,.+\r\n){30}Total,.+\r\n$/,
  );
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS['tablet-portrait'] });

  test('a swipe on a wide table shows the next columns and keeps the sub-tab', async ({ page }) => {
    await signInAndOpenReport(page, 'Daily close');

    await swipeTableLeft(page);

    await expect(getControl(page, 'button', 'Previous columns')).toBeEnabled();
    await expect(getControl(page, 'tab', 'All')).toHaveAttribute('aria-selected', 'true');
  });

  test('rotation keeps the report and its filters', async ({ page }) => {
    await signInAndOpenReport(page, 'Tax summary');
    await selectOption(page, 'Dates', 'Last week');

    await page.setViewportSize(VIEWPORTS.tablet);

    await expect(page.getByText('Tillsight')).toBeVisible();
    await expect(getControl(page, 'heading', 'Tax summary')).toBeVisible();
    await expect(getControl(page, 'button', 'Dates: Last week')).toBeVisible();
  });
});
