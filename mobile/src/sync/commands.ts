import type { MediaKind } from '../api/types';
import type { CommandContext } from '../storage/commands/enqueue';
import { completeInspection, discardInspection } from '../storage/commands/inspections';
import { ratePoint, rateRemainingOk, undoRatings } from '../storage/commands/ratings';
import * as recovery from '../storage/commands/recovery';
import { approveTask, reportTaskDone, returnTask } from '../storage/commands/tasks';
import { deleteDraft, saveDraft } from '../storage/drafts';
import type { LocalStore } from '../storage/localStore';
import { importMedia } from '../storage/media';

/** How long the ratings of `rateRemainingOk` are held back from the push. */
export const UNDO_WINDOW_MS = 10_000;

interface CommandListeners {
  /** A command has committed, so the outbox may have something to send. */
  onEdit(): void;
  /** A command has committed changes that must be released after `UNDO_WINDOW_MS`. */
  onHold(): void;
}

/** Each command resolves after its commit, and rejects when nothing was stored. */
export function createCommands(store: LocalStore, listeners: CommandListeners) {
  function bindCommand<Parameters extends unknown[], Result>(
    command: (context: CommandContext, ...parameters: Parameters) => Promise<Result>,
    onCommit?: () => void,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      const result = await store.database.write((transaction) =>
        command({ ...store, transaction }, ...parameters),
      );
      onCommit?.();
      listeners.onEdit();
      return result;
    };
  }

  return {
    ratePoint: bindCommand(ratePoint),
    rateRemainingOk: bindCommand(rateRemainingOk, listeners.onHold),
    undoRatings: bindCommand(undoRatings),
    completeInspection: bindCommand(completeInspection),
    discardInspection: bindCommand(discardInspection),
    reportTaskDone: bindCommand(reportTaskDone),
    approveTask: bindCommand(approveTask),
    returnTask: bindCommand(returnTask),
    dismissRejected: bindCommand(recovery.dismissRejected),
    retryRejected: bindCommand(recovery.retryRejected),
    moveRatingsToNewInspection: bindCommand(recovery.moveRatingsToNewInspection),
    replaceMedia: bindCommand(recovery.replaceMedia),
    withdrawQueued: bindCommand(recovery.withdrawQueued),
    importMedia: (uri: string, kind: MediaKind) => importMedia(store, uri, kind),
    saveDraft: (key: string, content: unknown) =>
      store.database.write((transaction) => saveDraft(transaction, key, content)),
    deleteDraft: (key: string) =>
      store.database.write((transaction) => deleteDraft(transaction, key)),
  };
}

export type Commands = ReturnType<typeof createCommands>;
