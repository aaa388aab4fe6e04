import { authenticateAsync, type LocalAuthenticationResult } from 'expo-local-authentication';

import { deviceBiometrics } from './deviceBiometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it.each<[LocalAuthenticationResult, boolean]>([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('maps the result %j to %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceBiometrics.authenticateUser('Unlock')).toBe(expected);
});
