import { ApiError } from '../../api/errors';
import type { Change, ChecklistItem, Inspection } from '../../api/types';
import type { Reader, Transaction } from '../database';
import type { OutboxStatus, Subject } from '../outbox';
import { findInspectionInProgress } from '../queries/common';
import { createChangeHeader, enqueueChange, type CommandContext } from './enqueue';

function getAreaSubject(reader: Reader, areaId: string): Promise<Subject | null> {
  return reader.getFirst(
    `SELECT areas.name AS title, properties.name AS location
     FROM areas JOIN properties ON properties.id = areas.propertyId WHERE areas.id = ?`,
    [areaId],
  );
}

/** The area orders the changes, so that a new inspection cannot overtake the previous one. */
export async function enqueueInspectionChange(
  context: CommandContext,
  { areaId, areaName }: Pick<Inspection, 'areaId' | 'areaName'>,
  change: Change,
  status: OutboxStatus = 'queued',
): Promise<void> {
  const subject = await getAreaSubject(context.transaction, areaId);
  await enqueueChange(context, {
    subjectId: areaId,
    subject: subject ?? { title: areaName, location: '' },
    change,
    status,
  });
}

/** Returns the area's inspection in progress, or queues the start of one with `status`. */
export async function openInspection(
  context: CommandContext,
  areaId: string,
  status: OutboxStatus = 'queued',
): Promise<Inspection> {
  const { transaction } = context;
  const running = await findInspectionInProgress(transaction, areaId);
  if (running) return running;
  const checklist = await transaction.getAll<ChecklistItem>(
    'SELECT id AS pointId, label FROM points WHERE areaId = ? AND active = 1 ORDER BY sortIndex',
    [areaId],
  );
  await enqueueInspectionChange(
    context,
    { areaId, areaName: '' },
    {
      ...createChangeHeader(context),
      type: 'startInspection',
      inspectionId: context.generateId(),
      areaId,
      checklist,
    },
    status,
  );
  const started = await findInspectionInProgress(transaction, areaId);
  if (started && checklist.length > 0) return started;
  throw new ApiError(404, { code: 'not_found', message: `Area ${areaId} has no active points` });
}

/**
 * Deletes the unsent ratings of `pointId`, or of all points, which the user is replacing or
 * discarding. Their photos then need no upload, and a broken one stops blocking the inspection.
 */
export async function deleteUnsentRatings(
  transaction: Transaction,
  inspection: Inspection,
  pointId: string | null,
): Promise<void> {
  await transaction.run(
    `DELETE FROM outbox
     WHERE subjectId = ?1 AND status IN ('held', 'queued') AND change ->> 'type' = 'ratePoint'
       AND (?3 IS NULL OR change ->> 'pointId' = ?3)
       AND change ->> 'inspectionId' IN (
         SELECT ?2 UNION SELECT id FROM inspectionAliases WHERE inspectionId = ?2
       )`,
    [inspection.areaId, inspection.id, pointId],
  );
}

/** Deletes each held start whose inspection no other change names. */
export async function deleteUnusedStarts(transaction: Transaction): Promise<void> {
  await transaction.run(
    `DELETE FROM outbox WHERE status = 'held' AND change ->> 'type' = 'startInspection'
       AND NOT EXISTS (
         SELECT 1 FROM outbox AS later
         WHERE later.subjectId = outbox.subjectId AND later.sequence > outbox.sequence
           AND later.change ->> 'inspectionId' = outbox.change ->> 'inspectionId'
       )`,
  );
}
