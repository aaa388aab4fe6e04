import { act, screen } from '@testing-library/react-native';

import { buildTokens } from '../../../dev/fakeServer/auth';
import { aoiCoffee, harbourGroup } from '../../../dev/fakeServer/businesses';
import {
  auditEvents,
  buildEvent,
  buildEventPage,
  createEventsRoutes,
} from '../../../dev/fakeServer/events';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { replaceRoutes } from '../../../dev/fakeServer/replaceRoutes';
import {
  FakeBackgroundTask,
  FakeNotificationDisplay,
  FakePushGateway,
} from '../../../dev/standIns/push';
import { changeAppState } from '../../../dev/testing/appState';
import { advanceTime, flushRequests, renderApp } from '../../../dev/testing/renderApp';
import { renderConnectedApp } from '../../../dev/testing/renderConnectedApp';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AuditEventItem } from '../../api/generated';
import { registerApp } from '../../registerApp';
import { businessSelected, sessionEnded } from '../sessionSlice';
import { getStore } from '../store';

function listDisplayedIds({ displayedNotifications }: FakeNotificationDisplay) {
  return displayedNotifications.map(({ id }) => id);
}

function storeEvents(server: FakeServer, newEvents: AuditEventItem[]) {
  replaceRoutes(server, createEventsRoutes([...newEvents, ...auditEvents]));
}

function createServer() {
  const server = new FakeServer();
  server.setHandler('GET /account/notification-settings', () => ({
    eventTypes: ['receipt_cancel'],
  }));
  return server;
}

async function renderInBackground(notifications = new FakeNotificationDisplay()) {
  const server = createServer();
  const app = await renderConnectedApp({ server, services: { notifications } });
  await changeAppState('background');

  async function publishEvent(event: AuditEventItem) {
    storeEvents(server, [event]);
    await app.emitEvent({ name: 'audit:new', payload: event });
  }

  return { ...app, notifications, publishEvent };
}

/** Runs the background task as a new process would: with a new store and no component. */
async function runHeadlessTask(server: FakeServer) {
  const notifications = new FakeNotificationDisplay();
  await notifications.requestPermission();
  const backgroundTask = new FakeBackgroundTask();
  const services = createTestServices(server, buildTokens(harbourGroup.id));
  registerApp({ ...services, notifications, backgroundTask });
  await backgroundTask.runTask?.();
  return listDisplayedIds(notifications);
}

describe('an event that arrives in the background', () => {
  it('shows a notification with its actor, receipt number and amount', async () => {
    const { notifications, publishEvent } = await renderInBackground();

    await publishEvent(buildEvent(4));

    expect(notifications.displayedNotifications).toMatchObject([
      { title: 'Receipt cancelled · €86.50', body: 'Cashier 4 · Receipt #HK-4 · Harbour Kitchen' },
    ]);
  });

  it.each([false, true])(
    'raises the bell from 2 to 3 with deniesPermission=%s',
    async (deniesPermission) => {
      const { publishEvent } = await renderInBackground(
        new FakeNotificationDisplay({ deniesPermission }),
      );

      await publishEvent(buildEvent(4));

      expect(screen.getByLabelText('Notifications, 3 unread')).toBeOnTheScreen();
    },
  );

  it('notifies once when it is delivered twice', async () => {
    const { notifications, publishEvent } = await renderInBackground();

    await publishEvent(buildEvent(4));
    await publishEvent(buildEvent(4));

    expect(listDisplayedIds(notifications)).toEqual(['event-4']);
  });

  it('does not notify when its type is switched off', async () => {
    const { notifications, publishEvent } = await renderInBackground();

    await publishEvent(buildEvent(4, { type: 'discount' }));

    expect(listDisplayedIds(notifications)).toEqual([]);
  });

  it('notifies after a reconnect when the socket missed it', async () => {
    const { notifications, server, socketServer } = await renderInBackground();
    await act(async () => socketServer.startOutage());
    storeEvents(server, [buildEvent(4)]);

    socketServer.isReachable = true;
    await advanceTime(1_000);

    expect(listDisplayedIds(notifications)).toEqual(['event-4']);
  });

  it('notifies through any push gateway', async () => {
    const services = {
      notifications: new FakeNotificationDisplay(),
      pushGateway: new FakePushGateway(),
    };
    await renderApp({ server: createServer(), services });
    await changeAppState('background');

    await act(async () => services.pushGateway.fireEvent(buildEvent(4)));
    await flushRequests();

    expect(listDisplayedIds(services.notifications)).toEqual(['event-4']);
  });
});

it('never notifies an event that arrived in the foreground', async () => {
  const { notifications, publishEvent, server } = await renderInBackground();
  await changeAppState('active');

  await publishEvent(buildEvent(4));
  await changeAppState('background');

  expect(listDisplayedIds(notifications)).toEqual([]);
  expect(await runHeadlessTask(server)).toEqual([]);
});

describe('the background task', () => {
  it('notifies only new, unread events of enabled types', async () => {
    const { server } = await renderInBackground();
    storeEvents(server, [
      buildEvent(6, { read: true }),
      buildEvent(5, { type: 'discount' }),
      buildEvent(4),
    ]);

    expect(await runHeadlessTask(server)).toEqual(['event-4']);
  });

  it('notifies nothing on its second run', async () => {
    const { server } = await renderInBackground();
    storeEvents(server, [buildEvent(4)]);
    await runHeadlessTask(server);

    expect(await runHeadlessTask(server)).toEqual([]);
  });

  it('notifies an event that the socket skipped, but not the later one that it delivered', async () => {
    const { server, publishEvent } = await renderInBackground();
    await publishEvent(buildEvent(5));
    storeEvents(server, [buildEvent(5), buildEvent(4)]);

    expect(await runHeadlessTask(server)).toEqual(['event-4']);
  });

  it.each(['GET /events', 'GET /account/notification-settings'])(
    'notifies on the next run after %s fails',
    async (route) => {
      const { server } = await renderInBackground();
      storeEvents(server, [buildEvent(4)]);
      server.setFailure(500, route);
      await runHeadlessTask(server);
      server.clearFailures();

      expect(await runHeadlessTask(server)).toEqual(['event-4']);
    },
  );

  it('finds an event on a later page', async () => {
    const { server } = await renderInBackground();
    const getPage = jest
      .fn()
      .mockReturnValueOnce({
        ...buildEventPage([buildEvent(5, { type: 'discount' })]),
        nextCursor: 'next',
      })
      .mockReturnValueOnce(buildEventPage([buildEvent(4)]));
    server.setHandler('GET /events', getPage);

    expect(await runHeadlessTask(server)).toEqual(['event-4']);
  });

  it('summarizes the events before the newest five', async () => {
    const { server } = await renderInBackground();
    storeEvents(
      server,
      [10, 9, 8, 7, 6, 5, 4].map((sequence) => buildEvent(sequence)),
    );

    expect(await runHeadlessTask(server)).toEqual([
      'overflow',
      'event-6',
      'event-7',
      'event-8',
      'event-9',
      'event-10',
    ]);
  });
});

describe('tapping a notification', () => {
  function launchByTap(namespace: string) {
    const notifications = new FakeNotificationDisplay({
      launchTarget: { namespace, eventId: 'event-3' },
    });
    return renderApp({ services: { notifications } });
  }

  it('opens its event', async () => {
    const { notifications, publishEvent } = await renderInBackground();
    await publishEvent(buildEvent(4));

    await act(async () => notifications.tapLastNotification());
    await changeAppState('active');

    expect(screen.getByText('Receipt #HK-4')).toBeOnTheScreen();
  });

  it('opens its event from a cold start', async () => {
    await launchByTap('user-owner:business-harbour');
    await flushRequests();

    expect(screen.getByText('Receipt #HK-20417')).toBeOnTheScreen();
  });

  it('does not request the event of another business', async () => {
    const { server } = await launchByTap('user-owner:business-aoi');
    await flushRequests();

    expect(server.listRequests('GET /events/:id')).toEqual([]);
  });
});

describe('registration', () => {
  function createPushServices() {
    return { pushGateway: new FakePushGateway(), backgroundTask: new FakeBackgroundTask() };
  }

  it('registers the device of a user who can view events', async () => {
    const services = createPushServices();

    await renderApp({ services });

    expect(services.pushGateway.deviceId).toHaveLength(36);
    expect(services.backgroundTask.isScheduled).toBe(true);
  });

  it('does not register the device without event.view', async () => {
    const services = createPushServices();

    await renderApp({ services, permissions: ['sales.view'] });

    expect(services.pushGateway.deviceId).toBeNull();
  });

  it('unregisters the device at sign-out', async () => {
    const pushServices = createPushServices();
    const { services } = await renderApp({ services: pushServices });

    await act(async () => getStore(services).dispatch(sessionEnded({ hasExpired: false })));
    await flushRequests();

    expect(pushServices.pushGateway.deviceId).toBeNull();
    expect(pushServices.backgroundTask.isScheduled).toBe(false);
  });

  it.each([sessionEnded({ hasExpired: false }), businessSelected(buildTokens(aoiCoffee.id))])(
    'dismisses the notifications on $type',
    async (action) => {
      const { notifications, publishEvent, services } = await renderInBackground();
      await publishEvent(buildEvent(4));

      await act(async () => getStore(services).dispatch(action));
      await flushRequests();

      expect(listDisplayedIds(notifications)).toEqual([]);
    },
  );
});
