import type { Inspection, Rating, Task } from '../api/types';
import { encodeValue } from './columns';
import type { Transaction } from './database';

interface Pending {
  /** The row includes a local change that no pull has confirmed yet. */
  isPending: boolean;
}

export type LocalInspection = Inspection & Pending;
export type LocalRating = Rating & Pending;
export type LocalTask = Task & Pending;

/** Matches the items of the JSON array that is bound to its parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/**
 * Inserts or replaces `rows`, which all have the same fields, in one statement. Fields without a
 * column are ignored, so a newer server can add fields.
 */
export async function upsertRows(
  transaction: Transaction,
  table: string,
  rows: readonly object[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const tableColumns = await transaction.getAll<{ name: string }>(`PRAGMA table_info(${table})`);
  const columns = tableColumns.map(({ name }) => name).filter((name) => name in firstRow);
  const values = (rows as Record<string, unknown>[]).map((row) =>
    columns.map((column) => encodeValue(column, row[column])),
  );
  await transaction.run(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(values)],
  );
}
