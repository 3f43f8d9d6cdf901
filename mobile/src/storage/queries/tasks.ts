import { groupByProperty, type TaskSummary } from '../../domain/taskList';
import type { Reader } from '../database';
import { getReworkDraftKey } from '../drafts';

const SELECT_SUMMARIES = `
  SELECT id, propertyId, areaId, propertyName, areaName, pointLabel, note, photoKeys, photoMarks,
    foremanId, status, dueDate, doneAt, donePhotoKeys, returnReason, approvedAt, isPending,
    EXISTS (SELECT 1 FROM drafts WHERE key = '${getReworkDraftKey('')}' || tasks.id) AS hasDraft
  FROM tasks`;
const URGENCY_ORDER = 'ORDER BY dueDate, createdAt, foundAt, id';

/** The most urgent first. */
export function listUnfinishedTasks(reader: Reader): Promise<TaskSummary[]> {
  return reader.getAll(
    `${SELECT_SUMMARIES} WHERE status IN ('open', 'returned', 'inReview') ${URGENCY_ORDER}`,
  );
}

export function listApprovedTasks(reader: Reader): Promise<TaskSummary[]> {
  return reader.getAll(`${SELECT_SUMMARIES} WHERE status = 'approved'`);
}

/** The ids of the tasks in review, in the order of the task list. */
export async function listReviewQueue(reader: Reader): Promise<string[]> {
  const tasks = await reader.getAll<TaskSummary>(
    `${SELECT_SUMMARIES} WHERE status = 'inReview' ${URGENCY_ORDER}`,
  );
  return [...groupByProperty(tasks).values()].flat().map((task) => task.id);
}
