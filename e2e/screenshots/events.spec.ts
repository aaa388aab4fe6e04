import { expect, type Page } from '@playwright/test';

import { getControl, openTab, pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { captureScreen, simulateFailure } from '../support/screenshots';

async function openByStaff(page: Page) {
  await openTab(page, 'Events');
  await openTab(page, 'By staff');
}

function openFirstEvent(page: Page) {
  return getControl(page, 'button', /Receipt #/)
    .first()
    .click();
}

test.beforeEach(({ page }) => signIn(page));

test('events', async ({ page }) => {
  await openTab(page, 'Events');
  await captureScreen(page, 'events');
  await pressButton(page, /^Type:/);
  await captureScreen(page, 'events-type-filter');
  await getControl(page, 'radio', 'Cancellations').click();
  await expect(getControl(page, 'button', /^(Discount|Line deleted|Complimentary),/)).toHaveCount(
    0,
  );
  await openFirstEvent(page);
  await captureScreen(page, 'events-detail');
});

test('events by staff', async ({ page }) => {
  await openByStaff(page);
  await captureScreen(page, 'events-by-staff');
  await getControl(page, 'button', / receipts/)
    .first()
    .click();
  await captureScreen(page, 'events-of-person');
});

test('events states', ({ page }) =>
  captureListStates(page, {
    name: 'events',
    path: '/events',
    openScreen: () => openTab(page, 'Events'),
  }));

test('events by staff states', ({ page }) =>
  captureListStates(page, {
    name: 'events-by-staff',
    path: '/events/by-staff',
    openScreen: () => openByStaff(page),
  }));

for (const [state, failure] of [
  ['loading', 'hang'],
  ['error', 'server'],
] as const) {
  test(`event detail ${state}`, async ({ page }) => {
    await openTab(page, 'Events');
    await simulateFailure(page, '/events/', failure);
    await openFirstEvent(page);
    await captureScreen(page, `events-detail-${state}`, { isLoading: state === 'loading' });
  });
}
