/**
 * Local changes are written straight into the tables that screens read. The server's version of
 * each affected row moves to a backup table, so that all local changes can be taken out again.
 */
import type { Transaction } from '../database';
import { IN_JSON_ARRAY, upsertRows } from '../rows';

const WORK_TABLES = ['inspections', 'ratings', 'tasks'] as const;

/**
 * Replaces the rows that match `filter` with `rows`, which are marked as pending. A column matches
 * its value in `filter`, or any item of an array.
 */
export async function overlayRows(
  transaction: Transaction,
  table: (typeof WORK_TABLES)[number],
  filter: Record<string, string | string[]>,
  rows: object[],
): Promise<void> {
  const condition = Object.keys(filter)
    .map((column) => `${column} ${IN_JSON_ARRAY}`)
    .join(' AND ');
  const parameters = Object.values(filter).map((value) => JSON.stringify([value].flat()));
  await transaction.run(
    `INSERT INTO ${table}Backup SELECT * FROM ${table} WHERE ${condition} AND isPending = 0`,
    parameters,
  );
  await transaction.run(`DELETE FROM ${table} WHERE ${condition}`, parameters);
  await upsertRows(
    transaction,
    table,
    rows.map((row) => ({ ...row, isPending: true })),
  );
}

export async function restoreServerRows(transaction: Transaction): Promise<void> {
  for (const table of WORK_TABLES) {
    await transaction.run(`DELETE FROM ${table} WHERE isPending = 1`);
    await transaction.run(`INSERT INTO ${table} SELECT * FROM ${table}Backup`);
    await transaction.run(`DELETE FROM ${table}Backup`);
  }
}
