import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, VIEWPORTS } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    // Differs from every demo business, so a figure that depends on the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      cwd: 'server',
      command: `exec .venv/bin/python -m dev serve --temporary --no-simulator --history-days 70 --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      // A development bundle, so that React's warnings reach the console and fail the test.
      cwd: 'dev',
      command: `expo export --platform web --dev && python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dist 2>/dev/null`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
