import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';
import { useWhileFocused } from '../../../hooks/properties/useWhileFocused';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';

interface Deletion {
  name: string;
  /** What else goes, and what stays. */
  message: string;
  sendRequest: () => Promise<void>;
  onDeleted?: () => void;
}

/** Returns a function that deletes a record on the server after a confirmation. */
export function useDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation(['properties', 'common']);
  const confirm = useConfirm();
  const runWhileFocused = useWhileFocused();
  const mutation = useOnlineMutation((deletion: Deletion) => deletion.sendRequest(), {
    onSuccess: (_, deletion) => runWhileFocused(deletion.onDeleted),
  });
  return async (deletion) => {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: deletion.name }),
      message: deletion.message,
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) await mutation.run(deletion);
  };
}
