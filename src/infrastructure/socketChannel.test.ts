import { createSocketChannel } from './socketChannel';
import { createSocketPushGateway } from './socketPushGateway';
import { cancellationEvent } from '../../dev/fakeServer/events';
import { FakeSocketServer } from '../../dev/testing/FakeSocketServer';

function createConnectingChannel({ isReachable }: { isReachable: boolean }) {
  const socketServer = new FakeSocketServer();
  socketServer.isReachable = isReachable;
  const channel = createSocketChannel(socketServer.openSocket);
  channel.connect(async () => 'token');
  return { channel, socketServer };
}

describe('createSocketChannel', () => {
  // Without jitter the delays are 0.25, 0.5, 1, 2, 4, 8, 15, 15... seconds.
  it.each([
    [200, 1],
    [1_000, 3],
    [16_000, 7],
    [61_000, 10],
  ])('after %i ms of an outage has made %i attempts', async (durationMs, expectedCount) => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    const { socketServer } = createConnectingChannel({ isReachable: false });

    await jest.advanceTimersByTimeAsync(durationMs);
    random.mockRestore();

    expect(socketServer.attemptTokens).toHaveLength(expectedCount);
  });

  it('opens no socket when disconnected while the token is pending', async () => {
    const { channel, socketServer } = createConnectingChannel({ isReachable: true });

    channel.disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(socketServer.attemptTokens).toEqual([]);
  });

  it('ignores skipBackoff while connected', async () => {
    const { channel, socketServer } = createConnectingChannel({ isReachable: true });
    await jest.advanceTimersByTimeAsync(10);

    channel.skipBackoff();
    await jest.advanceTimersByTimeAsync(10);

    expect(socketServer.attemptTokens).toHaveLength(1);
  });
});

describe('createSocketPushGateway', () => {
  async function createRegisteredGateway() {
    const { channel, socketServer } = createConnectingChannel({ isReachable: true });
    const gateway = createSocketPushGateway(channel);
    const handler = jest.fn();
    gateway.onMessage(handler);
    await gateway.register('device-1');
    await jest.advanceTimersByTimeAsync(10);
    return { gateway, handler, socketServer };
  }

  it('forwards only audit events', async () => {
    const { handler, socketServer } = await createRegisteredGateway();

    socketServer.emitEvent({ name: 'sales:update', payload: { branchId: 'branch-1' } });
    socketServer.emitEvent({ name: 'audit:new', payload: cancellationEvent });

    expect(handler.mock.calls).toEqual([[cancellationEvent]]);
  });

  it('forwards nothing after unregister', async () => {
    const { gateway, handler, socketServer } = await createRegisteredGateway();

    await gateway.unregister();
    socketServer.emitEvent({ name: 'audit:new', payload: cancellationEvent });

    expect(handler).not.toHaveBeenCalled();
  });
});
