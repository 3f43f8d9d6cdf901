import { buildStructure, recordDefect } from '../../../test/server/inspectionFixture';
import { openEngine, openSeededEngine } from '../../../test/server/seededEngine';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

const ADD_COLUMN = 'ALTER TABLE areas ADD COLUMN floor TEXT';

async function closeWithUnsentWork() {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const photoKey = await recordDefect(phone);
  await phone.close();
  return { phone, photoKey, connection: await phone.adapters.databases.open('member-member-1.db') };
}

test('work queued before an app update is sent after it', async () => {
  const { phone, photoKey, connection } = await closeWithUnsentWork();

  await (await Database.open(connection, [...MIGRATIONS, ADD_COLUMN])).close();
  await (await openEngine(phone.server, phone.adapters)).sync();

  expect(phone.server.uploadedKeys).toEqual([photoKey]);
  expect(phone.server.changes).toMatchObject([{ type: 'startInspection' }, { type: 'ratePoint' }]);
});

test('a failed migration changes nothing and runs again', async () => {
  const { connection } = await closeWithUnsentWork();
  const failingMigration = `${ADD_COLUMN}; DELETE FROM outbox; SELECT * FROM noSuchTable`;
  await expect(Database.open(connection, [...MIGRATIONS, failingMigration])).rejects.toThrow();

  const database = await Database.open(connection, [...MIGRATIONS, ADD_COLUMN]);

  expect(await database.read((reader) => reader.getAll('SELECT id FROM outbox'))).toHaveLength(2);
});

test.each(['inspections', 'ratings', 'tasks'])(
  '%s has the columns of its backup',
  async (table) => {
    const { read } = await openSeededEngine();
    const listColumns = (name: string) =>
      read((reader) => reader.getAll('SELECT name FROM pragma_table_info(?)', [name]));

    expect(await listColumns(`${table}Backup`)).toEqual(await listColumns(table));
  },
);
