import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import accounts from '../../../dev/accounts.json';
import {
  fillField,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { readJson, writeJson } from '../../services/jsonStorage';

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

async function confirmSignOut() {
  fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
  await flushRequests();
}

it('shows the user and the business', async () => {
  await openSettings();

  expect(screen.getByText(/Owner · Harbour Street Group/)).toBeOnTheScreen();
});

it("never shows the previous business's figures after a switch", async () => {
  const { server } = await openSettings();
  server.setFailure('hang', 'GET /summary');

  await pressButton('Switch business');
  await pressButton(/Aoi Coffee House/);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.queryByText(/12,486/)).not.toBeOnTheScreen();
});

describe('preferences', () => {
  it('stores the appearance', async () => {
    await openSettings();

    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');

    expect(await readJson('preferences')).toMatchObject({ appearance: 'dark' });
  });

  it('stores the app lock', async () => {
    await openSettings();

    await pressControl('switch', 'App lock');

    expect(await readJson('preferences')).toMatchObject({ isAppLockEnabled: true });
  });
});

describe('notifications', () => {
  const UPDATE_ROUTE = 'PUT /account/notification-settings';

  it('turns off one event type', async () => {
    const { server } = await openSettings();

    await pressControl('switch', 'Discounts');

    expect(server.listRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
      eventTypes: ['receipt_cancel', 'line_delete', 'complimentary'],
    });
  });

  it('restores a switch whose change fails', async () => {
    const { server } = await openSettings();
    server.setFailure(500);

    await pressControl('switch', 'Discounts');

    expect(screen.getByRole('switch', { name: 'Discounts' })).toBeChecked();
  });

  it('keeps the typed alert amount when saving fails', async () => {
    const { server } = await openSettings();
    server.setFailure(500, UPDATE_ROUTE);
    await pressButton(/Large cancellations/);
    fillField('Cancellations above (EUR)', '75');

    await pressButton('Save');

    expect(screen.getByLabelText('Cancellations above (EUR)')).toHaveDisplayValue('75');
  });

  it('saves the amount of the cancellation alert', async () => {
    await openSettings();
    await pressButton(/Large cancellations/);

    fillField('Cancellations above (EUR)', '75,5');
    await pressButton('Save');

    expect(screen.getByText('Above €75.50')).toBeOnTheScreen();
  });
});

describe('account', () => {
  it.each([
    [accounts.owner.password, 'Your password is changed'],
    ['wrong', 'Wrong password'],
  ])('answers the current password "%s" with "%s"', async (currentPassword, expectedMessage) => {
    await openSettings();
    await pressButton('Change password');

    fillField('Current password', currentPassword);
    fillField('New password', 'new-password');
    await pressButton('Save password');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('removes a remotely signed-out device from the list', async () => {
    await openSettings();
    await pressButton('Signed-in devices');

    await pressButton('Sign out iPad Air');
    await confirmSignOut();

    expect(screen.queryByText('iPad Air')).not.toBeOnTheScreen();
  });
});

describe('after a data deletion request', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('Request data deletion');
    fillField('Confirm with your password', accounts.owner.password);
    await pressButton('Request deletion');
  });

  it('shows the date of the erasure', () => {
    expect(screen.getByText('Your data will be erased: Sun 7 Feb')).toBeOnTheScreen();
  });

  it('can withdraw the request', async () => {
    await pressButton('Withdraw request');

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOut() {
    const app = await openSettings();
    await pressButton('Sign out');
    await confirmSignOut();
    return app;
  }

  it('revokes the session on the server', async () => {
    const { server } = await signOut();

    expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
  });

  it('leaves no token on the device', async () => {
    const { services } = await signOut();

    expect(await services.sessionStorage.loadSession()).toBeNull();
  });

  it('leaves no response on the device', async () => {
    await signOut();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(/cache:|Harbour|owner@example/);
  });

  it('deletes the files that were shared', async () => {
    const { services } = await signOut();

    expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it('keeps the preferences and the price history', async () => {
    const historyKey = 'priceHistory:user-owner:business-harbour';
    await writeJson(historyKey, []);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual(
      expect.arrayContaining(['preferences', historyKey]),
    );
  });
});
