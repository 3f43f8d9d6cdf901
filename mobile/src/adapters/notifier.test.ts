import { createSocketNotifier } from './notifier';

class FakeSocket {
  static instances: FakeSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }
}

function register() {
  const notifier = createSocketNotifier();
  const listener = jest.fn();
  notifier.onMessage(listener);
  const unregister = notifier.register({ apiUrl: 'https://api.test', token: 'secret' });
  return { listener, unregister, socket: FakeSocket.instances[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

afterEach(() => {
  jest.useRealTimers();
});

test('the token is the first message, and not part of the URL', () => {
  const { socket } = register();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.test/live');
  expect(socket.send).toHaveBeenCalledWith('secret');
});

test('a revision reaches the listener', () => {
  const { socket, listener } = register();

  socket.onmessage?.({ data: '{"revision": 7}' });

  expect(listener).toHaveBeenCalledWith({ type: 'revision', revision: 7 });
});

test('close code 4401 reports the end of the session', () => {
  const { socket, listener } = register();

  socket.onclose?.({ code: 4401 });

  expect(listener).toHaveBeenCalledWith({ type: 'sessionEnded' });
});

test('a closed socket is opened again', () => {
  register().socket.onclose?.({ code: 1006 });

  jest.advanceTimersByTime(1000);

  expect(FakeSocket.instances).toHaveLength(2);
});

test('unregistering cancels a pending reconnect', () => {
  const { socket, unregister } = register();
  socket.onclose?.({ code: 1006 });

  unregister();
  jest.advanceTimersByTime(60_000);

  expect(FakeSocket.instances).toHaveLength(1);
});
