/** What each task change looks like until a pull delivers the server's result. */
import type { ChangeOf, Task, TaskEvent } from '../../api/types';
import { needsRework } from '../../domain/taskStatus';
import type { Transaction } from '../database';
import { getTask } from '../queries/common';
import { overlayRows } from './backup';
import type { Author } from './inspections';

type TaskChange = ChangeOf<'reportTaskDone' | 'approveTask' | 'returnTask'>;

interface Transition {
  fields: Partial<Task>;
  event: Pick<TaskEvent, 'kind' | 'photoKeys' | 'note'>;
}

/** Returns null when the task has moved on, in which case the server rejects the change. */
function getTransition(task: Task, change: TaskChange): Transition | null {
  if (change.type === 'reportTaskDone') {
    if (!needsRework(task)) return null;
    return {
      fields: {
        status: 'inReview',
        attemptCount: task.attemptCount + 1,
        doneAt: change.updatedAt,
        donePhotoKeys: change.photoKeys,
        returnReason: null,
      },
      event: { kind: 'reported', photoKeys: change.photoKeys, note: change.note },
    };
  }
  if (task.status !== 'inReview' || task.attemptCount !== change.attemptCount) return null;
  if (change.type === 'approveTask') {
    return {
      fields: { status: 'approved', approvedAt: change.updatedAt },
      event: { kind: 'approved', photoKeys: [], note: null },
    };
  }
  return {
    fields: { status: 'returned', returnReason: change.reason },
    event: { kind: 'returned', photoKeys: [], note: change.reason },
  };
}

export async function overlayTaskChange(
  transaction: Transaction,
  change: TaskChange,
  author: Author,
): Promise<void> {
  const task = await getTask(transaction, change.taskId);
  const transition = task && getTransition(task, change);
  if (!task || !transition) return;
  const event: TaskEvent = {
    ...transition.event,
    id: change.id,
    occurredAt: change.updatedAt,
    memberName: author.name,
  };
  const row = { ...task, ...transition.fields, events: [...task.events, event] };
  await overlayRows(transaction, 'tasks', { id: task.id }, [row]);
}
