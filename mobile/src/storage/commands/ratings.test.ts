import { buildStructure, readInspection } from '../../../../test/server/inspectionFixture';
import { buildInspection, buildRating } from '../../../../test/server/rows';
import { openSeededEngine } from '../../../../test/server/seededEngine';
import { getDefectDraftKey, getDraft } from '../drafts';
import { listEntries } from '../outbox';

const OK = { pointId: 'point-1', result: 'ok' } as const;

test('the first rating starts an inspection with the active points as its checklist', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });

  await phone.commands.ratePoint('area-1', OK);

  const { inspection, ratings } = await phone.read(readInspection);
  expect(inspection).toMatchObject({ status: 'inProgress', isPending: true });
  expect(inspection.checklist.map((item) => item.pointId)).toEqual(['point-1', 'point-2']);
  expect(ratings).toMatchObject([{ ...OK, photoKeys: [], isPending: true }]);
});

test('two simultaneous first ratings share one inspection', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });

  await Promise.all([
    phone.commands.ratePoint('area-1', OK),
    phone.commands.ratePoint('area-1', { pointId: 'point-2', result: 'ok' }),
  ]);

  expect((await phone.read(readInspection)).ratings).toHaveLength(2);
});

test('a correction is stamped later than a rating from the future', async () => {
  const ratings = [buildRating({ ratedAt: '2027-01-14T08:00:00+00:00' })];
  const rows = { ...buildStructure(), inspections: [buildInspection()], ratings };
  const phone = await openSeededEngine({ rows });

  await phone.commands.ratePoint('area-1', { ...OK, result: 'deficient', note: 'Wet' });

  const [rating] = (await phone.read(readInspection)).ratings;
  expect(rating.ratedAt).toBe('2027-01-14T08:00:00.001Z');
});

test('a correction replaces the unsent rating of its point', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.commands.ratePoint('area-1', { ...OK, result: 'deficient', note: 'Wet' });

  await phone.commands.ratePoint('area-1', OK);
  await phone.sync();

  expect(phone.server.changes).toMatchObject([{ type: 'startInspection' }, OK]);
});

test('saving a defect deletes its draft', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const draftKey = getDefectDraftKey('point-1');
  await phone.commands.saveDraft(draftKey, { note: 'Wet' });

  await phone.commands.ratePoint('area-1', { ...OK, result: 'deficient', note: 'Wet' });

  expect(await phone.read((reader) => getDraft(reader, draftKey))).toBeNull();
});

test('a failed write rejects, and leaves neither a rating nor a change', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await phone.store.database.write((transaction) =>
    transaction.run(`CREATE TRIGGER failWrite BEFORE INSERT ON ratings
                     BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`),
  );

  await expect(phone.commands.ratePoint('area-1', OK)).rejects.toThrow('disk is full');

  expect((await phone.read(readInspection)).inspection).toBeNull();
  expect(await phone.read((reader) => listEntries(reader, ['queued']))).toEqual([]);
});

test('an area without points starts no inspection', async () => {
  const phone = await openSeededEngine({ rows: { ...buildStructure(), points: [] } });

  await expect(phone.commands.rateRemainingOk('area-1')).rejects.toThrow('no active points');

  expect((await phone.read(readInspection)).inspection).toBeNull();
});

describe('rating the remaining points', () => {
  async function rateRemaining() {
    const phone = await openSeededEngine({ rows: buildStructure() });
    await phone.commands.ratePoint('area-1', { ...OK, result: 'deficient', note: 'Wet' });
    return { phone, changeIds: await phone.commands.rateRemainingOk('area-1') };
  }

  test('leaves existing ratings alone', async () => {
    const { phone } = await rateRemaining();

    const { ratings } = await phone.read(readInspection);
    expect(ratings.map((rating) => rating.result)).toEqual(['deficient', 'ok']);
  });

  test('skips a point whose defect is half recorded', async () => {
    const phone = await openSeededEngine({ rows: buildStructure() });
    await phone.commands.saveDraft(getDefectDraftKey('point-1'), { note: 'Wet' });

    await phone.commands.rateRemainingOk('area-1');

    expect((await phone.read(readInspection)).ratings).toMatchObject([{ pointId: 'point-2' }]);
  });

  test('can be undone, because a sync holds the ratings back', async () => {
    const { phone, changeIds } = await rateRemaining();
    await phone.sync();

    expect(await phone.commands.undoRatings(changeIds)).toBe(true);

    expect((await phone.read(readInspection)).ratings).toMatchObject([{ pointId: 'point-1' }]);
    expect(phone.server.changes.map((change) => change.id)).not.toContain(changeIds[0]);
  });

  test('as the first action is undone together with the inspection that it started', async () => {
    const phone = await openSeededEngine({ rows: buildStructure() });
    const changeIds = await phone.commands.rateRemainingOk('area-1');
    await phone.sync();

    await phone.commands.undoRatings(changeIds);

    expect((await phone.read(readInspection)).inspection).toBeNull();
    expect(phone.server.changes).toEqual([]);
  });

  test('keeps its inspection on undo when a point was corrected meanwhile', async () => {
    const phone = await openSeededEngine({ rows: buildStructure() });
    const changeIds = await phone.commands.rateRemainingOk('area-1');
    await phone.commands.ratePoint('area-1', { ...OK, result: 'deficient', note: 'Wet' });

    await phone.commands.undoRatings(changeIds);

    expect((await phone.read(readInspection)).ratings).toMatchObject([{ note: 'Wet' }]);
  });
});
