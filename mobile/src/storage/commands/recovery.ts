/** The user's ways forward from a rejected change or a broken image. */
import type { Change, Schemas } from '../../api/types';
import { deleteEntries, listEntries, requeueEntry, type OutboxEntry } from '../outbox';
import { rebaseChanges } from '../overlay/rebase';
import { listRatings } from '../queries/common';
import type { CommandContext } from './enqueue';
import { openInspection } from './inspectionQueue';
import { enqueueRating, isOnChecklist } from './ratings';

type MediaReplacement =
  | { newKey: string }
  /** `fallbackNote` is for a defect that would be left with neither photo nor note. */
  | { newKey: null; fallbackNote: string };

type RatingValues = Omit<Schemas['SignedRating'], 'label'>;

async function listRejected(context: CommandContext, changeIds: string[]): Promise<OutboxEntry[]> {
  const entries = await listEntries(context.transaction, ['rejected']);
  return entries.filter((entry) => changeIds.includes(entry.id));
}

export async function dismissRejected(context: CommandContext, changeIds: string[]): Promise<void> {
  await deleteEntries(context.transaction, changeIds, 'rejected');
}

/** Gives up a report whose only photo is broken, which puts its task back on the list. */
export async function withdrawQueued(context: CommandContext, changeIds: string[]): Promise<void> {
  await deleteEntries(context.transaction, changeIds, 'queued');
  await rebaseChanges(context.transaction, context.member);
}

/** The changes get new ids, because the server repeats its answer to a known one. */
export async function retryRejected(context: CommandContext, changeIds: string[]): Promise<void> {
  for (const { sequence, change } of await listRejected(context, changeIds)) {
    await requeueEntry(context.transaction, sequence, { ...change, id: context.generateId() });
  }
  await rebaseChanges(context.transaction, context.member);
}

/**
 * Moves rejected ratings of the area `areaId` into its inspection in progress, or a new one. A rating
 * stays rejected if its point has since been deleted or rated again.
 */
export async function moveRatingsToNewInspection(
  context: CommandContext,
  areaId: string,
  changeIds: string[],
): Promise<void> {
  const entries = await listRejected(context, changeIds);
  const inspection = await openInspection(context, areaId);
  const ratings = await listRatings(context.transaction, inspection.id);
  const canMove = ({ pointId, ratedAt }: RatingValues): boolean =>
    isOnChecklist(inspection, pointId) &&
    !ratings.some((rating) => rating.pointId === pointId && rating.ratedAt > ratedAt);
  for (const { change } of entries) {
    if (change.type === 'ratePoint') {
      if (!canMove(change)) continue;
      await enqueueRating(context, inspection, change);
    }
    await dismissRejected(context, [change.id]);
  }
}

function replaceInRating<Values extends RatingValues>(
  rating: Values,
  oldKey: string,
  replacement: MediaReplacement,
): Values {
  if (!rating.photoKeys.includes(oldKey)) return rating;
  const photoKeys = replaceKey(rating.photoKeys, oldKey, replacement);
  const { [oldKey]: _removedMarks, ...photoMarks } = rating.photoMarks;
  const needsNote = replacement.newKey === null && photoKeys.length === 0;
  const note = rating.note ?? (needsNote ? replacement.fallbackNote : null);
  return { ...rating, photoKeys, photoMarks, note };
}

function replaceKey(keys: string[], oldKey: string, { newKey }: MediaReplacement): string[] {
  return keys.map((key) => (key === oldKey ? newKey : key)).filter((key) => key !== null);
}

function replaceInChange(change: Change, oldKey: string, replacement: MediaReplacement): Change {
  switch (change.type) {
    case 'ratePoint':
      return replaceInRating(change, oldKey, replacement);
    case 'reportTaskDone':
      return { ...change, photoKeys: replaceKey(change.photoKeys, oldKey, replacement) };
    case 'completeInspection': {
      const { managerSignatureKey: managerKey, contactSignatureKey: contactKey } = change;
      return {
        ...change,
        ratings: change.ratings.map((rating) => replaceInRating(rating, oldKey, replacement)),
        managerSignatureKey: managerKey === oldKey ? (replacement.newKey ?? oldKey) : managerKey,
        contactSignatureKey: contactKey === oldKey ? replacement.newKey : contactKey,
      };
    }
    default:
      return change;
  }
}

/** Replaces or removes a missing or invalid image in every change that waits for it. */
export async function replaceMedia(
  context: CommandContext,
  oldKey: string,
  replacement: MediaReplacement,
): Promise<void> {
  const entries = await listEntries(context.transaction, ['queued']);
  for (const { sequence, change } of entries.filter((entry) => entry.mediaKeys.includes(oldKey))) {
    await requeueEntry(context.transaction, sequence, replaceInChange(change, oldKey, replacement));
  }
  await rebaseChanges(context.transaction, context.member);
}
