import {
  buildStructure,
  readInspection,
  recordDefect,
  signInspection,
} from '../../../../test/server/inspectionFixture';
import { buildInspection, buildRating, NOW } from '../../../../test/server/rows';
import { openSeededEngine } from '../../../../test/server/seededEngine';

const SIGNATURES = { managerSignatureKey: 'mine', contactName: ' ', contactSignatureKey: null };

test('a signed inspection shows as completed before it syncs', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await recordDefect(phone);

  await signInspection(phone);

  expect((await phone.read(readInspection)).inspection).toMatchObject({
    status: 'completed',
    completedAt: NOW,
    okCount: 1,
    deficientCount: 1,
    isPending: true,
  });
});

test('an inspection with an unrated point cannot be signed', async () => {
  const { commands } = await openSeededEngine({ rows: buildStructure() });

  const signing = commands.completeInspection({
    ...SIGNATURES,
    inspection: buildInspection(),
    ratings: [],
  });

  await expect(signing).rejects.toThrow('no rating for point point-1');
});

test('signing an inspection that a colleague has completed leaves theirs unchanged', async () => {
  const theirs = buildInspection({ status: 'completed', managerSignatureKey: 'theirs' });
  const phone = await openSeededEngine({ rows: { ...buildStructure(), inspections: [theirs] } });

  await phone.commands.completeInspection({
    ...SIGNATURES,
    inspection: buildInspection(),
    ratings: [buildRating()],
  });

  const rows = await phone.read((reader) =>
    reader.getAll('SELECT managerSignatureKey, contactName FROM inspections ORDER BY 1'),
  );
  expect(rows).toEqual([
    { managerSignatureKey: 'mine', contactName: null },
    { managerSignatureKey: 'theirs', contactName: null },
  ]);
});

test('a discarded inspection disappears, and its photos are not uploaded', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  await recordDefect(phone);

  await phone.commands.discardInspection((await phone.read(readInspection)).inspection.id);
  await phone.sync();

  expect((await phone.read(readInspection)).inspection).toBeNull();
  expect(phone.server.uploadedKeys).toEqual([]);
});
