import { expect, type Page, test } from '@playwright/test';

import { API_URL } from './environment';

export function isTablet(): boolean {
  return test.info().project.name.includes('tablet');
}

/** Makes every API request whose path starts with `pathPrefix` hang or fail. */
export async function simulateFailure(
  page: Page,
  pathPrefix: string,
  failure: 'hang' | 'server' | 'offline',
): Promise<void> {
  await page.route(
    (url) => url.href.startsWith(API_URL + pathPrefix),
    async (route) => {
      if (failure === 'server') {
        await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
      } else if (failure === 'offline') {
        await route.abort();
      }
    },
  );
}

/** Saves the screen in both color schemes, once it has loaded and stopped moving. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  if (!isLoading) {
    await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  }
  const directory = `screenshots/${test.info().project.name.replace('screenshots-', '')}`;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const options = {
      path: `${directory}/${name}-${colorScheme}.png`,
      animations: 'disabled',
    } as const;
    let previousImage = await page.screenshot(options);
    await expect(async () => {
      const image = await page.screenshot(options);
      const isStable = image.equals(previousImage);
      previousImage = image;
      expect(isStable).toBe(true);
    }).toPass({ intervals: [50], timeout: 15_000 });
  }
}

/** Like `captureScreen`, in a viewport tall enough for a long page. */
export async function captureFullScreen(page: Page, name: string, height = 1600): Promise<void> {
  const viewport = page.viewportSize() ?? { width: 0, height: 0 };
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}
