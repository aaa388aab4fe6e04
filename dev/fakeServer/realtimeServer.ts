import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import { auditEvents, buildEvent, createEventsRoutes } from './events';
import type { FakeServer } from './FakeServer';
import { buildOpenTable, buildTableEvent, openTill, preparingOrder } from './live';
import { buildDeliveredMessage, createMessagesRoutes } from './messages';
import { replaceRoutes } from './replaceRoutes';
import type { StaffMessagePage } from '../../src/api/generated';
import type { RealtimeEvent } from '../../src/services/realtime';

const EMIT_INTERVAL_MS = 10_000;

function buildLiveEvents(tickIndex: number): RealtimeEvent[] {
  const isEvenTick = tickIndex % 2 === 0;
  const table = buildOpenTable('T1', '86.50', 42);
  return [
    buildTableEvent({ ...table, state: isEvenTick ? 'bill_requested' : 'open' }),
    {
      name: 'takeaway:update',
      payload: { ...preparingOrder, status: isEvenTick ? 'ready' : 'preparing' },
    },
    { name: 'till:update', payload: { ...openTill, lastSeenAt: new Date().toISOString() } },
  ];
}

function addAuditEvent(server: FakeServer, tickIndex: number): RealtimeEvent {
  const event = buildEvent(auditEvents.length + tickIndex + 1);
  replaceRoutes(server, createEventsRoutes([event, ...auditEvents]));
  return { name: 'audit:new', payload: event };
}

async function deliverMessages(server: FakeServer): Promise<RealtimeEvent[]> {
  const request = { method: 'GET', path: '/messages', params: {}, body: null, token: undefined };
  const response = await server.handleRequest(request);
  if (response?.status !== 200) {
    return [];
  }
  const { status, deliveredAt, acknowledgedTillCount } = buildDeliveredMessage();
  const messages = (response.body as StaffMessagePage).items.map((message) => ({
    ...message,
    status,
    acknowledgedTillCount,
    deliveredAt: message.deliveredAt ?? deliveredAt,
  }));
  replaceRoutes(server, createMessagesRoutes(messages));
  return messages.map((payload) => ({ name: 'message:status', payload }));
}

/** Serves Socket.IO on `httpServer` and emits the five list events on a timer. */
export function attachRealtimeServer(httpServer: HttpServer, server: FakeServer): void {
  const socketServer = new Server(httpServer, { serveClient: false });
  let tickIndex = 0;

  async function emitEvents(): Promise<void> {
    const events = [...buildLiveEvents(tickIndex), addAuditEvent(server, tickIndex)];
    tickIndex += 1;
    for (const { name, payload } of [...events, ...(await deliverMessages(server))]) {
      socketServer.emit(name, payload);
    }
  }

  setInterval(() => void emitEvents(), EMIT_INTERVAL_MS).unref();
}
