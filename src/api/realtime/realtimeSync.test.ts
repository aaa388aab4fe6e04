import { act, screen } from '@testing-library/react-native';

import { buildPermissions, buildTokens } from '../../../dev/fakeServer/auth';
import { aoiCoffee, harbourKitchen } from '../../../dev/fakeServer/businesses';
import { auditEvents, buildEvent, createEventsRoutes } from '../../../dev/fakeServer/events';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildOpenTable, buildTableEvent, kitchenTotals } from '../../../dev/fakeServer/live';
import { replaceRoutes } from '../../../dev/fakeServer/replaceRoutes';
import { daySummary } from '../../../dev/fakeServer/sales';
import { changeAppState } from '../../../dev/testing/appState';
import { advanceTime, flushRequests } from '../../../dev/testing/renderApp';
import { renderConnectedApp } from '../../../dev/testing/renderConnectedApp';
import { businessSelected, sessionEnded } from '../../redux/sessionSlice';
import { getStore } from '../../redux/store';

const SALES_UPDATE = { name: 'sales:update', payload: { branchId: harbourKitchen.id } } as const;

/** Returns a function that counts the requests to `route` made after this call. */
function startRequestCounter(server: FakeServer, route: string) {
  const initialCount = server.listRequests(route).length;
  return () => server.listRequests(route).length - initialCount;
}

async function renderDisconnectedApp(permission: 'live.view' | 'event.view' = 'live.view') {
  const app = await renderConnectedApp({ permissions: [permission] });
  await act(async () => app.socketServer.startOutage());
  return app;
}

describe('while connected', () => {
  it('shows the live mode', async () => {
    await renderConnectedApp({ permissions: ['live.view'] });

    expect(screen.getByText('Updating live')).toBeOnTheScreen();
  });

  it('shows a new sale on the Dashboard', async () => {
    const { server, emitEvent } = await renderConnectedApp();
    server.setHandler('GET /summary', () => ({ ...daySummary, receiptCount: 413 }));

    await emitEvent(SALES_UPDATE);

    expect(screen.getByLabelText('Receipts: 413')).toBeOnTheScreen();
  });

  it('shows a new sale while an unrelated request is pending', async () => {
    const server = new FakeServer();
    server.setFailure('hang', 'GET /documents/pending-count');
    const { emitEvent } = await renderConnectedApp({ server });
    server.setHandler('GET /summary', () => ({ ...daySummary, receiptCount: 413 }));

    await emitEvent(SALES_UPDATE);

    expect(screen.getByLabelText('Receipts: 413')).toBeOnTheScreen();
  });

  it('refetches the sales at the start and the end of a burst', async () => {
    const { server, emitEvent } = await renderConnectedApp();
    const countRequests = startRequestCounter(server, 'GET /summary');

    await emitEvent(SALES_UPDATE);
    await emitEvent(SALES_UPDATE);
    await emitEvent(SALES_UPDATE);
    await emitEvent(SALES_UPDATE);
    await advanceTime(10_000);

    expect(countRequests()).toBe(2);
  });

  it("keeps the Dashboard's open-table amount current", async () => {
    const { server, emitEvent } = await renderConnectedApp();
    server.setHandler('GET /tables/totals', () => ({ ...kitchenTotals, openAmount: '677.40' }));

    await emitEvent(buildTableEvent(buildOpenTable('T3', '13.40', 0)));

    expect(screen.getByText('€677.40')).toBeOnTheScreen();
  });
});

describe('while the socket is down', () => {
  it('shows the polling mode', async () => {
    await renderDisconnectedApp();

    expect(screen.getByText('Updating every 30 s')).toBeOnTheScreen();
  });

  it.each([
    [29_000, 0],
    [31_000, 1],
    [91_000, 3],
  ])('after %i ms has polled %i times', async (durationMs, expectedCount) => {
    const { server } = await renderDisconnectedApp();
    const countRequests = startRequestCounter(server, 'GET /tables');

    await advanceTime(durationMs);

    expect(countRequests()).toBe(expectedCount);
  });

  it('does not poll in the background', async () => {
    const { server } = await renderDisconnectedApp();
    const countRequests = startRequestCounter(server, 'GET /tables');
    await changeAppState('background');

    await advanceTime(61_000);

    expect(countRequests()).toBe(0);
  });

  it('reconnects immediately on returning to the foreground', async () => {
    const { socketServer } = await renderDisconnectedApp();
    await changeAppState('background');
    await advanceTime(120_000);
    socketServer.isReachable = true;

    await changeAppState('active');

    expect(screen.getByText('Updating live')).toBeOnTheScreen();
  });
});

describe('when the token expires during an outage', () => {
  async function endOutage({ socketServer }: Awaited<ReturnType<typeof renderConnectedApp>>) {
    socketServer.expiredTokens.push('access:business-harbour:1');
    socketServer.isReachable = true;
    await advanceTime(2_000);
    await flushRequests();
  }

  it('reconnects with a fresh token', async () => {
    const app = await renderDisconnectedApp();

    await endOutage(app);

    expect(app.socketServer.getClientToken()).toBe('access:business-harbour:2');
  });

  it('reloads once and stops polling', async () => {
    const app = await renderDisconnectedApp();
    const countRequests = startRequestCounter(app.server, 'GET /tables');

    await endOutage(app);
    await advanceTime(90_000);

    expect(countRequests()).toBe(1);
  });

  it('lists a missed event once, even if the socket also delivers it', async () => {
    const app = await renderDisconnectedApp('event.view');
    const missedEvent = buildEvent(4);
    replaceRoutes(app.server, createEventsRoutes([missedEvent, ...auditEvents]));

    await endOutage(app);
    await app.emitEvent({ name: 'audit:new', payload: missedEvent });

    expect(screen.getAllByText('Cashier 4 · #HK-4')).toHaveLength(1);
  });

  it('applies permissions that changed meanwhile', async () => {
    const app = await renderDisconnectedApp();
    app.server.setHandler('GET /permissions', () => buildPermissions(['event.view']));

    await endOutage(app);

    expect(screen.queryByRole('tab', { name: 'Live' })).not.toBeOnTheScreen();
  });
});

describe('session changes', () => {
  it('reconnects with the token of a newly selected business', async () => {
    const { services, socketServer } = await renderConnectedApp();

    await act(async () => getStore(services).dispatch(businessSelected(buildTokens(aoiCoffee.id))));
    await flushRequests();

    expect(socketServer.getClientToken()).toBe('access:business-aoi:1');
  });

  it("ignores the previous business's event that arrives during a switch", async () => {
    const { services, socketServer } = await renderConnectedApp({ permissions: ['live.view'] });

    await act(async () => {
      getStore(services).dispatch(businessSelected(buildTokens(aoiCoffee.id)));
      socketServer.emitEvent(buildTableEvent(buildOpenTable('T3', '13.40', 0)));
    });
    await flushRequests();

    expect(screen.getByLabelText('T3, Free')).toBeOnTheScreen();
  });

  it('stays disconnected after sign-out', async () => {
    const { services, socketServer } = await renderConnectedApp();

    await act(async () => getStore(services).dispatch(sessionEnded({ hasExpired: false })));
    await advanceTime(60_000);

    expect(socketServer.getClientToken()).toBeUndefined();
  });
});
