import type { Company } from '../api/types';
import type { Reader, Transaction } from './database';

interface StoredSyncState {
  /** Null makes the next pull a full load. */
  cursor: string | null;
  /** The company revision that the rows have reached. Null while a pull is unfinished. */
  revision: number | null;
  company: Company | null;
  /** Null until the first pull has finished. */
  lastSyncedAt: string | null;
  prunedMonth: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export async function getSyncState(reader: Reader): Promise<StoredSyncState> {
  return (await reader.getFirst<StoredSyncState>('SELECT * FROM syncState'))!;
}

export async function updateSyncState(
  transaction: Transaction,
  fields: Partial<StoredSyncState>,
): Promise<void> {
  const assignments = Object.keys(fields).map((column) => `${column} = ?1 ->> '${column}'`);
  await transaction.run(`UPDATE syncState SET ${assignments.join(', ')}`, [JSON.stringify(fields)]);
}
