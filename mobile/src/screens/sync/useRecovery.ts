import { useConfirm, useToast, type ConfirmOptions } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useErrorMessage } from '../../i18n';
import type { Commands } from '../../sync/commands';

type Recover = (
  action: (commands: Commands) => Promise<unknown>,
  confirmation?: ConfirmOptions,
) => Promise<void>;

/** The returned function runs `action`, after `confirmation` if given, and shows its failure. */
export function useRecovery(): Recover {
  const commands = useCommands();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return async (action, confirmation) => {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      await action(commands);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  };
}
