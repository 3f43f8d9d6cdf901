import type { ApiClient } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import { pushChanges } from '../api/sync';
import type { Change, ChangeResult } from '../api/types';
import type { Transaction } from '../storage/database';
import type { LocalStore } from '../storage/localStore';
import { requeueMedia } from '../storage/media';
import { deleteSignedRejections, recordOutcomes } from '../storage/outbox';
import { rebaseChanges } from '../storage/overlay/rebase';
import { updateSyncState } from '../storage/syncState';

/** Returns how many changes ended up under another inspection id than the phone's. */
async function recordInspectionIds(
  transaction: Transaction,
  changes: Change[],
  results: ChangeResult[],
): Promise<number> {
  let movedCount = 0;
  for (const [index, { inspectionId }] of results.entries()) {
    const change = changes[index];
    if (!inspectionId || !change || !('inspectionId' in change)) continue;
    if (inspectionId === change.inspectionId) continue;
    movedCount += 1;
    if (change.type !== 'startInspection') continue;
    await transaction.run('INSERT OR REPLACE INTO inspectionAliases VALUES (?, ?)', [
      change.inspectionId,
      inspectionId,
    ]);
  }
  return movedCount;
}

function storeResults(
  store: LocalStore,
  changes: Change[],
  results: ChangeResult[],
  revision: number | null,
): Promise<void> {
  return store.database.write(async (transaction) => {
    await recordOutcomes(transaction, results, revision);
    await deleteSignedRejections(transaction);
    await requeueMedia(
      transaction,
      results.flatMap((result) => result.missingMediaKeys ?? []),
    );
    await updateSyncState(transaction, { clockOffsetMs: store.clock.offsetMs });
    const movedCount = await recordInspectionIds(transaction, changes, results);
    if (movedCount > 0 || results.some((result) => result.status === 'rejected')) {
      await rebaseChanges(transaction, store.member);
    }
  });
}

/**
 * Sends one batch and stores the answers. Rejects when the batch should be sent again later.
 * Must not overlap with a pull or another push.
 */
export async function pushBatch(
  store: LocalStore,
  client: ApiClient,
  changes: Change[],
): Promise<void> {
  try {
    const response = await store.clock.measureOffset(() => pushChanges(client, changes));
    await storeResults(store, changes, response.results, response.revision);
    if (response.results.some((result) => result.code === 'media_missing')) {
      throw new ApiError(409, { code: 'media_missing', message: 'A change awaits its upload' });
    }
  } catch (error) {
    const [change] = changes;
    if (!change || changes.length > 1 || !hasErrorCode(error, 'too_large')) throw error;
    const result = { id: change.id, status: 'rejected', code: error.code } as const;
    await storeResults(store, changes, [result], null);
  }
}
