import { expect } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { getControl, openTab, pressButton, signIn, submitSignIn } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureFullScreen,
  captureScreen,
  isTablet,
  simulateFailure,
} from '../support/screenshots';

test('sign-in and business picker', async ({ page }) => {
  await submitSignIn(page, { email: 'unknown@example.com', password: 'wrong-password' });
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, accounts.owner);
  await expect(getControl(page, 'heading', 'Choose a business')).toBeVisible();
  await captureScreen(page, 'business-picker');
});

test('dashboard', async ({ page }) => {
  await signIn(page);
  await captureScreen(page, 'dashboard');
  await captureFullScreen(page, 'dashboard-day');
  await getControl(page, 'radio', 'Month').click();
  await getControl(page, 'button', 'Previous month').first().click();
  await captureFullScreen(page, 'dashboard-month');
  if (!isTablet()) {
    await openTab(page, 'Branches');
    await captureScreen(page, 'dashboard-branches');
  }
});

test('dashboard sheets', async ({ page }) => {
  await signIn(page);
  const sheetButtons = {
    breakdown: /how it adds up/,
    'branch-filter': /^Branch:/,
    'top-products': 'See all',
  };
  for (const [name, button] of Object.entries(sheetButtons)) {
    await pressButton(page, button);
    await captureScreen(page, `dashboard-${name}`);
    await pressButton(page, 'Close');
  }
});

test('dashboard states', async ({ page }) => {
  await simulateFailure(page, '/summary', 'hang');
  await submitSignIn(page, accounts.manager);
  await expect(getControl(page, 'heading', 'Dashboard')).toBeVisible();
  await captureScreen(page, 'dashboard-loading', { isLoading: true });

  await simulateFailure(page, '/summary', 'server');
  await page.reload();
  await expect(page.getByText('Server unavailable')).toBeVisible();
  await captureScreen(page, 'dashboard-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Try again');
  await expect(getControl(page, 'heading', 'Payments')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'dashboard-offline');

  await page.context().setOffline(false);
  await getControl(page, 'button', /Pick a date/)
    .first()
    .click();
  await page.getByLabel('Date (YYYY-MM-DD)').fill('2020-01-06');
  await pressButton(page, 'Done');
  await captureScreen(page, 'dashboard-empty');
});
