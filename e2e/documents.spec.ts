import { expect, type Page } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from './support/app';
import { VIEWPORTS } from './support/environment';
import { test } from './support/fixtures';
import { BACK_OFFICE_KEY, createUniqueName, sendRecord } from './support/integration';

async function openNewInvoice(page: Page) {
  const counterparty = createUniqueName('Supplier ');
  const date = new Date().toISOString().slice(0, 10);
  await sendRecord(BACK_OFFICE_KEY, 'documents', {
    kind: 'supplier_invoice',
    number: '1',
    counterparty,
    date,
    total: '120.00',
  });
  await signIn(page);
  await pressButton(page, /^To approve/);
  await pressButton(page, new RegExp(counterparty));
  return counterparty;
}

async function swipeLeft(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const y = 400;
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 370, y }],
  });
  for (const x of [340, 300, 220, 120, 20]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('rejecting an invoice needs a reason and then makes it read-only', async ({ page }) => {
  await openNewInvoice(page);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject invoice');
  await expect(page.getByText('Give a reason of 3 to 250 characters')).toBeVisible();

  await page.getByLabel('Reason').fill('Never delivered');
  await pressButton(page, 'Reject invoice');

  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await expect(getControl(page, 'button', /^(Approve|Reject)$/)).toHaveCount(0);
});

test('Approve is disabled in airplane mode', async ({ page }) => {
  await openNewInvoice(page);
  await expect(getControl(page, 'button', 'Approve')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getControl(page, 'button', 'Approve')).toBeDisabled();
});

test('an uploaded e-invoice opens for approval with its allowance', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Documents');
  await pressButton(page, 'Add an e-invoice');
  const fileChooser = page.waitForEvent('filechooser');

  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles('server/tests/documents/fixtures/ubl-invoice.xml');

  await expect(page.getByLabel(/^Allowance.*−€10\.00$/)).toBeVisible();
  await expect(getControl(page, 'button', 'Approve')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test('Documents has a side menu and two panes, also after rotation', async ({ page }) => {
    const counterparty = await openNewInvoice(page);

    await page.setViewportSize(VIEWPORTS['tablet-portrait']);

    await expect(page.getByRole('navigation').getByRole('tab', { name: 'Settings' })).toBeVisible();
    await expect(getControl(page, 'button', new RegExp(counterparty))).toBeInViewport();
    await expect(page.getByRole('complementary').getByText(counterparty)).toBeInViewport();
  });
});

test('on a phone, a bottom tab opens sub-tabs that a swipe changes', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Documents');
  await expect(getControl(page, 'button', /Received/).first()).toBeVisible();

  await swipeLeft(page);

  await expect(page.getByRole('tab', { name: 'Supplier invoices', selected: true })).toBeVisible();
});
