import type { Page } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { composeBranchMessage } from '../support/messages';
import { captureScreen, isTablet } from '../support/screenshots';

const TEXT = 'Stop serving mussels from today’s delivery. The supplier has recalled the batch. ';

function openMessages(page: Page) {
  return isTablet() ? openTab(page, 'Messages') : pressButton(page, 'Message staff');
}

test.beforeEach(({ page }) => signIn(page));

test('messages', async ({ page }) => {
  await openMessages(page);
  await composeBranchMessage(page, TEXT);
  await captureScreen(page, 'messages');
  await pressButton(page, 'Send');
  await getControl(page, 'button', /mussels/)
    .first()
    .click();
  await captureScreen(page, 'messages-detail');
  await pressButton(page, 'Delete message');
  await captureScreen(page, 'messages-delete');
  await pressButton(page, 'Delete');
});

test('message form', async ({ page }) => {
  await openMessages(page);
  await getControl(page, 'radio', 'One person').click();
  await pressButton(page, 'Person');
  await captureScreen(page, 'messages-person');
  await pressButton(page, 'Close');
  await pressButton(page, 'Send');
  await getControl(page, 'textbox', 'Message').fill(TEXT.repeat(7));
  await captureScreen(page, 'messages-invalid');
  if (!isTablet()) {
    await pressButton(page, 'Back');
    await captureScreen(page, 'messages-discard');
  }
});

test('messages states', ({ page }) =>
  captureListStates(page, {
    name: 'messages',
    path: '/messages',
    openScreen: () => openMessages(page),
  }));
