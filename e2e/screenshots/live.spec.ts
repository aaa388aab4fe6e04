import type { Page } from '@playwright/test';

import { getControl, openTab, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { captureScreen } from '../support/screenshots';

const SUB_TABS = [
  { title: 'Tables', path: '/tables', row: /, Open, / },
  { title: 'Takeaway', path: '/takeaway', row: /^#/ },
  { title: 'Tills', path: '/tills', row: /Last seen/ },
];

async function openSubTab(page: Page, title: string) {
  await openTab(page, 'Live');
  await openTab(page, title);
}

test.beforeEach(({ page }) => signIn(page));

for (const { title, path, row } of SUB_TABS) {
  const name = `live-${title.toLowerCase()}`;

  test(name, async ({ page }) => {
    await openSubTab(page, title);
    await captureScreen(page, name);
    await getControl(page, 'button', row).first().click();
    await captureScreen(page, `${name}-detail`);
  });

  test(`${name} states`, ({ page }) =>
    captureListStates(page, { name, path, openScreen: () => openSubTab(page, title) }));
}
