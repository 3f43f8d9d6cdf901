import { buildStructure } from '../../../test/server/inspectionFixture';
import { Refusal } from '../../../test/server/memoryServer';
import { openEngine, openSeededEngine } from '../../../test/server/seededEngine';
import { getBackoffDelayMs } from './backoff';
import { UNDO_WINDOW_MS } from './commands';
import { summarizeOutbox } from './outboxSummary';
import { PUSH_DELAY_MS } from './scheduler';

const OK = { pointId: 'point-1', result: 'ok' } as const;

async function openWithFakeTimers() {
  const phone = await openSeededEngine({ rows: buildStructure() });
  jest.useFakeTimers();
  return phone;
}

function refusePushOnce(
  { server }: Awaited<ReturnType<typeof openSeededEngine>>,
  refusal: Refusal,
) {
  server.setHandler('POST /sync', ({ body }) => {
    if (server.listRequests('POST /sync').length === 1) throw refusal;
    return server.receiveChanges(body as never);
  });
}

afterEach(() => {
  jest.useRealTimers();
});

test('edits in quick succession share one push', async () => {
  const phone = await openWithFakeTimers();
  await phone.commands.ratePoint('area-1', OK);
  await phone.commands.ratePoint('area-1', { ...OK, pointId: 'point-2' });

  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

  expect(phone.server.listRequests('POST /sync')).toHaveLength(1);
  expect(phone.server.changes).toHaveLength(3);
});

test('after a 503 the outbox empties with no user action', async () => {
  const phone = await openWithFakeTimers();
  refusePushOnce(phone, new Refusal(503, 'service_unavailable'));
  await phone.commands.ratePoint('area-1', OK);

  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS + 1000);

  expect((await phone.read(summarizeOutbox)).waiting).toEqual([]);
  expect(phone.state.getState().error).toBeNull();
});

test('a retry waits as long as a 429 asks', async () => {
  const phone = await openWithFakeTimers();
  refusePushOnce(phone, new Refusal(429, 'rate_limited', { retryAfterSeconds: 30 }));
  await phone.commands.ratePoint('area-1', OK);

  await jest.advanceTimersByTimeAsync(29_000);
  const earlyCount = phone.server.changes.length;
  await jest.advanceTimersByTimeAsync(2000);

  expect([earlyCount, phone.server.changes.length]).toEqual([0, 2]);
});

test('neither failed attempts nor age remove a change', async () => {
  const phone = await openWithFakeTimers();
  phone.server.isReachable = false;
  await phone.commands.ratePoint('area-1', OK);
  await jest.advanceTimersByTimeAsync(3_600_000);
  phone.server.now = () => Date.parse('2027-03-01T08:00:00Z');

  phone.server.isReachable = true;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.changes).toMatchObject([{ type: 'startInspection' }, OK]);
});

test('reconnecting syncs without waiting for the backoff', async () => {
  const phone = await openWithFakeTimers();
  phone.server.isReachable = false;
  phone.scheduler.setConnected(false);
  await phone.commands.ratePoint('area-1', OK);
  await jest.advanceTimersByTimeAsync(600_000);

  phone.server.isReachable = true;
  phone.scheduler.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.server.changes).toHaveLength(2);
  expect(phone.state.getState().isOnline).toBe(true);
});

test('held ratings are sent when the undo window ends, and can then not be undone', async () => {
  const phone = await openWithFakeTimers();
  const changeIds = await phone.commands.rateRemainingOk('area-1');

  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS + PUSH_DELAY_MS);

  expect(phone.server.changes.map((change) => change.id)).toEqual([
    expect.anything(),
    ...changeIds,
  ]);
  expect(await phone.commands.undoRatings(changeIds)).toBe(false);
});

test('held ratings are sent after a restart', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.rateRemainingOk('area-1');
  await phone.close();

  await (await openEngine(phone.server, phone.adapters)).sync();

  expect(phone.server.changes).toHaveLength(3);
});

test.each([
  [1, 0, 500],
  [1, 1, 1000],
  [3, 1, 4000],
  [5000, 1, 60_000],
])('failure %d with jitter %d waits %d ms', (failureCount, random, expected) => {
  expect(getBackoffDelayMs(failureCount, random)).toBe(expected);
});
