import { createSqlJsDatabases } from './sqlJsDatabases';

async function openWithTable(databases = createSqlJsDatabases()) {
  const database = await databases.open('member.db');
  await database.execAsync('CREATE TABLE note (text TEXT)');
  return database;
}

test('committed rows survive closing and reopening', async () => {
  const databases = createSqlJsDatabases();
  const database = await openWithTable(databases);
  await database.runAsync('INSERT INTO note VALUES (?)', ['saved']);

  await database.closeAsync();
  const reopened = await databases.open('member.db');

  expect(await reopened.getAllAsync('SELECT * FROM note', [])).toEqual([{ text: 'saved' }]);
});

test('closing drops an open transaction', async () => {
  const databases = createSqlJsDatabases();
  const database = await openWithTable(databases);
  await database.execAsync("BEGIN; INSERT INTO note VALUES ('uncommitted')");

  await database.closeAsync();
  const reopened = await databases.open('member.db');

  expect(await reopened.getFirstAsync('SELECT * FROM note', [])).toBeNull();
});

test('a failed transaction leaves no rows', async () => {
  const database = await openWithTable();

  const transaction = database.withTransactionAsync(async () => {
    await database.runAsync('INSERT INTO note VALUES (?)', ['partial']);
    throw new Error('disk full');
  });

  await expect(transaction).rejects.toThrow('disk full');
  expect(await database.getAllAsync('SELECT * FROM note', [])).toEqual([]);
});
