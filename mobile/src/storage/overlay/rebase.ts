import type { ChangeOf } from '../../api/types';
import type { Transaction } from '../database';
import { listEntries, type OutboxEntry } from '../outbox';
import { restoreServerRows } from './backup';
import {
  overlayCompletion,
  overlayDiscard,
  overlayRatings,
  overlayStart,
  type Author,
} from './inspections';
import { overlayTaskChange } from './tasks';

export function overlayChange(
  transaction: Transaction,
  { change, outcome }: Pick<OutboxEntry, 'change' | 'outcome'>,
  author: Author,
): Promise<void> {
  switch (change.type) {
    case 'startInspection':
      return overlayStart(transaction, change, author);
    case 'ratePoint':
      return overlayRatings(transaction, change.inspectionId, [change], author);
    case 'completeInspection':
      return overlayCompletion(transaction, change, author, outcome?.inspectionId ?? null);
    case 'discardInspection':
      return overlayDiscard(transaction, change);
    default:
      return overlayTaskChange(transaction, change, author);
  }
}

/** Consecutive ratings of one inspection, which are most of an outbox, share their statements. */
async function replayEntries(
  transaction: Transaction,
  entries: OutboxEntry[],
  author: Author,
): Promise<void> {
  let ratings: ChangeOf<'ratePoint'>[] = [];
  for (const [index, { change, outcome }] of entries.entries()) {
    if (change.type !== 'ratePoint') {
      await overlayChange(transaction, { change, outcome }, author);
      continue;
    }
    ratings.push(change);
    const next = entries[index + 1]?.change;
    if (next?.type === 'ratePoint' && next.inspectionId === change.inspectionId) continue;
    await overlayRatings(transaction, change.inspectionId, ratings, author);
    ratings = [];
  }
}

/**
 * Takes all local changes out of the tables, runs `updateServerRows`, and replays the outbox on
 * top. Afterwards the tables hold exactly the server's rows plus the changes that are not rejected.
 */
export async function rebaseChanges(
  transaction: Transaction,
  author: Author,
  updateServerRows?: () => Promise<void>,
): Promise<void> {
  await restoreServerRows(transaction);
  await updateServerRows?.();
  const entries = await listEntries(transaction, ['held', 'queued', 'applied']);
  await replayEntries(transaction, entries, author);
}
