import { expect, type Page } from '@playwright/test';

import { getControl, openTab, pressButton, signIn, setVisibility } from './support/app';
import { test } from './support/fixtures';
import { cancelReceipt } from './support/tillActions';

const DAY_MS = 24 * 60 * 60 * 1000;

function listNotifications(page: Page) {
  return page.evaluate(() => window.notificationDisplay.displayedNotifications);
}

/** Reads all events, then moves the app to the background on the Live tab. */
async function enterBackgroundWithEmptyBell(page: Page) {
  await signIn(page, 'supervisor');
  await openTab(page, 'Events');
  await expect(getControl(page, 'button', /Receipt #/).first()).toBeVisible();
  await openTab(page, 'Live');
  await expect(page.getByText('Updating live')).toBeVisible();
  await expect(getControl(page, 'button', 'Notifications')).toBeVisible();
  await setVisibility(page, 'hidden');
}

test('a receipt cancelled while the app is in the background notifies and raises the bell by 1', async ({
  page,
}) => {
  await enterBackgroundWithEmptyBell(page);

  const receiptNo = await cancelReceipt();

  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([
      {
        title: 'Receipt cancelled · €13.40',
        body: `Cashier 17 · Receipt #${receiptNo} · Harbour Kitchen`,
      },
    ]);
  await expect(getControl(page, 'button', 'Notifications, 1 unread')).toBeVisible();
});

test('tapping a notification shows the actor, receipt number and amount', async ({ page }) => {
  await enterBackgroundWithEmptyBell(page);
  const receiptNo = await cancelReceipt();
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await setVisibility(page, 'visible');
  await page.evaluate(() => window.notificationDisplay.tapLastNotification());

  await expect(page.getByLabel('Cancelled by: Cashier 17')).toBeVisible();
  await expect(page.getByText(`Receipt #${receiptNo}`)).toBeVisible();
  await expect(page.getByLabel('Total: €13.40')).toBeVisible();
});

test('an event that is 8 days old is not listed', async ({ page }) => {
  const expiredReceiptNo = await cancelReceipt(new Date(Date.now() - 8 * DAY_MS));
  const oldReceiptNo = await cancelReceipt(new Date(Date.now() - 6 * DAY_MS));
  const newReceiptNo = await cancelReceipt();
  await signIn(page);
  await pressButton(page, /^Notifications/);
  await pressButton(page, new RegExp(newReceiptNo));

  // The actor's list is short enough to be rendered to its end.
  await pressButton(page, /^Cashier 17 cancelled/);

  await expect(getControl(page, 'button', new RegExp(oldReceiptNo))).toBeVisible();
  await expect(getControl(page, 'button', new RegExp(expiredReceiptNo))).toHaveCount(0);
});
