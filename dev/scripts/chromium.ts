import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const candidatePaths = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return {
    // Without a match, Playwright uses the browser that `npx playwright install` downloads.
    executablePath: process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--font-render-hinting=none',
    ],
  };
}
