import { getBackoffDelayMs } from '../sync/backoff';

export type NotifierMessage =
  /** The company's data has reached `revision`. */
  { type: 'revision'; revision: number } | { type: 'sessionEnded' };

/** Delivers the server's messages while the app is open. A closed app receives none. */
export interface Notifier {
  /** Starts delivery for a session, and returns the function that ends it. */
  register(session: { apiUrl: string; token: string }): () => void;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
}

const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it. */
function keepConnected(
  url: string,
  token: string,
  emitMessage: (message: NotifierMessage) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(token);
    socket.onmessage = (event) => {
      failureCount = 0;
      emitMessage({ type: 'revision', revision: JSON.parse(event.data).revision });
    };
    socket.onclose = (event) => {
      if (event.code === CLOSE_CODE_UNAUTHENTICATED) emitMessage({ type: 'sessionEnded' });
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

export function createSocketNotifier(): Notifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  return {
    register: ({ apiUrl, token }) =>
      keepConnected(`${apiUrl.replace(/^http/, 'ws')}/live`, token, (message) =>
        listeners.forEach((listener) => listener(message)),
      ),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
