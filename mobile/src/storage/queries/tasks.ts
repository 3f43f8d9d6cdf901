import { groupByProperty, type TaskSummary } from '../../domain/taskList';
import type { Reader } from '../database';

const SELECT_SUMMARIES = `
  SELECT id, propertyId, areaId, propertyName, areaName, pointLabel, note, photoKeys, photoMarks,
    foremanId, status, dueDate, doneAt, donePhotoKeys, returnReason, approvedAt, isPending
  FROM tasks`;
const URGENCY_ORDER = 'ORDER BY dueDate, createdAt, foundAt, id';

/** Every task on the phone, the most urgent first. */
export function listTasks(reader: Reader): Promise<TaskSummary[]> {
  return reader.getAll(`${SELECT_SUMMARIES} ${URGENCY_ORDER}`);
}

/** The ids of the tasks in review, in the order of the task list. */
export async function listReviewQueue(reader: Reader): Promise<string[]> {
  const tasks = await reader.getAll<TaskSummary>(
    `${SELECT_SUMMARIES} WHERE status = 'inReview' ${URGENCY_ORDER}`,
  );
  return [...groupByProperty(tasks).values()].flat().map((task) => task.id);
}
