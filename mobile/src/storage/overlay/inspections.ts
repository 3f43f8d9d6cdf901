/** What each inspection change looks like until a pull delivers the server's result. */
import type { Area, ChangeOf, Inspection, Member, Rating } from '../../api/types';
import type { Reader, Transaction } from '../database';
import { getInspection, resolveInspectionId } from '../queries/common';
import { overlayRows } from './backup';

export type Author = Pick<Member, 'id' | 'name'>;

type RatingValues = Omit<Rating, 'id' | 'inspectionId' | 'ratedById'>;

function buildRating(inspectionId: string, values: RatingValues, author: Author): Rating {
  return { ...values, id: `${inspectionId}:${values.pointId}`, inspectionId, ratedById: author.id };
}

/** Returns null when the member has lost access to the area. */
async function buildInspection(
  reader: Reader,
  { id, areaId, startedAt }: Pick<Inspection, 'id' | 'areaId' | 'startedAt'>,
  author: Author,
): Promise<Inspection | null> {
  const area = await reader.getFirst<Area>('SELECT * FROM areas WHERE id = ?', [areaId]);
  if (!area) return null;
  return {
    id,
    propertyId: area.propertyId,
    areaId,
    areaName: area.name,
    inspectorId: author.id,
    inspectorName: author.name,
    status: 'inProgress',
    checklist: [],
    startedAt,
    updatedAt: startedAt,
    completedAt: null,
    okCount: 0,
    deficientCount: 0,
    managerSignatureKey: null,
    contactName: null,
    contactSignatureKey: null,
  };
}

function overlayInspection(transaction: Transaction, inspection: Inspection): Promise<void> {
  return overlayRows(transaction, 'inspections', { id: inspection.id }, [inspection]);
}

export async function overlayStart(
  transaction: Transaction,
  change: ChangeOf<'startInspection'>,
  author: Author,
): Promise<void> {
  const id = await resolveInspectionId(transaction, change.inspectionId);
  const start = { id, areaId: change.areaId, startedAt: change.updatedAt };
  const inspection =
    (await getInspection(transaction, id)) ?? (await buildInspection(transaction, start, author));
  if (inspection?.status !== 'inProgress') return;
  const knownIds = new Set(inspection.checklist.map((item) => item.pointId));
  const addedItems = change.checklist.filter((item) => !knownIds.has(item.pointId));
  const checklist = [...inspection.checklist, ...addedItems];
  await overlayInspection(transaction, { ...inspection, checklist });
}

/** `changes` all name `inspectionId`. Of two for one point, the later stays. */
export async function overlayRatings(
  transaction: Transaction,
  inspectionId: string,
  changes: ChangeOf<'ratePoint'>[],
  author: Author,
): Promise<void> {
  const inspection = await getInspection(transaction, inspectionId);
  if (inspection?.status !== 'inProgress') return;
  if (!inspection.isPending) await overlayInspection(transaction, inspection);
  const rows = changes.map((change) => buildRating(inspection.id, change, author));
  const filter = { inspectionId: inspection.id, pointId: rows.map((row) => row.pointId) };
  await overlayRows(transaction, 'ratings', filter, rows);
}

/** Like the server, treats a second signed completion as an inspection of its own. */
export async function overlayCompletion(
  transaction: Transaction,
  change: ChangeOf<'completeInspection'>,
  author: Author,
  acknowledgedId: string | null,
): Promise<void> {
  const { areaId, startedAt, ratings, managerSignatureKey } = change;
  const pulledCopy = await transaction.getFirst(
    'SELECT id FROM inspections WHERE areaId = ? AND managerSignatureKey = ?',
    [areaId, managerSignatureKey],
  );
  if (pulledCopy) return;
  const named = await getInspection(transaction, change.inspectionId);
  const id = acknowledgedId ?? (named?.status === 'inProgress' ? named.id : change.id);
  const inspection = await buildInspection(transaction, { id, areaId, startedAt }, author);
  if (!inspection) return;
  const okCount = ratings.filter((rating) => rating.result === 'ok').length;
  await overlayInspection(transaction, {
    ...inspection,
    status: 'completed',
    checklist: ratings.map(({ pointId, label }) => ({ pointId, label })),
    updatedAt: change.updatedAt,
    completedAt: change.updatedAt,
    okCount,
    deficientCount: ratings.length - okCount,
    managerSignatureKey,
    contactName: change.contactName,
    contactSignatureKey: change.contactSignatureKey,
  });
  const rows = ratings.map((rating) => buildRating(id, rating, author));
  await overlayRows(transaction, 'ratings', { inspectionId: id }, rows);
}

export async function overlayDiscard(
  transaction: Transaction,
  change: ChangeOf<'discardInspection'>,
): Promise<void> {
  const inspection = await getInspection(transaction, change.inspectionId);
  if (inspection?.status !== 'inProgress') return;
  await overlayRows(transaction, 'inspections', { id: inspection.id }, []);
  await overlayRows(transaction, 'ratings', { inspectionId: inspection.id }, []);
}
