import { expect, type Locator, type Page } from '@playwright/test';

import accounts from '../../dev/accounts.json';

type Role = Parameters<Page['getByRole']>[0];

export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, 'button', name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getControl(page, 'tab', name).click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

/** Signs in as a user with one business and waits for the Dashboard's figures. */
export async function signIn(
  page: Page,
  role: 'manager' | 'supervisor' = 'manager',
): Promise<void> {
  await submitSignIn(page, accounts[role]);
  await expect(getControl(page, 'heading', 'Payments')).toBeVisible();
}

/** The preview maps the page's visibility to the app's foreground and background states. */
export function setVisibility(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
