import { expect, type Page } from '@playwright/test';

import { getControl, pressButton } from './app';
import { API_URL } from './environment';
import { captureScreen, simulateFailure } from './screenshots';

interface ListScreen {
  name: string;
  /** The API path of the list. */
  path: string;
  /** Navigates from the Dashboard to the list. */
  openScreen: () => Promise<void>;
}

/** Captures the loading, error, offline and empty states of a list. */
export async function captureListStates(
  page: Page,
  { name, path, openScreen }: ListScreen,
): Promise<void> {
  await simulateFailure(page, path, 'hang');
  await openScreen();
  await expect(getControl(page, 'progressbar', 'Loading')).toBeVisible();
  await captureScreen(page, `${name}-loading`, { isLoading: true });

  await simulateFailure(page, path, 'server');
  await page.reload();
  await openScreen();
  await expect(getControl(page, 'button', 'Try again')).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const response = page.waitForResponse((candidate) => new URL(candidate.url()).pathname === path);
  await pressButton(page, 'Try again');
  const listPage = (await (await response).json()) as object;
  await expect(getControl(page, 'progressbar', 'Loading')).toBeHidden();
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);

  await page.context().setOffline(false);
  await page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    (route) => route.fulfill({ json: { ...listPage, items: [], nextCursor: null } }),
  );
  await page.reload();
  await openScreen();
  await expect(getControl(page, 'heading', /^No /)).toBeVisible();
  await captureScreen(page, `${name}-empty`);
}
