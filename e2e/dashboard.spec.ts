import { expect, type Page } from '@playwright/test';

import accounts from '../dev/accounts.json';
import { getControl, openTab, pressButton, signIn, submitSignIn } from './support/app';
import { test } from './support/fixtures';
import { simulateFailure } from './support/screenshots';

async function readCents(page: Page, labelPattern: RegExp) {
  const label = await page.getByLabel(labelPattern).getAttribute('aria-label');
  return Number(label?.replace(/\D/g, ''));
}

test('a user with two businesses picks one and sees its Dashboard', async ({ page }) => {
  await submitSignIn(page, accounts.owner);
  await expect(getControl(page, 'button', /Owner/)).toHaveText([
    /Aoi Coffee House/,
    /Harbour Street Group/,
  ]);

  await pressButton(page, /Aoi Coffee House/);

  await expect(getControl(page, 'button', /^Turnover ¥[1-9]/)).toBeVisible();
});

test('a wrong password shows an error and stays on Sign-in', async ({ page }) => {
  await submitSignIn(page, { ...accounts.owner, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await expect(getControl(page, 'button', 'Sign in')).toBeVisible();
});

test('switching to Week shows a payment split that sums to the turnover', async ({ page }) => {
  await signIn(page);

  await getControl(page, 'radio', 'Week').click();

  await expect(getControl(page, 'heading', 'Sales by day')).toBeVisible();
  const shareSum =
    (await readCents(page, /^Cash:/)) +
    (await readCents(page, /^Card:/)) +
    (await readCents(page, /^Other:/));
  expect(shareSum).toBe(await readCents(page, /^Turnover €/));
});

test('a restart without a connection shows the cached figures under the offline banner', async ({
  page,
}) => {
  await signIn(page);
  await simulateFailure(page, '/', 'offline');

  await page.reload();

  await expect(page.getByText(/^Offline – showing data from \d\d:\d\d$/)).toBeVisible();
  await expect(getControl(page, 'button', /^Turnover €[1-9]/)).toBeVisible();
});

test('a supervisor sees only their own branch', async ({ page }) => {
  await signIn(page, 'supervisor');

  await openTab(page, 'Branches');

  await expect(page.getByRole('row')).toHaveText([/^Harbour Kitchen/]);
});
