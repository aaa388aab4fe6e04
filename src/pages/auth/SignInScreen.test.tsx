import { screen } from '@testing-library/react-native';

import accounts from '../../../dev/accounts.json';
import { account, buildTokens } from '../../../dev/fakeServer/auth';
import { harbourGroup } from '../../../dev/fakeServer/businesses';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';

async function submitCredentials(email = accounts.owner.email, password = accounts.owner.password) {
  fillField('E-mail', email);
  fillField('Password', password);
  await pressButton('Sign in');
}

describe('Sign-in', () => {
  it.each([
    ['owner@example', 'secret', 'Enter a valid e-mail address'],
    ['owner@example.com', '', 'Enter your password'],
    ['owner@example.com', 'wrong', 'Wrong e-mail or password'],
  ])('rejects "%s" with password "%s"', async (email, password, expectedMessage) => {
    await renderApp({ session: null });

    await submitCredentials(email, password);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['offline', 'No connection'],
    [500, 'Server unavailable'],
  ] as const)('reports the failure %s as "%s"', async (failure, expectedMessage) => {
    const { server } = await renderApp({ session: null });
    server.setFailure(failure);

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('reveals the password on request', async () => {
    await renderApp({ session: null });

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('ignores a second press while the request is in flight', async () => {
    const { server } = await renderApp({ session: null });
    server.setFailure('hang');
    await submitCredentials();

    await pressButton('Sign in');

    expect(server.listRequests('POST /auth/login')).toHaveLength(1);
  });

  it('opens the Dashboard directly for a user with one business', async () => {
    const { server } = await renderApp({ session: null });
    server.setHandler('POST /auth/login', () => ({
      ...account,
      businesses: [harbourGroup],
      session: buildTokens(harbourGroup.id),
    }));

    await submitCredentials();

    expect(screen.getByText('€12,486.40')).toBeOnTheScreen();
  });
});

describe('Business picker', () => {
  it('opens the Dashboard of the chosen business', async () => {
    await renderApp({ session: null });
    await submitCredentials();

    await pressButton(/Aoi Coffee House/);

    expect(screen.getByText('¥12,486')).toBeOnTheScreen();
  });

  it('is skipped after an expired session, which resumes the chosen business', async () => {
    const { server } = await renderApp({ session: null });
    await submitCredentials();
    await pressButton(/Aoi Coffee House/);
    server.setFailure(401);
    await pressControl('radio', 'Week');
    server.clearFailures();

    await submitCredentials();

    expect(screen.getByText('¥12,486')).toBeOnTheScreen();
  });

  it('explains an account without a business', async () => {
    const { server } = await renderApp({ session: null });
    server.setHandler('GET /account', () => ({ ...account, businesses: [] }));

    await submitCredentials();

    expect(screen.getByText('No business yet')).toBeOnTheScreen();
  });
});
