import { buildStructure, readInspection } from '../../../test/server/inspectionFixture';
import { Refusal } from '../../../test/server/memoryServer';
import { buildArea, buildInspection, buildRating, buildTask } from '../../../test/server/rows';
import { openEngine, openSeededEngine } from '../../../test/server/seededEngine';
import type { Reader } from '../storage/database';

const DEFECT = { pointId: 'point-1', result: 'deficient', note: 'Wet' } as const;
const RUNNING = { ...buildStructure(), inspections: [buildInspection()], ratings: [buildRating()] };

const listIds = (table: string) => async (reader: Reader) =>
  (await reader.getAll<{ id: string }>(`SELECT id FROM ${table} ORDER BY id`)).map(({ id }) => id);

test('pulled rows read back as the server sent them', async () => {
  const task = buildTask({ photoKeys: ['a'], photoMarks: { a: [] }, note: '["not a list"] 🧹' });

  const { read } = await openSeededEngine({ rows: { tasks: [task] } });

  const rows = await read((reader) => reader.getAll('SELECT * FROM tasks'));
  expect(rows).toEqual([{ ...task, isPending: false }]);
});

test('a field that this version does not know is ignored', async () => {
  const { read } = await openSeededEngine({ rows: { areas: [buildArea({ floor: 2 } as object)] } });

  expect(await read(listIds('areas'))).toEqual(['area-1']);
});

test('a pull does not overwrite a pending rating', async () => {
  const phone = await openSeededEngine({ rows: RUNNING });
  await phone.commands.ratePoint('area-1', DEFECT);
  phone.server.putRows({ ratings: [buildRating({ note: 'From another phone' })] });

  await phone.scheduler.pullNow();

  expect((await phone.read(readInspection)).ratings).toMatchObject([
    { ...DEFECT, isPending: true },
  ]);
});

test('a pull keeps the latest pending rating of each point in its own inspection', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.ratePoint('area-2', { pointId: 'point-3', result: 'ok' });
  await phone.commands.ratePoint('area-1', { pointId: 'point-1', result: 'ok' });
  await phone.sync();
  await phone.commands.ratePoint('area-1', DEFECT);
  await phone.commands.ratePoint('area-1', { pointId: 'point-2', result: 'ok' });
  await phone.commands.ratePoint('area-2', { ...DEFECT, pointId: 'point-3' });
  // The page has rows, but lacks the acknowledged changes.
  phone.server.setHandler('GET /sync', () => ({ ...phone.server.getPage(null), reset: false }));

  await phone.scheduler.pullNow();

  expect((await phone.read(readInspection)).ratings).toMatchObject([
    DEFECT,
    { pointId: 'point-2', result: 'ok' },
  ]);
});

test('an acknowledged rating stays shown until a pull contains it', async () => {
  const phone = await openSeededEngine({ rows: RUNNING });
  await phone.commands.ratePoint('area-1', DEFECT);
  await phone.sync();
  const beforePull = await phone.read(readInspection);

  phone.server.putRows({ ratings: [buildRating(DEFECT)] });
  await phone.sync();

  expect(beforePull.ratings).toMatchObject([{ ...DEFECT, isPending: true }]);
  expect(await phone.read(readInspection)).toMatchObject({
    inspection: { isPending: false },
    ratings: [{ ...DEFECT, isPending: false }],
  });
});

test('a tombstone deletes its row', async () => {
  const phone = await openSeededEngine({ rows: RUNNING });
  phone.server.putRows({ tombstones: [{ entity: 'ratings', rowId: 'rating-1' }] });

  await phone.sync();

  expect(await phone.read(listIds('ratings'))).toEqual([]);
});

test('a revision that the phone has reached causes no request', async () => {
  const phone = await openSeededEngine();

  await phone.scheduler.pullNow(phone.server.revision);

  expect(phone.server.listRequests('GET /sync')).toHaveLength(1);
});

describe('a full load', () => {
  /** Its first page holds `area-2` and `area-3`, and its second page fails. */
  async function interruptFullLoad() {
    const phone = await openSeededEngine({ rows: buildStructure() });
    const { server } = phone;
    const emptyPage = server.getPage(String(server.revision));
    const areas = [buildArea({ id: 'area-2' }), buildArea({ id: 'area-3' })];
    await phone.commands.ratePoint('area-1', DEFECT);
    server.setHandler('GET /sync', ({ params }) => {
      if (params.since === 'page-2') throw new Refusal(503, 'service_unavailable');
      const rows = { ...emptyPage.rows, areas };
      return { ...emptyPage, reset: true, hasMore: true, cursor: 'page-2', rows };
    });
    await phone.scheduler.pullNow();
    await phone.close();
    server.setHandler('GET /sync', () => emptyPage);
    return openEngine(server, phone.adapters);
  }

  test('keeps the old rows until its last page', async () => {
    const phone = await interruptFullLoad();

    expect(await phone.read(listIds('areas'))).toEqual(['area-1', 'area-2', 'area-3']);
  });

  test('resumes after a restart, and removes the rows that it did not contain', async () => {
    const phone = await interruptFullLoad();

    await phone.scheduler.pullNow();

    expect(phone.server.requests.at(-1)?.params.since).toBe('page-2');
    expect(await phone.read(listIds('areas'))).toEqual(['area-2', 'area-3']);
  });

  test('keeps unsent work in an area that the member has lost', async () => {
    const phone = await interruptFullLoad();

    await phone.scheduler.pullNow();

    expect(await phone.read(listIds('outbox'))).toHaveLength(2);
  });
});

test("a new month prunes old work, but not an area's latest inspection or an open task", async () => {
  const buildCompleted = (id: string, completedAt: string) =>
    buildInspection({ id, status: 'completed', completedAt });
  const phone = await openSeededEngine({
    rows: {
      inspections: [
        buildCompleted('older', '2027-01-04T08:00:00Z'),
        buildCompleted('latest', '2027-01-11T08:00:00Z'),
      ],
      ratings: [buildRating({ inspectionId: 'older' })],
      tasks: [
        buildTask({ id: 'open' }),
        buildTask({ id: 'approved', status: 'approved', approvedAt: '2027-01-12T08:00:00Z' }),
      ],
    },
  });
  phone.server.now = () => Date.parse('2027-01-31T23:30:00Z');

  await phone.sync();

  expect(await phone.read(listIds('inspections'))).toEqual(['latest']);
  expect(await phone.read(listIds('ratings'))).toEqual([]);
  expect(await phone.read(listIds('tasks'))).toEqual(['open']);
});
