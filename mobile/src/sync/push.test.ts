import {
  buildStructure,
  readInspection,
  recordDefect,
  signInspection,
} from '../../../test/server/inspectionFixture';
import { Refusal } from '../../../test/server/memoryServer';
import { buildInspection, buildPoint, buildTask, NOW } from '../../../test/server/rows';
import { openEngine, openSeededEngine } from '../../../test/server/seededEngine';
import { getInspection, getTask } from '../storage/queries/common';
import { summarizeOutbox } from './outboxSummary';

const OK = { pointId: 'point-1', result: 'ok' } as const;
const DAY_MS = 24 * 3_600_000;

function refuse(status: number, code: ConstructorParameters<typeof Refusal>[1]) {
  return () => {
    throw new Refusal(status, code);
  };
}

test('a 30-point inspection with 5 photos syncs in 8 requests, media first', async () => {
  const points = Array.from({ length: 30 }, (_, index) => buildPoint({ id: `point-${index}` }));
  const phone = await openSeededEngine({ rows: { ...buildStructure(), points } });
  for (const point of points.slice(10, 15)) await recordDefect(phone, point.id);
  await signInspection(phone);
  phone.server.requests.length = 0;

  await phone.sync();

  expect(phone.server.requests.map((request) => request.route)).toEqual([
    ...Array(6).fill('POST /media'),
    'POST /sync',
    'GET /sync',
  ]);
});

test("the announcement of the phone's own push causes no second pull", async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.ratePoint('area-1', OK);
  phone.server.requests.length = 0;
  phone.server.setHandler('POST /sync', ({ body }) => {
    const response = phone.server.receiveChanges(body as never);
    phone.server.putRows({});
    void phone.scheduler.pullNow(response.revision);
    return response;
  });

  await phone.sync();

  expect(phone.server.listRequests('GET /sync')).toHaveLength(1);
});

test('a disconnect between upload and push loses nothing', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const photoKey = await recordDefect(phone);
  phone.server.setHandler('POST /media', ({ body }) => {
    phone.server.isReachable = false;
    return body;
  });
  await phone.sync();
  await phone.close();
  phone.server.isReachable = true;

  await (await openEngine(phone.server, phone.adapters)).sync();

  expect(phone.server.uploadedKeys).toEqual([photoKey]);
  expect(phone.server.changes.at(-1)).toMatchObject({ photoKeys: [photoKey] });
});

test('a retry after a lost response repeats the same change ids', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.ratePoint('area-1', OK);
  phone.server.setHandler('POST /sync', refuse(504, 'service_unavailable'));

  await phone.sync();
  await phone.sync();

  const [first, second] = phone.server.listRequests('POST /sync');
  expect(second.body).toEqual(first.body);
});

test('a failing upload delays only its own inspection', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  phone.server.setHandler('POST /media', refuse(503, 'service_unavailable'));
  await recordDefect(phone);
  await signInspection(phone);
  await phone.commands.ratePoint('area-2', { pointId: 'point-3', result: 'ok' });

  await phone.sync();

  const { waiting } = await phone.read(summarizeOutbox);
  expect(waiting.map((group) => group.subjectId)).toEqual(['area-1']);
  expect(phone.server.changes.map((change) => change.type)).not.toContain('completeInspection');
});

test("a change that crashes the server does not hold up another area's", async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  phone.server.setHandler('POST /sync', ({ body }) => {
    if (JSON.stringify(body).includes('area-1')) throw new Refusal(500, 'service_unavailable');
    return phone.server.receiveChanges(body as never);
  });
  await phone.commands.ratePoint('area-1', OK);
  await phone.commands.ratePoint('area-2', { pointId: 'point-3', result: 'ok' });

  await phone.sync();

  expect((await phone.read(summarizeOutbox)).waiting).toMatchObject([{ subjectId: 'area-1' }]);
});

test("an inspection that joined another phone's is found under its old id", async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.ratePoint('area-1', OK);
  const ownId = (await phone.read(readInspection)).inspection.id;
  phone.server.putRows({ inspections: [buildInspection()] });
  phone.server.answerChange = ({ type }) => ({
    status: 'applied',
    inspectionId: type === 'startInspection' ? 'inspection-1' : null,
  });

  await phone.sync();

  expect(await phone.read((reader) => getInspection(reader, ownId))).toMatchObject({
    id: 'inspection-1',
  });
  expect((await phone.read(readInspection)).ratings).toMatchObject([OK]);
});

test('a rejected change stops looking applied, and is kept with its reason', async () => {
  const task = buildTask({ status: 'inReview' });
  const phone = await openSeededEngine({ rows: { tasks: [task] } });
  phone.server.answerChange = () => ({ status: 'rejected', code: 'task_status_changed' });
  await phone.commands.approveTask(task);

  await phone.sync();

  expect(await phone.read((reader) => getTask(reader, task.id))).toEqual({
    ...task,
    isPending: false,
  });
  const { rejections } = await phone.read(summarizeOutbox);
  expect(rejections).toMatchObject([{ code: 'task_status_changed' }]);
});

describe('ratings that arrive after a colleague has signed', () => {
  async function openLatePhone() {
    const phone = await openSeededEngine({ rows: buildStructure() });
    phone.server.answerChange = ({ type }) =>
      type === 'ratePoint'
        ? { status: 'rejected', code: 'inspection_completed' }
        : { status: 'applied' };
    await recordDefect(phone);
    return phone;
  }

  test('are not offered again when their own signed inspection is stored', async () => {
    const phone = await openLatePhone();
    await signInspection(phone);

    await phone.sync();

    expect((await phone.read(summarizeOutbox)).rejections).toEqual([]);
  });

  test('stay rejected when the signed inspection holds another rating of their point', async () => {
    const phone = await openLatePhone();
    await phone.sync();
    phone.server.answerChange = () => ({ status: 'applied' });
    await signInspection(phone);

    await phone.sync();

    const { rejections } = await phone.read(summarizeOutbox);
    expect(rejections).toMatchObject([{ changes: [{ pointId: 'point-1', result: 'deficient' }] }]);
  });
});

test('work recorded after the trial waits, and is sent after activation', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  phone.server.answerChange = () => ({ status: 'deferred', code: 'trial_expired' });
  await phone.commands.ratePoint('area-1', OK);
  await phone.sync();
  const beforeActivation = await phone.read(summarizeOutbox);

  phone.server.answerChange = () => ({ status: 'applied' });
  await phone.sync();

  expect(beforeActivation.isWaitingForActivation).toBe(true);
  expect((await phone.read(summarizeOutbox)).waiting).toEqual([]);
});

test('an image that the server lacks is uploaded again', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const key = await recordDefect(phone);
  phone.server.answerChange = ({ type }) =>
    type === 'ratePoint' && phone.server.uploadedKeys.length < 2
      ? { status: 'deferred', code: 'media_missing', missingMediaKeys: [key] }
      : { status: 'applied' };

  await phone.sync();
  await phone.sync();

  expect(phone.server.uploadedKeys).toEqual([key, key]);
  expect((await phone.read(summarizeOutbox)).waiting).toEqual([]);
});

test("a phone that runs a day fast stamps the server's time, also after an offline restart", async () => {
  const clock = { now: () => Date.parse(NOW) + DAY_MS };
  const phone = await openSeededEngine({ rows: buildStructure() }, { clock });
  await phone.close();
  const restarted = await openEngine(phone.server, phone.adapters);

  await restarted.commands.ratePoint('area-1', OK);

  expect((await restarted.read(readInspection)).ratings).toMatchObject([{ ratedAt: NOW }]);
});

test('queued photos upload after the document directory has moved', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const key = await recordDefect(phone);
  await phone.close();
  const movedFiles = await phone.adapters.openFileStore('moved-directory');
  for (const { name } of await phone.store.files.listFiles()) {
    await movedFiles.writeBytes(name, await phone.store.files.readBytes(name));
  }
  await phone.store.files.deleteAll();
  const adapters = { ...phone.adapters, openFileStore: async () => movedFiles };

  await (await openEngine(phone.server, adapters)).sync();

  expect(phone.server.uploadedKeys).toEqual([key]);
});
