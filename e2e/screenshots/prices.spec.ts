import { expect } from '@playwright/test';

import { getControl, pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen, simulateFailure } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await getControl(page, 'button', 'Price update')
    .or(getControl(page, 'tab', 'Price update'))
    .first()
    .click();
});

test('product lookup', async ({ page }) => {
  const lookupField = page.getByLabel('Barcode or name');
  await captureScreen(page, 'prices-empty');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'prices-scanner');
  await pressButton(page, 'Simulate a denied permission');
  await captureScreen(page, 'prices-camera-denied');
  await lookupField.fill('4000000000006');
  await expect(page.getByText('Product not found')).toBeVisible();
  await captureScreen(page, 'prices-not-found');
  await lookupField.fill('se');
  await expect(page.getByText('Sea salt flakes')).toBeVisible();
  await captureScreen(page, 'prices-search');
  await simulateFailure(page, '/products', 'server');
  await lookupField.fill('jam');
  await expect(page.getByText('Server unavailable')).toBeVisible();
  await captureScreen(page, 'prices-error');
});

test('price change', async ({ page }) => {
  // The projects share one database, so the change is answered without reaching it.
  await page.route('**/prices', (route) => route.fulfill({ json: { status: 'applied' } }));
  await page.getByLabel('Barcode or name').fill('sourdough');
  await pressButton(page, /Sourdough loaf/);
  await page.getByLabel('New price').fill('48');
  await pressButton(page, 'Save');
  await captureScreen(page, 'prices-confirmation');
  await pressButton(page, 'Cancel');
  await page.getByLabel('New price').fill('4.80');
  await pressButton(page, 'Save');
  await expect(page.getByText('Applied')).toBeVisible();
  await captureScreen(page, 'prices-saved');

  await pressButton(page, 'Scan');
  await pressButton(page, 'Simulate a scan');
  await page.getByLabel('New price').fill('10.90');
  await expect(page.getByText('is now €4.80')).not.toBeInViewport();
  await captureScreen(page, 'prices');
  await simulateFailure(page, '/', 'offline');
  await pressButton(page, 'Save');
  await expect(page.getByText('Failed')).toBeVisible();
  await captureScreen(page, 'prices-offline');
});
