import { act } from '@testing-library/react-native';

import { FakeSocketServer } from './FakeSocketServer';
import { flushRequests, renderApp, type RenderOptions } from './renderApp';
import { createSocketChannel } from '../../src/infrastructure/socketChannel';
import { createSocketPushGateway } from '../../src/infrastructure/socketPushGateway';
import type { AppServices } from '../../src/services/AppServices';
import type { RealtimeEvent } from '../../src/services/realtime';
import type { FakeServer } from '../fakeServer/FakeServer';

interface ConnectedApp {
  server: FakeServer;
  services: AppServices;
  socketServer: FakeSocketServer;
  /** Emits `event` and completes the requests that it causes. */
  emitEvent: (event: RealtimeEvent) => Promise<void>;
}

/** Like `renderApp`, with the production channel and push gateway on a fake socket. */
export async function renderConnectedApp(options: RenderOptions = {}): Promise<ConnectedApp> {
  const socketServer = new FakeSocketServer();
  const realtimeChannel = createSocketChannel(socketServer.openSocket);
  const pushGateway = createSocketPushGateway(realtimeChannel);
  const services = { realtimeChannel, pushGateway, ...options.services };

  async function emitEvent(event: RealtimeEvent): Promise<void> {
    await act(async () => socketServer.emitEvent(event));
    await flushRequests();
  }

  return { ...(await renderApp({ ...options, services })), socketServer, emitEvent };
}
