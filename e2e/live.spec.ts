import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from './support/app';
import { test } from './support/fixtures';
import { createUniqueName } from './support/integration';
import { sendReceipt } from './support/tillActions';

async function openLive(page: Page) {
  await signIn(page);
  await openTab(page, 'Live');
  await expect(page.getByText('Updating live')).toBeVisible();
  await expect(page.getByLabel(/^Occupied:/)).toBeVisible();
}

/** Opens a new table that sorts first, and returns the pattern of its tile's label. */
async function openTable() {
  const name = createUniqueName('A');
  await sendReceipt({ serviceType: 'dine_in', table: { externalId: name, name } });
  return new RegExp(`^${name}, Open, €13\\.40`);
}

test('a table that a till opens appears without a manual refresh', async ({ page }) => {
  await openLive(page);

  const tileLabel = await openTable();

  await expect(getControl(page, 'button', tileLabel)).toBeVisible({ timeout: 5_000 });
});

test("a table's tile opens its receipt lines", async ({ page }) => {
  const tileLabel = await openTable();
  await openLive(page);

  await pressButton(page, tileLabel);

  await expect(page.getByText('Pumpkin soup')).toBeVisible();
  await expect(page.getByLabel('Total: €13.40')).toBeVisible();
});

test('a table opened during a socket outage appears after the reconnect', async ({ page }) => {
  let activeSocket: WebSocketRoute | undefined;
  const forwardSocket = (socket: WebSocketRoute) => {
    activeSocket = socket;
    socket.connectToServer();
  };
  let handleSocket = forwardSocket;
  await page.routeWebSocket(/socket\.io/, (socket) => handleSocket(socket));
  await openLive(page);
  handleSocket = (socket) => void socket.close();
  await activeSocket?.close();
  await expect(page.getByText('Updating every 30 s')).toBeVisible();
  const tileLabel = await openTable();

  handleSocket = forwardSocket;

  await expect(page.getByText('Updating live')).toBeVisible({ timeout: 25_000 });
  await expect(getControl(page, 'button', tileLabel)).toBeVisible();
});

test('a takeaway order follows its status at the till', async ({ page }) => {
  const number = createUniqueName('HK-');
  const order = { externalId: number, number, serviceType: 'takeaway' };
  await sendReceipt({ ...order, takeawayStatus: 'preparing' });
  await openLive(page);
  await openTab(page, 'Takeaway');
  const row = getControl(page, 'button', new RegExp(number));
  await expect(row).toContainText('Preparing');

  await sendReceipt({ ...order, version: 2, takeawayStatus: 'ready' });

  await expect(row).toContainText('Ready');
});
