import type { ApiClient } from '../api/client';
import { pullPage } from '../api/sync';
import type { PullPage } from '../api/types';
import { getBerlinMonth } from '../domain/calendar';
import type { Transaction } from '../storage/database';
import type { LocalStore } from '../storage/localStore';
import { rebaseChanges } from '../storage/overlay/rebase';
import { pruneHistory } from '../storage/pruning';
import { beginFullLoad, finishFullLoad, writePulledRows } from '../storage/serverRows';
import { getSyncState, updateSyncState } from '../storage/syncState';
import { findTaskNotices, type TaskNotice } from './taskNotices';

/** Returns the number of acknowledged changes that the pulled rows now contain. */
async function deleteConfirmedChanges(transaction: Transaction, page: PullPage): Promise<number> {
  // After a restored backup the server's revision can be lower than an acknowledged one.
  if (page.reset) {
    await transaction.run('UPDATE outbox SET revision = ?1 WHERE revision > ?1', [page.revision]);
  }
  if (page.hasMore) return 0;
  return transaction.run("DELETE FROM outbox WHERE status = 'applied' AND revision <= ?", [
    page.revision,
  ]);
}

/** Stores the rows and the cursor together, so an interrupted pull resumes where it stopped. */
async function storePage(
  transaction: Transaction,
  { member, clock }: LocalStore,
  page: PullPage,
): Promise<TaskNotice[]> {
  const { lastSyncedAt, prunedMonth, revision } = await getSyncState(transaction);
  const month = getBerlinMonth(page.serverTime);
  const confirmedCount = await deleteConfirmedChanges(transaction, page);
  const hasRows = Object.values(page.rows).some((rows) => rows.length > 0);
  const isUnchanged = !hasRows && !page.reset && page.revision === revision;
  let notices: TaskNotice[] = [];

  if (!isUnchanged || confirmedCount > 0 || month !== prunedMonth) {
    await rebaseChanges(transaction, member, async () => {
      if (lastSyncedAt) notices = await findTaskNotices(transaction, page.rows.tasks, member.id);
      if (page.reset) await beginFullLoad(transaction);
      await writePulledRows(transaction, page.rows);
      if (page.hasMore) return;
      await finishFullLoad(transaction);
      if (month !== prunedMonth) await pruneHistory(transaction, month);
    });
  }
  await updateSyncState(transaction, {
    cursor: page.cursor,
    company: page.company,
    clockOffsetMs: clock.offsetMs,
    ...(page.hasMore
      ? { revision: null }
      : { revision: page.revision, lastSyncedAt: page.serverTime, prunedMonth: month }),
  });
  return notices;
}

/** Pulls every page. Must not overlap with a push or another pull. */
export async function pullRows(store: LocalStore, client: ApiClient): Promise<TaskNotice[]> {
  const notices: TaskNotice[] = [];
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await store.database.read(getSyncState);
    const page = await store.clock.measureOffset(() => pullPage(client, cursor));
    notices.push(...(await store.database.write((write) => storePage(write, store, page))));
    hasMore = page.hasMore;
  }
  return notices;
}
