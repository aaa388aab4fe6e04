import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { daySummary } from '../../dev/fakeServer/sales';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

const crashReporter = { setBusinessId: jest.fn(), reportError: jest.fn() };

beforeEach(async () => {
  const server = new FakeServer();
  server.setHandler('GET /summary', () => ({ ...daySummary, curve: null }));
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await renderApp({ server, services: { crashReporter } });
  jest.mocked(console.error).mockClear();
  server.setHandler('GET /summary', () => daySummary);
});

it('reports a render error', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

it('tags reports with the active business', () => {
  expect(crashReporter.setBusinessId).toHaveBeenLastCalledWith('business-harbour');
});

it('leads back to the Dashboard without the response that caused the error', async () => {
  await pressButton('Back to the start');

  expect(screen.getByText('€12,486.40')).toBeOnTheScreen();
});
