import type { Inspection, Rating, Schemas } from '../../api/types';
import { deleteDraft, getDefectDraftKey, getSignatureDraftKey } from '../drafts';
import { releaseHeldEntries } from '../outbox';
import { getInspection } from '../queries/common';
import { createChangeHeader, trimToNull, type CommandContext } from './enqueue';
import { deleteUnsentRatings, enqueueInspectionChange } from './inspectionQueue';

export interface CompletionInput {
  /** The inspection and its ratings as the signer saw them. */
  inspection: Inspection;
  ratings: Rating[];
  managerSignatureKey: string;
  contactName: string | null;
  contactSignatureKey: string | null;
}

function getSignedRatings({ inspection, ratings }: CompletionInput): Schemas['SignedRating'][] {
  const ratingByPointId = new Map(ratings.map((rating) => [rating.pointId, rating]));
  return inspection.checklist.map(({ pointId, label }) => {
    const rating = ratingByPointId.get(pointId);
    if (!rating) throw new Error(`ratings has no rating for point ${pointId}`);
    const { result, note, photoKeys, photoMarks, ratedAt } = rating;
    return { pointId, label, result, note, photoKeys, photoMarks, ratedAt };
  });
}

export async function completeInspection(
  context: CommandContext,
  input: CompletionInput,
): Promise<void> {
  const { inspection } = input;
  await releaseHeldEntries(context.transaction);
  await enqueueInspectionChange(context, inspection, {
    ...createChangeHeader(context),
    type: 'completeInspection',
    inspectionId: inspection.id,
    areaId: inspection.areaId,
    startedAt: inspection.startedAt,
    ratings: getSignedRatings(input),
    managerSignatureKey: input.managerSignatureKey,
    contactName: trimToNull(input.contactName),
    contactSignatureKey: input.contactSignatureKey,
  });
  await deleteDrafts(context, inspection);
}

export async function discardInspection(
  context: CommandContext,
  inspectionId: string,
): Promise<void> {
  const { transaction } = context;
  const inspection = await getInspection(transaction, inspectionId);
  if (inspection?.status !== 'inProgress') return;
  // The server lets a phone that joined the inspection discard it under the phone's own id.
  const alias = await transaction.getFirst<{ id: string }>(
    'SELECT id FROM inspectionAliases WHERE inspectionId = ?',
    [inspection.id],
  );
  await deleteUnsentRatings(transaction, inspection, null);
  await enqueueInspectionChange(context, inspection, {
    ...createChangeHeader(context),
    type: 'discardInspection',
    inspectionId: alias?.id ?? inspection.id,
  });
  await deleteDrafts(context, inspection);
}

async function deleteDrafts(context: CommandContext, inspection: Inspection): Promise<void> {
  const defectKeys = inspection.checklist.map((item) => getDefectDraftKey(item.pointId));
  await deleteDraft(context.transaction, getSignatureDraftKey(inspection.areaId), ...defectKeys);
}
