import type { Change, Task } from '../../api/types';
import { deleteDraft, getReworkDraftKey } from '../drafts';
import { createChangeHeader, enqueueChange, trimToNull, type CommandContext } from './enqueue';

interface ReworkInput {
  photoKeys: string[];
  note: string | null;
}

function enqueueTaskChange(context: CommandContext, task: Task, change: Change): Promise<void> {
  const subject = { title: task.pointLabel, location: `${task.areaName} · ${task.propertyName}` };
  return enqueueChange(context, { subjectId: task.id, subject, change, status: 'queued' });
}

export async function reportTaskDone(
  context: CommandContext,
  task: Task,
  { photoKeys, note }: ReworkInput,
): Promise<void> {
  await enqueueTaskChange(context, task, {
    ...createChangeHeader(context),
    type: 'reportTaskDone',
    taskId: task.id,
    photoKeys,
    note: trimToNull(note),
  });
  await deleteDraft(context.transaction, getReworkDraftKey(task.id));
}

/** `task` is the row that the reviewer saw, so a newer report is never approved unseen. */
export function approveTask(context: CommandContext, task: Task): Promise<void> {
  return enqueueTaskChange(context, task, {
    ...createChangeHeader(context),
    type: 'approveTask',
    taskId: task.id,
    attemptCount: task.attemptCount,
  });
}

export function returnTask(context: CommandContext, task: Task, reason: string): Promise<void> {
  return enqueueTaskChange(context, task, {
    ...createChangeHeader(context),
    type: 'returnTask',
    taskId: task.id,
    attemptCount: task.attemptCount,
    reason: reason.trim(),
  });
}
