import { expect, test as base } from '@playwright/test';

import { reportTillsActive } from './integration';

// Chromium logs every failed request, including those that a test provokes.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

/** Fails any test during which the app logs an error or throws. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    await reportTillsActive();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
