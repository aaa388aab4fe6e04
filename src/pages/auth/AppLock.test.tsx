import { screen } from '@testing-library/react-native';

import { changeAppState } from '../../../dev/testing/appState';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { writeJson } from '../../services/jsonStorage';

const authenticateUser = jest.fn<Promise<boolean>, [string]>();

async function launchLockedApp(isRecognized: boolean) {
  authenticateUser.mockResolvedValue(isRecognized);
  await writeJson('preferences', { isAppLockEnabled: true });
  await renderApp({
    services: { biometrics: { isAvailable: async () => true, authenticateUser } },
  });
}

it('shows no figures at launch until the user is recognized', async () => {
  await launchLockedApp(false);

  expect(screen.queryByText('€12,486.40')).not.toBeOnTheScreen();
});

it('opens the app after a second attempt', async () => {
  await launchLockedApp(false);
  authenticateUser.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(screen.getByText('€12,486.40')).toBeOnTheScreen();
});

it.each([
  [30_000, 0],
  [61_000, 1],
])('after %i ms in the background shows %i lock screens', async (durationMs, expectedCount) => {
  await launchLockedApp(true);
  authenticateUser.mockResolvedValue(false);

  await changeAppState('background');
  await advanceTime(durationMs);
  await changeAppState('active');

  expect(screen.queryAllByText('Tillsight is locked')).toHaveLength(expectedCount);
});
