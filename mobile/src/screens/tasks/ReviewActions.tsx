import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Task } from '../../api/types';
import { Button, Row, useToast } from '../../components';
import { useReview } from '../../hooks/tasks/useReview';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useErrorMessage } from '../../i18n';
import { ReturnSheet } from './ReturnSheet';

/** In points at font scale 1. Below it, the German labels fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;
/** In points at font scale 1. The buttons stack when two of this width do not fit. */
const MIN_BUTTON_WIDTH = 130;

interface ReviewActionsProps {
  task: Task;
  /** True between the review and the next task. */
  isReviewed: boolean;
  onReviewed: () => void;
}

/** The manager's footer of a task in review. */
export function ReviewActions({ task, isReviewed, onReviewed }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const review = useReview(task);
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isReturning, setIsReturning] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const buttonStyle = { flexBasis: MIN_BUTTON_WIDTH * fontScale, flexGrow: 1 };
  const label = task.pointLabel;

  async function approveTask(): Promise<void> {
    try {
      await review.approveTask();
      showToast({ message: t('review.approved', { label }), tone: 'success' });
      onReviewed();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  async function returnTask(reason: string): Promise<void> {
    await review.returnTask(reason);
    setIsReturning(false);
    showToast({ message: t('review.returned', { label }) });
    onReviewed();
  }

  return (
    <Row wrap>
      <View style={buttonStyle}>
        <Button
          variant="outlined"
          icon={hasIcons ? 'undo-variant' : undefined}
          label={t('review.return')}
          disabled={isReviewed}
          onPress={guardWrite(() => setIsReturning(true))}
        />
      </View>
      <View style={buttonStyle}>
        <Button
          tone="success"
          icon={hasIcons ? 'check' : undefined}
          label={t('review.approve')}
          disabled={isReviewed}
          onPress={guardWrite(approveTask)}
        />
      </View>
      {isReturning && review.draftReason !== undefined && (
        <ReturnSheet
          initialReason={review.draftReason}
          onChange={review.saveDraftReason}
          onReturn={returnTask}
          onClose={() => setIsReturning(false)}
        />
      )}
    </Row>
  );
}
