import { io } from 'socket.io-client';

import { createEmitter } from '../services/emitter';
import type { RealtimeChannel, RealtimeEvent, TokenProvider } from '../services/realtime';

const CONNECT_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

export interface SocketHandlers {
  onConnect: () => void;
  onEvent: (event: RealtimeEvent) => void;
  /** The connection was refused or lost. */
  onClose: (reason: string) => void;
}

/** Makes one connection attempt. The returned function closes it without calling a handler. */
export type SocketOpener = (token: string, handlers: SocketHandlers) => () => void;

export function createSocketIoOpener(apiUrl: string): SocketOpener {
  return (token, { onConnect, onEvent, onClose }) => {
    const socket = io(apiUrl, {
      transports: ['websocket'],
      auth: { token },
      timeout: CONNECT_TIMEOUT_MS,
      forceNew: true,
      // Socket.IO's own reconnection stops when the server refuses or closes the connection.
      reconnection: false,
    });
    socket.on('connect', onConnect);
    socket.on('connect_error', (error) => onClose(error.message));
    socket.on('disconnect', (reason) => onClose(reason));
    socket.onAny((name: string, payload: unknown) => onEvent({ name, payload } as RealtimeEvent));
    return () => void socket.off().offAny().disconnect();
  };
}

/** The jitter spreads the reconnections of all clients after a server restart. */
function calculateBackoff(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export function createSocketChannel(openSocket: SocketOpener): RealtimeChannel {
  const events = createEmitter<RealtimeEvent>();
  const status = createEmitter<boolean>();
  let activeProvider: TokenProvider | undefined;
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let wasTokenRejected = false;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function handleConnect(): void {
    failureCount = 0;
    status.emit(true);
  }

  function handleClose(reason: string): void {
    closeSocket?.();
    wasTokenRejected = reason === 'unauthorized';
    retryTimer = setTimeout(() => void attemptConnection(), calculateBackoff(failureCount));
    failureCount += 1;
    status.emit(false);
  }

  async function attemptConnection(): Promise<void> {
    cancelRetry();
    const getToken = activeProvider;
    const token = await getToken?.(wasTokenRejected);
    if (token !== undefined && getToken === activeProvider) {
      closeSocket = openSocket(token, {
        onConnect: handleConnect,
        onEvent: events.emit,
        onClose: handleClose,
      });
    }
  }

  function disconnect(): void {
    cancelRetry();
    closeSocket?.();
    activeProvider = undefined;
    failureCount = 0;
    wasTokenRejected = false;
  }

  return {
    connect(getToken) {
      disconnect();
      activeProvider = getToken;
      void attemptConnection();
    },
    disconnect,
    skipBackoff() {
      if (retryTimer !== undefined) {
        failureCount = 0;
        void attemptConnection();
      }
    },
    subscribeToEvents: events.subscribe,
    subscribeToStatus: status.subscribe,
  };
}
