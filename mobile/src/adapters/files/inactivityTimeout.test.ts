import { runWithInactivityTimeout } from './inactivityTimeout';

function startEndlessTransfer(timeoutMs: number) {
  const transfer = jest.fn(() => new Promise(() => {}));
  void runWithInactivityTimeout(timeoutMs, transfer);
  const [signal, restartTimeout] = transfer.mock.calls[0];
  return { signal, restartTimeout };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stalled transfer is aborted', () => {
  const { signal } = startEndlessTransfer(1000);

  jest.advanceTimersByTime(1000);

  expect(signal.aborted).toBe(true);
});

test('a slow transfer continues while it makes progress', () => {
  const { signal, restartTimeout } = startEndlessTransfer(1000);

  jest.advanceTimersByTime(900);
  restartTimeout();
  jest.advanceTimersByTime(900);

  expect(signal.aborted).toBe(false);
});
