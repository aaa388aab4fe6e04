import { expect } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { getControl, pressButton, setVisibility, submitSignIn } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureFullScreen,
  captureScreen,
  isTablet,
  simulateFailure,
} from '../support/screenshots';

test('settings', async ({ page }) => {
  await submitSignIn(page, accounts.owner);
  await pressButton(page, /Harbour Street Group/);
  await getControl(page, isTablet() ? 'tab' : 'button', 'Settings').click();
  await captureFullScreen(page, 'settings', 1280);

  const entries = [
    { name: 'switch-business', button: 'Switch business', exit: 'Back' },
    { name: 'cancellation-alert', button: /Large cancellations/, exit: 'Close' },
    { name: 'appearance', button: /Appearance/, exit: 'Close' },
    { name: 'password', button: 'Change password', exit: 'Back' },
    { name: 'devices', button: 'Signed-in devices', exit: 'Back' },
    { name: 'deletion', button: 'Request data deletion', exit: 'Back' },
    { name: 'sign-out', button: 'Sign out', exit: 'Cancel' },
  ];
  for (const { name, button, exit } of entries) {
    await pressButton(page, button);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, exit);
  }

  await page.route('**/deletion-request', (route) =>
    route.fulfill({ json: { eraseAt: '2030-02-07T12:00:00Z' } }),
  );
  await simulateFailure(page, '/account/sessions', 'offline');
  await page.reload();
  await getControl(page, isTablet() ? 'tab' : 'button', 'Settings').click();
  await pressButton(page, 'Request data deletion');
  await expect(getControl(page, 'button', 'Withdraw request')).toBeVisible();
  await captureScreen(page, 'settings-deletion-requested');
  await pressButton(page, 'Back');
  await pressButton(page, 'Signed-in devices');
  await captureScreen(page, 'settings-devices-offline');
  await pressButton(page, 'Back');

  await getControl(page, 'switch', 'App lock').click();
  await setVisibility(page, 'hidden');
  await captureScreen(page, 'lock');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill('unknown@example.com');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-forgotten');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Save password');
  await captureScreen(page, 'password-reset');
});
