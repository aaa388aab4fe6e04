import { expect, type Page } from '@playwright/test';

import { getControl, pressButton } from './app';

/** Opens a report from the catalog, after leaving the one that covers it on a phone. */
export async function openReport(page: Page, title: string): Promise<void> {
  if (await getControl(page, 'button', 'Back').isVisible()) {
    await pressButton(page, 'Back');
  }
  await getControl(page, 'textbox', 'Search reports').fill(title);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
  await expect(getControl(page, 'heading', title).first()).toBeVisible();
}

export async function selectOption(page: Page, filterName: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${filterName}:`));
  await getControl(page, 'radio', option).click();
}
