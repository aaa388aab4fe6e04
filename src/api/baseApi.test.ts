import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from './generated';
import { buildTokens } from '../../dev/fakeServer/auth';
import { aoiCoffee, harbourGroup } from '../../dev/fakeServer/businesses';
import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { daySummary } from '../../dev/fakeServer/sales';
import { HttpError } from '../../dev/fakeServer/types';
import { createTestServices } from '../../dev/testing/testServices';
import { PERIODS } from '../domain/periods';
import { businessSelected, sessionRestored } from '../redux/sessionSlice';
import { getStore } from '../redux/store';

const expiredTokens = buildTokens(harbourGroup.id, 1);
const validTokens = buildTokens(harbourGroup.id, 2);

/** The summary route rejects `expiredTokens`, and answers for Month only after one second. */
function createClient(tokens = expiredTokens) {
  const server = new FakeServer();
  server.setHandler('GET /summary', async ({ params, token }) => {
    await new Promise((resolve) => setTimeout(resolve, params.period === 'month' ? 1000 : 10));
    if (token === expiredTokens.token) {
      throw new HttpError(401, 'unauthorized');
    }
    return daySummary;
  });
  const services = createTestServices(server, tokens);
  const store = getStore(services);
  store.dispatch(sessionRestored({ tokens }));

  async function requestAllPeriods() {
    const requests = PERIODS.map((period) =>
      store.dispatch(api.endpoints.getSummary.initiate({ period })),
    );
    await jest.advanceTimersByTimeAsync(3000);
    return Promise.all(requests);
  }

  return { server, services, store, requestAllPeriods };
}

describe('token refresh', () => {
  it('refreshes once for three requests, of which the last is rejected after the refresh', async () => {
    const { server, requestAllPeriods } = createClient();

    await requestAllPeriods();

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('retries each rejected request with the new token', async () => {
    const results = await createClient().requestAllPeriods();

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  });

  it('retries a request only once', async () => {
    const { server, store } = createClient();
    server.setFailure(401, 'GET /summary');

    await store.dispatch(api.endpoints.getSummary.initiate({}));

    expect(server.listRequests('GET /summary')).toHaveLength(2);
  });

  it('stores the new tokens', async () => {
    const { services, requestAllPeriods } = createClient();

    await requestAllPeriods();

    expect(await services.sessionStorage.loadSession()).toEqual(validTokens);
  });

  it.each([
    ['offline', expiredTokens],
    [500, expiredTokens],
    [401, null],
  ] as const)(
    'ends the session only on a refusal (failure %s)',
    async (failure, expectedSession) => {
      const { server, services, requestAllPeriods } = createClient();
      server.setFailure(failure, 'POST /auth/refresh');

      await requestAllPeriods();

      expect(await services.sessionStorage.loadSession()).toEqual(expectedSession);
    },
  );
});

describe('after a connection error', () => {
  it('stays offline when a request that started earlier succeeds', async () => {
    const { server, store, requestAllPeriods } = createClient(validTokens);
    server.setFailure('offline', 'GET /branches');

    await Promise.all([store.dispatch(api.endpoints.listBranches.initiate()), requestAllPeriods()]);

    expect(store.getState().connection.isOffline).toBe(true);
  });

  it('is online again when a new request succeeds', async () => {
    const { server, store, requestAllPeriods } = createClient(validTokens);
    server.setFailure('offline', 'GET /branches');
    await store.dispatch(api.endpoints.listBranches.initiate());

    await requestAllPeriods();

    expect(store.getState().connection.isOffline).toBe(false);
  });
});

describe('switching business while requests are in flight', () => {
  async function switchDuringRequests(tokens = validTokens) {
    const client = createClient(tokens);
    const results = client.requestAllPeriods();
    setTimeout(() => client.store.dispatch(businessSelected(buildTokens(aoiCoffee.id))), 5);
    return { ...client, results: await results };
  }

  it('discards their responses', async () => {
    const { results } = await switchDuringRequests();

    expect(results.map((result) => result.data)).toEqual([undefined, undefined, undefined]);
  });

  it('caches nothing', async () => {
    await switchDuringRequests();

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('getSummary'),
    );
  });

  it("does not retry them with the new business's token", async () => {
    const { server } = await switchDuringRequests(expiredTokens);

    expect(server.listRequests('GET /summary')).toHaveLength(3);
  });
});
