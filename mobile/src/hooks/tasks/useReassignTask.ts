import { useTranslation } from 'react-i18next';

import { reassignTask } from '../../api/tasks';
import { useToast } from '../../components/ToastProvider';
import { useApiClient } from '../useApiClient';
import { useOnlineMutation, type OnlineMutation } from '../useOnlineMutation';

/** The mutation takes a foreman's id, or null to unassign the task. */
export function useReassignTask(taskId: string): OnlineMutation<string | null> {
  const { t } = useTranslation('tasks');
  const client = useApiClient();
  const showToast = useToast();
  return useOnlineMutation((foremanId: string | null) => reassignTask(client, taskId, foremanId), {
    onSuccess: () => showToast({ message: t('assign.saved'), tone: 'success' }),
  });
}
