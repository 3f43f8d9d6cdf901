import type { Change } from '../api/types';

export const MAX_BATCH_SIZE = 500;
/** In characters of JSON. A longer change is sent alone, so that only it can be refused. */
export const MAX_BATCH_LENGTH = 500_000;

/** Splits `changes` into consecutive batches that stay within the server's limits. */
export function splitIntoBatches(changes: Change[]): Change[][] {
  const batches: Change[][] = [];
  let batchLength = 0;
  for (const change of changes) {
    const batch = batches.at(-1);
    const changeLength = JSON.stringify(change).length;
    if (batch && batch.length < MAX_BATCH_SIZE && batchLength + changeLength <= MAX_BATCH_LENGTH) {
      batch.push(change);
      batchLength += changeLength;
    } else {
      batches.push([change]);
      batchLength = changeLength;
    }
  }
  return batches;
}
