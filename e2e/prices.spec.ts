import { expect } from '@playwright/test';

import { getControl, pressButton, signIn } from './support/app';
import { test } from './support/fixtures';

test('a user without price.edit has no Price update entry', async ({ page }) => {
  await signIn(page, 'supervisor');

  await pressButton(page, 'Settings');

  await expect(getControl(page, 'button', 'Sign out')).toBeVisible();
  await expect(page.getByText('Price update')).toHaveCount(0);
});

test('a scanned product with a 30% higher price is listed as applied', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Price update');
  await pressButton(page, 'Scan');
  await pressButton(page, 'Simulate a scan');

  await page.getByLabel('New price').fill('12.87');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await expect(page.getByText('€9.90 → €12.87')).toBeVisible();
  await expect(page.getByText('Applied')).toBeVisible();
});
