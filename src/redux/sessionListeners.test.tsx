import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildPermissions } from '../../dev/fakeServer/auth';
import { HttpError } from '../../dev/fakeServer/types';
import { pressControl, renderApp } from '../../dev/testing/renderApp';

describe('a 403 after a permission was removed', () => {
  beforeEach(async () => {
    const { server } = await renderApp();
    server.setFailure(403, 'GET /summary');
    server.setFailure(403, 'GET /summary/top-products');
    server.setHandler('GET /permissions', () => buildPermissions(['profit.view']));
    await pressControl('radio', 'Week');
  });

  it('shows the permission message', () => {
    expect(screen.getByText("You don't have permission for this")).toBeOnTheScreen();
  });

  it('hides the tab that needs the permission', () => {
    expect(screen.queryByRole('tab', { name: 'Dashboard' })).not.toBeOnTheScreen();
  });

  it('removes the cached figures', async () => {
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('getSummary'),
    );
  });
});

it('does not refetch the permissions after their own 403', async () => {
  const { server } = await renderApp();
  server.setFailure(403, 'GET /summary');
  server.setHandler(
    'GET /permissions',
    () =>
      new Promise((_resolve, reject) => setTimeout(reject, 10, new HttpError(403, 'forbidden'))),
  );

  await pressControl('radio', 'Week');

  expect(server.listRequests('GET /permissions')).toHaveLength(2);
});
