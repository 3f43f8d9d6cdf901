import type { Member } from '../../api/types';
import type { Reader } from '../database';
import type { LocalInspection, LocalRating, LocalTask } from '../rows';

export interface TaskCounts {
  /** Open or returned. */
  rework: number;
  overdue: number;
  inReview: number;
  /** Open or returned, and without a foreman. */
  unassigned: number;
}

/** An inspection started on this phone takes the id of the one that it joined on the server. */
export async function resolveInspectionId(reader: Reader, id: string): Promise<string> {
  const alias = await reader.getFirst<{ inspectionId: string }>(
    'SELECT inspectionId FROM inspectionAliases WHERE id = ?',
    [id],
  );
  return alias?.inspectionId ?? id;
}

/** The returned row's id differs from `id` when `id` is an alias. */
export async function getInspection(reader: Reader, id: string): Promise<LocalInspection | null> {
  const inspectionId = await resolveInspectionId(reader, id);
  return reader.getFirst('SELECT * FROM inspections WHERE id = ?', [inspectionId]);
}

/** Prefers this phone's own inspection while it has not yet joined another phone's. */
export function findInspectionInProgress(
  reader: Reader,
  areaId: string,
): Promise<LocalInspection | null> {
  return reader.getFirst(
    `SELECT * FROM inspections WHERE areaId = ? AND status = 'inProgress'
     ORDER BY isPending DESC, startedAt DESC LIMIT 1`,
    [areaId],
  );
}

export function listRatings(reader: Reader, inspectionId: string): Promise<LocalRating[]> {
  return reader.getAll('SELECT * FROM ratings WHERE inspectionId = ? ORDER BY pointId', [
    inspectionId,
  ]);
}

export function getTask(reader: Reader, id: string): Promise<LocalTask | null> {
  return reader.getFirst('SELECT * FROM tasks WHERE id = ?', [id]);
}

export async function listHolidayDates(reader: Reader): Promise<string[]> {
  const holidays = await reader.getAll<{ date: string }>('SELECT date FROM holidays ORDER BY date');
  return holidays.map(({ date }) => date);
}

export function getMember(reader: Reader, id: string): Promise<Member | null> {
  return reader.getFirst('SELECT * FROM members WHERE id = ?', [id]);
}

export function listMembers(reader: Reader): Promise<Member[]> {
  return reader.getAll('SELECT * FROM members ORDER BY name COLLATE NOCASE');
}

export async function countTasks(reader: Reader, today: string): Promise<TaskCounts> {
  const counts = await reader.getFirst<TaskCounts>(
    `SELECT count(*) FILTER (WHERE status <> 'inReview') AS rework,
            count(*) FILTER (WHERE status <> 'inReview' AND dueDate < ?) AS overdue,
            count(*) FILTER (WHERE status = 'inReview') AS inReview,
            count(*) FILTER (WHERE status <> 'inReview' AND foremanId IS NULL) AS unassigned
     FROM tasks WHERE status IN ('open', 'returned', 'inReview')`,
    [today],
  );
  return counts!;
}
