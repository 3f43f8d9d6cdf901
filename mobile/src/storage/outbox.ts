/** A change leaves the outbox only on the server's confirmation or by the user's own action. */
import type { Change, ChangeResult } from '../api/types';
import { listMediaKeys } from '../domain/changes';
import type { Reader, Transaction } from './database';
import { IN_JSON_ARRAY } from './rows';

/**
 * - `held`: can still be undone, and is not sent yet.
 * - `queued`: waits for the server's answer.
 * - `applied`: acknowledged, and kept until a pull has delivered its effect.
 * - `rejected`: refused, and kept until the user decides what to do.
 */
export type OutboxStatus = 'held' | 'queued' | 'applied' | 'rejected';

/** Names a change for the user, also after its area or task has left the phone. */
export interface Subject {
  title: string;
  location: string;
}

export interface OutboxEntry {
  sequence: number;
  id: string;
  /** The area or the task. Changes with the same `subjectId` are sent in order. */
  subjectId: string;
  subject: Subject;
  change: Change;
  mediaKeys: string[];
  status: OutboxStatus;
  /** The server's latest answer. */
  outcome: ChangeResult | null;
}

export type NewOutboxEntry = Pick<OutboxEntry, 'subjectId' | 'subject' | 'change' | 'status'>;

export async function insertEntry(transaction: Transaction, entry: NewOutboxEntry): Promise<void> {
  const { change, subjectId, subject, status } = entry;
  const jsonValues = [subject, change, listMediaKeys(change)].map((value) => JSON.stringify(value));
  await transaction.run(
    `INSERT INTO outbox (id, subjectId, status, subject, change, mediaKeys)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [change.id, subjectId, status, ...jsonValues],
  );
}

/** Returns the entries that have one of `statuses`, oldest first. */
export function listEntries(reader: Reader, statuses: OutboxStatus[]): Promise<OutboxEntry[]> {
  return reader.getAll(`SELECT * FROM outbox WHERE status ${IN_JSON_ARRAY} ORDER BY sequence`, [
    JSON.stringify(statuses),
  ]);
}

/** Counts the areas and tasks that have changes with one of `statuses`. */
export async function countSubjects(reader: Reader, statuses: OutboxStatus[]): Promise<number> {
  const row = await reader.getFirst<{ subjectCount: number }>(
    `SELECT count(DISTINCT subjectId) AS subjectCount FROM outbox WHERE status ${IN_JSON_ARRAY}`,
    [JSON.stringify(statuses)],
  );
  return row?.subjectCount ?? 0;
}

/** Replaces the change of the entry at `sequence` and queues it, keeping its position. */
export async function requeueEntry(
  transaction: Transaction,
  sequence: number,
  change: Change,
): Promise<void> {
  await transaction.run(
    `UPDATE outbox SET id = ?, change = ?, mediaKeys = ?, status = 'queued', outcome = NULL
     WHERE sequence = ?`,
    [change.id, JSON.stringify(change), JSON.stringify(listMediaKeys(change)), sequence],
  );
}

/** Returns how many of the entries `ids` had `status` and were deleted. */
export function deleteEntries(
  transaction: Transaction,
  ids: string[],
  status: OutboxStatus,
): Promise<number> {
  return transaction.run(`DELETE FROM outbox WHERE status = ? AND id ${IN_JSON_ARRAY}`, [
    status,
    JSON.stringify(ids),
  ]);
}

export async function releaseHeldEntries(transaction: Transaction): Promise<void> {
  await transaction.run("UPDATE outbox SET status = 'queued' WHERE status = 'held'");
}

/** `revision` is the one that a pull must reach to contain the applied changes. */
export async function recordOutcomes(
  transaction: Transaction,
  outcomes: ChangeResult[],
  revision: number | null,
): Promise<void> {
  await transaction.run(
    `UPDATE outbox
     SET outcome = result.value, revision = ?,
         status = iif(result.value ->> 'status' = 'deferred', 'queued', result.value ->> 'status')
     FROM json_each(?) AS result WHERE outbox.id = result.value ->> 'id'`,
    [revision, JSON.stringify(outcomes)],
  );
}

/**
 * Deletes the rejected ratings that an applied completion contains. The server has them as signed
 * work, so moving them into a new inspection would duplicate their tasks.
 */
export async function deleteSignedRejections(transaction: Transaction): Promise<void> {
  const isSameRating = ['pointId', 'ratedAt', 'result', 'note', 'photoKeys']
    .map((field) => `signed.value ->> '${field}' IS outbox.change ->> '${field}'`)
    .join(' AND ');
  await transaction.run(
    `DELETE FROM outbox WHERE status = 'rejected' AND change ->> 'type' = 'ratePoint' AND EXISTS (
       SELECT 1 FROM outbox AS completion, json_each(completion.change, '$.ratings') AS signed
       WHERE completion.subjectId = outbox.subjectId AND completion.status = 'applied'
         AND ${isSameRating}
     )`,
  );
}
