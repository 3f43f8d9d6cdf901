import type { Task } from '../api/types';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rows';

export interface TaskNotice {
  kind: 'assigned' | 'returned' | 'reported';
  task: Task;
}

type TaskProgress = Pick<Task, 'id' | 'status' | 'attemptCount'>;

function getNoticeKind(
  task: Task,
  known: TaskProgress | undefined,
  memberId: string,
): TaskNotice['kind'] | null {
  if (known?.status === task.status && known.attemptCount === task.attemptCount) return null;
  if (task.foremanId !== memberId) return task.status === 'inReview' ? 'reported' : null;
  if (task.status === 'returned') return 'returned';
  return task.status === 'open' ? 'assigned' : null;
}

/** Compares `pulledTasks` with the stored ones, so call it before they are written. */
export async function findTaskNotices(
  reader: Reader,
  pulledTasks: Task[],
  memberId: string,
): Promise<TaskNotice[]> {
  const knownTasks = await reader.getAll<TaskProgress>(
    `SELECT id, status, attemptCount FROM tasks WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(pulledTasks.map((task) => task.id))],
  );
  const knownById = new Map(knownTasks.map((task) => [task.id, task]));
  return pulledTasks.flatMap((task) => {
    const kind = getNoticeKind(task, knownById.get(task.id), memberId);
    return kind ? [{ kind, task }] : [];
  });
}
