import type { Transaction } from '../database';
import { listEntries, type OutboxEntry } from '../outbox';
import { restoreServerRows } from './backup';
import {
  overlayCompletion,
  overlayDiscard,
  overlayRating,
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
      return overlayRating(transaction, change, author);
    case 'completeInspection':
      return overlayCompletion(transaction, change, author, outcome?.inspectionId ?? null);
    case 'discardInspection':
      return overlayDiscard(transaction, change);
    default:
      return overlayTaskChange(transaction, change, author);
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
  for (const entry of await listEntries(transaction, ['held', 'queued', 'applied'])) {
    await overlayChange(transaction, entry, author);
  }
}
