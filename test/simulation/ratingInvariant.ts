/** Every saved rating is on the server, shown as rejected, replaced by a newer edit or discarded. */
import assert from 'node:assert/strict';

import type { PullPage, Rating } from '../../mobile/src/api/types';
import { resolveInspectionId } from '../../mobile/src/storage/queries/common';
import { isSameEdit, type Edit, type Ledger, type SavedRating } from './ledger';
import { countEvent } from './statistics';

/** Covers the error of the measured clock offset. Steps are a minute apart. */
const CLOCK_TOLERANCE_MS = 10_000;

export function describeRating(ledger: Ledger, rating: Rating): string {
  const photoKeys = rating.photoKeys.map((key) => ledger.resolveKey(key));
  return `${rating.pointId} ${rating.result} ${rating.note} ${photoKeys}`;
}

/** The server clamps a future stamp to the time of arrival, which is `savedAt` at the earliest. */
function canSupersede(edit: Edit, editTime: number, saved: SavedRating): boolean {
  if (edit.phone === saved.phone && edit.savedAt > saved.savedAt) return true;
  const earliestTime = Math.min(Date.parse(saved.rating.ratedAt), saved.savedAt);
  return editTime >= earliestTime - CLOCK_TOLERANCE_MS;
}

/** Maps each edit to the id under which the server keeps its inspection. */
async function resolveInspectionIds(ledger: Ledger): Promise<Map<Edit, string>> {
  const ids = new Map<Edit, string>();
  for (const edit of [...ledger.ratings, ...ledger.completions, ...ledger.discards]) {
    const { inspectionId } = 'rating' in edit ? edit.rating : edit;
    ids.set(edit, await edit.phone.read((reader) => resolveInspectionId(reader, inspectionId)));
  }
  return ids;
}

async function findOutcome(
  saved: SavedRating,
  ledger: Ledger,
  rows: PullPage['rows'],
  inspectionIds: Map<Edit, string>,
): Promise<string | null> {
  const { phone, rating } = saved;
  // A completion moves the ratings that its signer did not see into a new inspection.
  const mayHaveMoved = (edit: SavedRating): boolean =>
    ledger.completions.some(
      (completion) =>
        inspectionIds.get(completion) === inspectionIds.get(edit) &&
        !completion.ratings.some((row) => isSameEdit(row, edit.rating)),
    );
  const isInReach = (inspectionId: string | undefined): boolean =>
    inspectionId === inspectionIds.get(saved) || mayHaveMoved(saved);

  const isSigned = ledger.completions.some((completion) =>
    completion.ratings.some((row) => isSameEdit(row, rating)),
  );
  // The invariant on signed inspections covers it, under whichever id its completion was stored.
  if (isSigned) return 'signed';
  const isStored = rows.ratings.some(
    (row) =>
      describeRating(ledger, row) === describeRating(ledger, rating) &&
      (rating.note !== null || isInReach(row.inspectionId)),
  );
  if (isStored) return 'stored';
  const isRejected = (await phone.listRejectedChanges()).some(
    (change) => change.type === 'ratePoint' && isSameEdit(change, rating),
  );
  if (isRejected) return 'rejected';
  const isReplaced = ledger.ratings.some(
    (edit) =>
      edit !== saved &&
      edit.rating.pointId === rating.pointId &&
      (isInReach(inspectionIds.get(edit)) || mayHaveMoved(edit)) &&
      canSupersede(edit, Date.parse(edit.rating.ratedAt), saved),
  );
  if (isReplaced) return 'replaced';
  const isDiscarded = ledger.discards.some(
    (edit) =>
      edit.phone.user === phone.user &&
      rows.points.some((point) => point.id === rating.pointId && point.areaId === edit.areaId) &&
      isInReach(inspectionIds.get(edit)) &&
      canSupersede(edit, edit.stampedAt, saved),
  );
  return isDiscarded ? 'discarded' : null;
}

export async function assertRatingsAreAccountedFor(ledger: Ledger, rows: PullPage['rows']) {
  const inspectionIds = await resolveInspectionIds(ledger);
  for (const saved of ledger.ratings) {
    const outcome = await findOutcome(saved, ledger, rows, inspectionIds);
    assert.ok(outcome, `${saved.phone.name} lost the rating ${JSON.stringify(saved.rating)}`);
    countEvent(`rating ${outcome}`);
  }
}
