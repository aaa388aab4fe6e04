import { screen } from '@testing-library/react-native';

import { RESET_CODE } from '../../../dev/fakeServer/account';
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function requestCode() {
  const { server } = await renderApp({ session: null });
  fillField('E-mail', 'owner@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');
  return server;
}

async function submitCode(code: string, newPassword: string) {
  fillField('Code', code);
  fillField('New password', newPassword);
  await pressButton('Save password');
}

it('requests a code for the address typed on Sign-in', async () => {
  const server = await requestCode();

  expect(server.listRequests('POST /auth/password-reset')[0]?.body).toEqual({
    email: 'owner@example.com',
  });
});

it('returns to Sign-in after a correct code', async () => {
  await requestCode();

  await submitCode(RESET_CODE, 'new-password');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  ['123', 'new-password', 'Enter the 8-digit code from the e-mail'],
  ['00000000', 'new-password', 'This code is wrong or has expired'],
  [RESET_CODE, 'short', 'Use at least 8 characters'],
  [RESET_CODE, 'é'.repeat(37), 'This password is too long'],
])('rejects the code %s with the password %s', async (code, newPassword, expectedMessage) => {
  await requestCode();

  await submitCode(code, newPassword);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
