import type { Page } from '@playwright/test';

import { getControl, pressButton } from './app';

/** Fills the form with a critical message to Harbour Kitchen. */
export async function composeBranchMessage(page: Page, text: string): Promise<void> {
  await getControl(page, 'radio', 'Critical').click();
  await getControl(page, 'radio', 'A branch').click();
  await pressButton(page, 'Branch');
  await getControl(page, 'radio', 'Harbour Kitchen').click();
  await getControl(page, 'textbox', 'Message').fill(text);
}
