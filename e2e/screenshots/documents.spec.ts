import { expect } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { captureFullScreen, captureScreen } from '../support/screenshots';

test.beforeEach(({ page }) => signIn(page));

test('invoice approval', async ({ page }) => {
  await openTab(page, 'Documents');
  await openTab(page, 'Supplier invoices');
  await captureScreen(page, 'documents');
  await getControl(page, 'button', /2\sto\scheck/)
    .first()
    .click();
  await captureScreen(page, 'document');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject invoice');
  await captureScreen(page, 'document-reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'document-approve');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'document-offline');
});

test('e-invoice', async ({ page }) => {
  await openTab(page, 'Documents');
  await pressButton(page, 'Add an e-invoice');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles('package.json');
  await expect(page.getByText('neither XML nor a PDF')).toBeVisible();
  await captureScreen(page, 'documents-upload');
  await pressButton(page, 'Close');
  await getControl(page, 'button', /Received/)
    .first()
    .click();
  await captureFullScreen(page, 'e-invoice');
  await pressButton(page, 'Full page');
  await captureScreen(page, 'e-invoice-full-page');
});

test('other document lists', async ({ page }) => {
  await openTab(page, 'Documents');
  await openTab(page, 'Reservations');
  await captureScreen(page, 'reservations');
  await openTab(page, 'Delivery notes');
  await captureScreen(page, 'delivery-notes');
  await pressButton(page, 'Search');
  await captureScreen(page, 'documents-search');
  await getControl(page, 'button', /In the field/)
    .first()
    .click();
  await captureScreen(page, 'delivery-note');
});

test('document list states', async ({ page }) => {
  await captureListStates(page, {
    name: 'documents',
    path: '/documents',
    openScreen: () => openTab(page, 'Documents'),
  });
});
