import { ApiError } from '../../api/errors';
import type { Inspection, PhotoMarks, RatingResult } from '../../api/types';
import { deleteDraft, getDefectDraftKey, getDraft } from '../drafts';
import { deleteEntries, type OutboxStatus } from '../outbox';
import { rebaseChanges } from '../overlay/rebase';
import { listRatings } from '../queries/common';
import { createChangeHeader, trimToNull, type CommandContext } from './enqueue';
import {
  deleteUnsentRatings,
  deleteUnusedStarts,
  enqueueInspectionChange,
  openInspection,
} from './inspectionQueue';

export interface RatingInput {
  pointId: string;
  result: RatingResult;
  note?: string | null;
  photoKeys?: string[];
  photoMarks?: PhotoMarks;
}

/** A correction must win over the rating that it replaces, even if that one's clock ran ahead. */
async function getRatingTime(
  { transaction, clock }: CommandContext,
  inspectionId: string,
  pointId: string,
): Promise<string> {
  const replaced = await transaction.getFirst<{ ratedAt: string }>(
    'SELECT ratedAt FROM ratings WHERE inspectionId = ? AND pointId = ?',
    [inspectionId, pointId],
  );
  const earliestTime = replaced ? Date.parse(replaced.ratedAt) + 1 : 0;
  return new Date(Math.max(clock.now(), earliestTime)).toISOString();
}

/** Returns the id of the queued change. */
export async function enqueueRating(
  context: CommandContext,
  inspection: Inspection,
  { pointId, result, note, photoKeys = [], photoMarks = {} }: RatingInput,
  status: OutboxStatus = 'queued',
): Promise<string> {
  const change = {
    ...createChangeHeader(context),
    type: 'ratePoint',
    inspectionId: inspection.id,
    pointId,
    result,
    note: trimToNull(note),
    photoKeys,
    photoMarks,
    ratedAt: await getRatingTime(context, inspection.id, pointId),
  } as const;
  await deleteUnsentRatings(context.transaction, inspection, pointId);
  await enqueueInspectionChange(context, inspection, change, status);
  return change.id;
}

export function isOnChecklist(inspection: Inspection, pointId: string): boolean {
  return inspection.checklist.some((item) => item.pointId === pointId);
}

/** Rates a point of the area's inspection in progress, which the first rating starts. */
export async function ratePoint(
  context: CommandContext,
  areaId: string,
  input: RatingInput,
): Promise<void> {
  const inspection = await openInspection(context, areaId);
  if (!isOnChecklist(inspection, input.pointId)) {
    const message = `Point ${input.pointId} is not on the checklist of ${inspection.id}`;
    throw new ApiError(404, { code: 'not_found', message });
  }
  await enqueueRating(context, inspection, input);
  await deleteDraft(context.transaction, getDefectDraftKey(input.pointId));
}

/**
 * Rates every unrated point that has no defect draft. Holds the ratings, and a start that they
 * need, back from the push. Returns the change ids that `undoRatings` takes.
 */
export async function rateRemainingOk(context: CommandContext, areaId: string): Promise<string[]> {
  const inspection = await openInspection(context, areaId, 'held');
  const ratings = await listRatings(context.transaction, inspection.id);
  const ratedIds = new Set(ratings.map((rating) => rating.pointId));
  const changeIds: string[] = [];
  for (const { pointId } of inspection.checklist.filter((item) => !ratedIds.has(item.pointId))) {
    if (await getDraft(context.transaction, getDefectDraftKey(pointId))) continue;
    changeIds.push(await enqueueRating(context, inspection, { pointId, result: 'ok' }, 'held'));
  }
  return changeIds;
}

/** Returns false when the ratings are no longer held back, and so may have been sent. */
export async function undoRatings(context: CommandContext, changeIds: string[]): Promise<boolean> {
  const deletedCount = await deleteEntries(context.transaction, changeIds, 'held');
  await deleteUnusedStarts(context.transaction);
  await rebaseChanges(context.transaction, context.member);
  return deletedCount > 0;
}
