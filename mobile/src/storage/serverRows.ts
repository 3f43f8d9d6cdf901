/** Writes pulled rows. Call these inside `rebaseChanges`, while the tables hold no local change. */
import type { PullPage } from '../api/types';
import type { Transaction } from './database';
import { IN_JSON_ARRAY, upsertRows } from './rows';

type PulledRows = PullPage['rows'];

export const SYNCED_TABLES = [
  'members',
  'holidays',
  'templates',
  'properties',
  'recipients',
  'areas',
  'points',
  'inspections',
  'ratings',
  'tasks',
  'reports',
] as const satisfies readonly (keyof PulledRows)[];

/**
 * A full load replaces the rows only when its last page has arrived, so that the phone keeps
 * working with the old ones if the connection drops in between.
 */
export async function beginFullLoad(transaction: Transaction): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await transaction.run(`INSERT OR IGNORE INTO unconfirmedRows SELECT ?, id FROM ${table}`, [
      table,
    ]);
  }
}

/** Deletes the rows that the full load did not contain. Does nothing after any other pull. */
export async function finishFullLoad(transaction: Transaction): Promise<void> {
  if (!(await transaction.getFirst('SELECT 1 FROM unconfirmedRows LIMIT 1'))) return;
  for (const table of SYNCED_TABLES) {
    await transaction.run(
      `DELETE FROM ${table} WHERE id IN (SELECT id FROM unconfirmedRows WHERE entity = ?)`,
      [table],
    );
  }
  await transaction.run('DELETE FROM unconfirmedRows');
}

export async function writePulledRows(transaction: Transaction, rows: PulledRows): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const deletedIds = rows.tombstones
      .filter((row) => row.entity === table)
      .map((row) => row.rowId);
    if (deletedIds.length > 0) {
      await transaction.run(`DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(deletedIds),
      ]);
    }
    if (rows[table].length === 0) continue;
    await upsertRows(transaction, table, rows[table]);
    await transaction.run(`DELETE FROM unconfirmedRows WHERE entity = ? AND id ${IN_JSON_ARRAY}`, [
      table,
      JSON.stringify(rows[table].map((row) => row.id)),
    ]);
  }
}
