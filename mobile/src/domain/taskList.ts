import type { Task } from '../api/types';
import { getBerlinMonth } from './calendar';
import { isOverdue, needsRework } from './taskStatus';

export type TaskFilter = 'open' | 'overdue' | 'inReview' | 'unassigned' | 'done';

export interface TaskSummary extends Omit<
  Task,
  'events' | 'ratingId' | 'inspectionId' | 'pointId' | 'foundAt' | 'createdAt' | 'attemptCount'
> {
  isPending?: boolean;
  /** Whether the foreman has started a report on this phone and not sent it. */
  hasDraft?: boolean;
}

export function formatLocation(task: Pick<Task, 'propertyName' | 'areaName'>): string {
  return `${task.propertyName} · ${task.areaName}`;
}

export function matchesFilter(task: TaskSummary, filter: TaskFilter, today: string): boolean {
  switch (filter) {
    case 'open':
      return needsRework(task);
    case 'overdue':
      return isOverdue(task, today);
    case 'inReview':
      return task.status === 'inReview';
    case 'unassigned':
      return needsRework(task) && task.foremanId === null;
    case 'done':
      return task.status === 'approved';
  }
}

/** Groups keep the order of their first task. */
function groupTasks(
  tasks: readonly TaskSummary[],
  getKey: (task: TaskSummary) => string,
): Map<string, TaskSummary[]> {
  const groups = new Map<string, TaskSummary[]>();
  for (const task of tasks) {
    const key = getKey(task);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(task);
  }
  return groups;
}

export function groupByProperty(tasks: readonly TaskSummary[]): Map<string, TaskSummary[]> {
  return groupTasks(tasks, (task) => task.propertyId);
}

/** Takes approved tasks, and puts the newest approval first. */
export function groupByApprovalMonth(tasks: readonly TaskSummary[]): Map<string, TaskSummary[]> {
  const getApprovalTime = (task: TaskSummary): number => Date.parse(task.approvedAt!);
  const sorted = [...tasks].sort(
    (first, second) => getApprovalTime(second) - getApprovalTime(first),
  );
  return groupTasks(sorted, (task) => getBerlinMonth(getApprovalTime(task)));
}

/** Adds the tasks of `fetched` that the phone lacks. The phone's copy may hold unsynced work. */
export function mergeTasks(
  local: readonly TaskSummary[],
  fetched: readonly TaskSummary[],
): TaskSummary[] {
  const localIds = new Set(local.map((task) => task.id));
  return [...local, ...fetched.filter((task) => !localIds.has(task.id))];
}

/** The task after `taskId` in `queue`, wrapping around; null when there is no other. */
export function findNextTaskId(queue: readonly string[], taskId: string): string | null {
  const nextId = queue[(queue.indexOf(taskId) + 1) % queue.length];
  return nextId === undefined || nextId === taskId ? null : nextId;
}
