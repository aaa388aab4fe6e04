import { fireEvent, screen } from '@testing-library/react-native';

import { buildRestrictedPermissions } from '../../../dev/fakeServer/auth';
import {
  buildEvent,
  buildEventPage,
  cancellationEvent,
  createEventsRoutes,
} from '../../../dev/fakeServer/events';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { replaceRoutes } from '../../../dev/fakeServer/replaceRoutes';
import { changeAppState } from '../../../dev/testing/appState';
import {
  advanceTime,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing/renderApp';
import { renderConnectedApp } from '../../../dev/testing/renderConnectedApp';
import type { AuditEventItem } from '../../api/generated';

async function renderEvents(options: RenderOptions = {}) {
  const app = await renderConnectedApp({
    permissions: ['live.view', 'event.view', 'message.send'],
    ...options,
  });
  await pressButton(/^Notifications/);
  return app;
}

function renderWithEvents(events: AuditEventItem[]) {
  const server = new FakeServer();
  replaceRoutes(server, createEventsRoutes(events));
  return renderEvents({ server });
}

function listReadRequests(server: FakeServer) {
  return server.listRequests('POST /events/read').map(({ body }) => body);
}

async function selectFilter(chip: RegExp, option: string) {
  await pressButton(chip);
  await pressControl('radio', option);
}

describe('the bell', () => {
  it('shows the unread count', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toHaveTextContent('2');
  });

  it('is hidden without event.view', async () => {
    await renderApp({ permissions: ['sales.view'] });

    expect(screen.queryByRole('button', { name: /^Notifications/ })).not.toBeOnTheScreen();
  });

  it('clears the filters, so that every unread event is listed', async () => {
    await renderEvents();
    await selectFilter(/^Type:/, 'Discounts');

    await pressButton(/^Notifications/);

    expect(screen.getByRole('button', { name: 'Type: All types' })).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  it('shows the type, actor, receipt number, amount and time of an event', async () => {
    await renderEvents();

    expect(screen.getByRole('button', { name: /HK-20417/ })).toHaveTextContent(
      'Receipt cancelledCashier 4 · #HK-20417€86.5019:32',
    );
  });

  it("groups by day in the business's time zone", async () => {
    await renderWithEvents([buildEvent(4, { at: '2027-01-07T23:30:00Z' })]);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('requests only the last 7 days', async () => {
    const { server } = await renderEvents();

    expect(server.listRequests('GET /events').at(-1)?.params.since).toMatch(/^2027-01-01T18:40/);
  });

  it('does not list an event that is 8 days old', async () => {
    await renderWithEvents([buildEvent(4, { at: '2026-12-31T18:40:00Z' })]);

    expect(screen.getByText('No events in the last 7 days')).toBeOnTheScreen();
  });

  it.each([
    [/^Type:/, 'Discounts', /HK-20391/],
    [/^Branch:/, 'Station Café', /SC-48110/],
  ])('filters with %s set to %s', async (chip, option, expectedReceipt) => {
    await renderEvents();

    await selectFilter(chip, option);

    expect(screen.getByRole('button', { name: /Receipt #/ })).toHaveTextContent(expectedReceipt);
  });

  it('drops the filter of a branch that is no longer permitted', async () => {
    const { server } = await renderEvents();
    await selectFilter(/^Branch:/, 'Harbour Kitchen');
    server.setHandler('GET /permissions', () =>
      buildRestrictedPermissions('event.view', 'branch-cafe'),
    );

    await changeAppState('active');

    expect(screen.getByRole('button', { name: /SC-48110/ })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const server = new FakeServer();
    server.setHandler('GET /events', () => ({
      ...buildEventPage([buildEvent(5)]),
      nextCursor: 'next',
    }));
    await renderEvents({ server });
    server.setHandler('GET /events', () => buildEventPage([buildEvent(4)]));

    fireEvent(screen.getByText('Today'), 'endReached');
    await flushRequests();

    expect(screen.getAllByRole('button', { name: /Receipt #/ })).toHaveLength(2);
  });
});

describe('read state', () => {
  it('marks the loaded events as read when the list opens', async () => {
    const { server } = await renderEvents();

    expect(listReadRequests(server)).toEqual([{ branchId: null, type: null, upToSequence: 3 }]);
    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('keeps the unread dots during the visit, also after a detail screen', async () => {
    await renderEvents();

    await pressButton(/HK-20417/);
    await pressButton('Back');

    expect(screen.getAllByLabelText(/Unread$/)).toHaveLength(2);
  });

  it('drops the unread dots on the next visit', async () => {
    await renderEvents();

    await pressControl('tab', 'Live');
    await pressControl('tab', 'Events');

    expect(screen.getByLabelText(/HK-20417, €86\.50, 19:32$/)).toBeOnTheScreen();
  });

  it('leaves an event that arrives during the visit unread', async () => {
    const { server, emitEvent } = await renderEvents();
    replaceRoutes(server, createEventsRoutes([buildEvent(4)]));

    await emitEvent({ name: 'audit:new', payload: buildEvent(4) });

    expect(screen.getByLabelText(/HK-4,.*Unread$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('marks nothing while the list cannot be loaded', async () => {
    const server = new FakeServer();
    server.setFailure(500, 'GET /events');

    await renderEvents({ server });

    expect(screen.getByText('Your events could not be loaded.')).toBeOnTheScreen();
    expect(listReadRequests(server)).toEqual([]);
  });

  it('marks an unread event as read when its detail opens', async () => {
    const { server, emitEvent } = await renderWithEvents([]);
    replaceRoutes(server, createEventsRoutes([buildEvent(4)]));
    await emitEvent({ name: 'audit:new', payload: buildEvent(4) });

    await pressButton(/HK-4,/);

    expect(listReadRequests(server)).toEqual([{ eventIds: ['event-4'] }]);
  });
});

describe('event detail', () => {
  it.each([
    'Cancelled by: Cashier 4',
    'Where: Harbour Kitchen · Till 2',
    'Reason: Guest left',
    'Total: €86.50',
  ])('shows "%s"', async (label) => {
    await renderEvents();

    await pressButton(/HK-20417/);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows a receipt that arrives after its event', async () => {
    const { server } = await renderEvents();
    server.setHandler('GET /events/:id', () => ({
      ...cancellationEvent,
      read: true,
      receipt: null,
      staffComparison: null,
    }));
    await pressButton(/HK-20417/);
    expect(screen.getByText('The till has not sent this receipt yet.')).toBeOnTheScreen();

    replaceRoutes(server, createEventsRoutes());
    await advanceTime(11_000);

    expect(screen.getByText('Grilled sea bass')).toBeOnTheScreen();
  });

  it("leads from the actor's rate to their events of that type", async () => {
    const { server } = await renderEvents();
    await pressButton(/HK-20417/);

    await pressButton(/^Cashier 4 cancelled 6 of 212 receipts in the last 7 days\./);

    expect(server.listRequests('GET /events').at(-1)?.params).toMatchObject({
      staffId: 'staff-4',
      branchId: 'branch-kitchen',
      type: 'receipt_cancel',
    });
  });

  it.each(['phone', 'tablet'] as const)(
    'addresses a message to the actor on a %s',
    async (device) => {
      await renderEvents({ device });
      await pressButton(/HK-20417/);

      await pressButton('Message Cashier 4');

      expect(screen.getByRole('button', { name: 'Person: Cashier 4' })).toBeOnTheScreen();
    },
  );

  it('hides the message button without message.send', async () => {
    await renderEvents({ permissions: ['event.view'] });

    await pressButton(/HK-20417/);

    expect(screen.queryByRole('button', { name: 'Message Cashier 4' })).not.toBeOnTheScreen();
  });

  it('stands beside the list on a tablet', async () => {
    await renderEvents({ device: 'tablet' });

    await pressButton(/HK-20417/);

    expect(screen.getByRole('button', { name: /HK-20417/ })).toBeSelected();
    expect(screen.getByLabelText('Reason: Guest left')).toBeOnTheScreen();
  });
});

describe('By staff', () => {
  async function renderByStaff() {
    await renderEvents();
    await pressControl('tab', 'By staff');
  }

  it('labels a highlighted rate in words', async () => {
    await renderByStaff();

    expect(
      screen.getByLabelText('Cancellations: 2.8%, colleagues 0.6%, Above colleagues'),
    ).toBeOnTheScreen();
  });

  it('explains that a small sample is not compared', async () => {
    await renderByStaff();

    expect(screen.getByRole('button', { name: /Cashier 9/ })).toHaveTextContent(
      /Too few receipts to compare/,
    );
  });

  it("opens a person's events", async () => {
    await renderByStaff();

    await pressButton(/Cashier 9/);

    expect(screen.getByRole('button', { name: /Receipt #/ })).toHaveTextContent(/SC-48110/);
  });
});
