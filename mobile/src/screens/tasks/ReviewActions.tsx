import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Button, Row, useToast } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useErrorMessage } from '../../i18n';
import { ReturnSheet } from './ReturnSheet';

interface ReviewActionsProps {
  task: Task;
  onReviewed: () => void;
}

/** The manager's footer of a task in review. */
export function ReviewActions({ task, onReviewed }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const commands = useCommands();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isReturning, setIsReturning] = useState(false);
  const label = task.pointLabel;

  async function approveTask(): Promise<void> {
    try {
      await commands.approveTask(task);
      showToast({ message: t('review.approved', { label }), tone: 'success' });
      onReviewed();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  async function returnTask(reason: string): Promise<void> {
    await commands.returnTask(task, reason);
    showToast({ message: t('review.returned', { label }) });
    onReviewed();
  }

  return (
    <Row>
      <Button
        flex
        variant="outlined"
        icon="undo-variant"
        label={t('review.return')}
        onPress={guardWrite(() => setIsReturning(true))}
      />
      <Button
        flex
        tone="success"
        icon="check"
        label={t('review.approve')}
        onPress={guardWrite(approveTask)}
      />
      {isReturning && <ReturnSheet onReturn={returnTask} onClose={() => setIsReturning(false)} />}
    </Row>
  );
}
