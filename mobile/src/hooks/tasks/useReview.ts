import type { Task } from '../../api/types';
import { useCommands } from '../useCommands';
import { useDraft } from '../useDraft';

interface Review {
  /** The reason typed so far. Undefined until the draft has been read. */
  draftReason: string | undefined;
  saveDraftReason(reason: string): Promise<void>;
  approveTask(): Promise<void>;
  returnTask(reason: string): Promise<void>;
}

/** The commands for the latest report of `task`. Each rejects when its write fails. */
export function useReview(task: Task): Review {
  const commands = useCommands();
  const draftKey = `return:${task.id}:${task.attemptCount}`;
  const draft = useDraft<string>(draftKey);
  return {
    draftReason: draft.isPending ? undefined : (draft.data ?? ''),
    saveDraftReason: (reason) => commands.saveDraft(draftKey, reason),
    async approveTask() {
      await commands.deleteDraft(draftKey);
      await commands.approveTask(task);
    },
    async returnTask(reason) {
      await commands.deleteDraft(draftKey);
      await commands.returnTask(task, reason);
    },
  };
}
