import { screen } from '@testing-library/react-native';

import { type Failure, FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  advanceTime,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

function renderWithFailure(failure: Failure, route?: string) {
  const server = new FakeServer();
  server.setFailure(failure, route);
  return renderApp({ server });
}

async function populateCache() {
  await renderApp();
  screen.unmount();
}

describe('without cached data', () => {
  it('shows a skeleton while loading', async () => {
    await renderWithFailure('hang', 'GET /summary');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    [500, 'Server unavailable'],
    ['offline', 'No connection'],
  ] as const)('shows the failure %s as "%s"', async (failure, expectedTitle) => {
    await renderWithFailure(failure, 'GET /summary');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('loads the data on Try again', async () => {
    const { server } = await renderWithFailure(500, 'GET /summary');
    server.clearFailures();

    await pressButton('Try again');

    expect(screen.getByText('€12,486.40')).toBeOnTheScreen();
  });

  it("drops the previous filter's figures when the new ones fail to load", async () => {
    const { server } = await renderApp();
    server.setFailure('offline');

    await pressControl('radio', 'Week');

    expect(screen.queryByText('€12,486.40')).not.toBeOnTheScreen();
  });
});

describe('with cached data', () => {
  beforeEach(populateCache);

  it.each(['hang', 'offline', 500] as const)(
    'shows the figures despite the failure %s',
    async (failure) => {
      await renderWithFailure(failure);

      expect(screen.getByText('€12,486.40')).toBeOnTheScreen();
    },
  );

  it.each([
    ['2027-01-08T20:00:00Z', 'offline', 'Offline – showing data from 19:40'],
    ['2027-01-09T08:00:00Z', 'offline', 'Offline – showing data from Yesterday, 19:40'],
    ['2027-01-08T20:00:00Z', 500, 'Server unavailable – showing data from 19:40'],
  ] as const)('at %s with the failure %s shows "%s"', async (time, failure, expectedBanner) => {
    jest.setSystemTime(new Date(time));

    await renderWithFailure(failure);

    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
  });

  it("does not label yesterday's figures as today's", async () => {
    jest.setSystemTime(new Date('2027-01-09T08:00:00Z'));

    await renderWithFailure('offline');

    expect(screen.getByText('Fri 8 Jan')).toBeOnTheScreen();
  });

  it('refetches when the server is reachable again', async () => {
    const { server } = await renderWithFailure('offline');
    server.clearFailures();

    await advanceTime(5_000);
    await flushRequests();

    expect(server.listRequests('GET /summary')).toHaveLength(2);
  });
});
