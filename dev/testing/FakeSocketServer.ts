import type { SocketHandlers, SocketOpener } from '../../src/infrastructure/socketChannel';
import type { RealtimeEvent } from '../../src/services/realtime';

/** The server side of `createSocketChannel`, for one client. */
export class FakeSocketServer {
  isReachable = true;
  readonly expiredTokens: string[] = [];
  /** The token of each connection attempt, in order. */
  readonly attemptTokens: string[] = [];
  private client: { token: string; handlers: SocketHandlers } | null = null;

  readonly openSocket: SocketOpener = (token, handlers) => {
    this.attemptTokens.push(token);
    const handshakeTimer = setTimeout(() => this.completeHandshake(token, handlers));
    return () => {
      clearTimeout(handshakeTimer);
      if (this.client?.handlers === handlers) {
        this.client = null;
      }
    };
  };

  getClientToken(): string | undefined {
    return this.client?.token;
  }

  emitEvent(event: RealtimeEvent): void {
    this.client?.handlers.onEvent(event);
  }

  /** Closes the connection and refuses new ones until `isReachable` is set again. */
  startOutage(): void {
    this.isReachable = false;
    this.client?.handlers.onClose('transport close');
  }

  private completeHandshake(token: string, handlers: SocketHandlers): void {
    if (!this.isReachable) {
      handlers.onClose('websocket error');
    } else if (this.expiredTokens.includes(token)) {
      handlers.onClose('unauthorized');
    } else {
      this.client = { token, handlers };
      handlers.onConnect();
    }
  }
}
