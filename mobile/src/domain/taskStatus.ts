import type { Task } from '../api/types';
import { getBerlinDate } from './calendar';

export function needsRework({ status }: Pick<Task, 'status'>): boolean {
  return status === 'open' || status === 'returned';
}

export function isOverdue(task: Pick<Task, 'status' | 'dueDate'>, today: string): boolean {
  return needsRework(task) && today > task.dueDate;
}

/** Whether the latest report of completion was made by the due date. */
export function isDoneOnTime({ doneAt, dueDate }: Pick<Task, 'doneAt' | 'dueDate'>): boolean {
  return doneAt !== null && getBerlinDate(doneAt) <= dueDate;
}
