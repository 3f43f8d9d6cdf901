import {
  buildStructure,
  readInspection,
  recordDefect,
} from '../../../../test/server/inspectionFixture';
import { NOW } from '../../../../test/server/rows';
import { openSeededEngine } from '../../../../test/server/seededEngine';
import { listEntries } from '../outbox';

async function rejectDefect() {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const photoKey = await recordDefect(phone);
  phone.server.answerChange = () => ({ status: 'rejected', code: 'inspection_discarded' });
  await phone.sync();
  phone.server.now = () => Date.parse(NOW) + 60_000;
  const listRejected = () => phone.read((reader) => listEntries(reader, ['rejected']));
  return { phone, photoKey, listRejected, changeIds: (await listRejected()).map(({ id }) => id) };
}

test('rejected ratings move into a new inspection with their photos', async () => {
  const { phone, photoKey, changeIds, listRejected } = await rejectDefect();

  await phone.commands.moveRatingsToNewInspection('area-1', changeIds);

  expect((await phone.read(readInspection)).ratings).toMatchObject([{ photoKeys: [photoKey] }]);
  expect(await listRejected()).toEqual([]);
});

test('a rejected rating does not overwrite a newer one, and is kept', async () => {
  const { phone, changeIds, listRejected } = await rejectDefect();
  const newerKey = await recordDefect(phone);

  await phone.commands.moveRatingsToNewInspection('area-1', changeIds);

  expect((await phone.read(readInspection)).ratings).toMatchObject([{ photoKeys: [newerKey] }]);
  expect(await listRejected()).toMatchObject([{ change: { type: 'ratePoint' } }]);
});
