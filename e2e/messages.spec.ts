import { expect } from '@playwright/test';

import { getControl, pressButton, signIn } from './support/app';
import { test } from './support/fixtures';
import { createUniqueName } from './support/integration';
import { composeBranchMessage } from './support/messages';
import { acknowledgeMessage } from './support/tillActions';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Message staff');
});

test('a message of 600 characters is blocked with a length error', async ({ page }) => {
  await composeBranchMessage(page, 'a'.repeat(600));

  await expect(page.getByText('Use 500 characters or fewer')).toBeVisible();
  await expect(getControl(page, 'button', 'Send')).toBeDisabled();
});

test('a message of 200 characters is pending until a till acknowledges it', async ({ page }) => {
  const text = createUniqueName('Recall ').padEnd(200, 'a');
  const row = getControl(page, 'button', new RegExp(text));
  await composeBranchMessage(page, text);
  await pressButton(page, 'Send');
  await expect(row).toContainText('Pending');

  await acknowledgeMessage(text);

  await expect(row).toContainText('Delivered1 of 2 tills');
});

test('a pending message can be deleted', async ({ page }) => {
  const text = createUniqueName('Mistake ');
  await composeBranchMessage(page, text);
  await pressButton(page, 'Send');

  await pressButton(page, new RegExp(text));
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Message deleted')).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
});
