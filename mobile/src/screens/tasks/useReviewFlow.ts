import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { findNextTaskId } from '../../domain/taskList';
import { useReviewQueue } from '../../hooks/tasks/useTaskQueries';
import type { RootScreenProps } from '../../navigation/types';

/** Outlasts a double tap, whose second tap would otherwise approve the next task unseen. */
const ADVANCE_DELAY_MS = 600;

interface ReviewFlow {
  /** The task's one-based position in the review queue, or 0 when it is not in review. */
  number: number;
  total: number;
  /** True from `advance` until the next task opens. */
  isAdvancing: boolean;
  /** Opens the next task in review, or leaves the screen after the last. */
  advance: () => void;
}

export function useReviewFlow(taskId: string): ReviewFlow {
  const navigation = useNavigation<RootScreenProps<'TaskDetail'>['navigation']>();
  const queue = useReviewQueue();
  const [destination, setDestination] = useState<{ taskId: string | null } | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!destination) return;
      const timer = setTimeout(() => {
        if (destination.taskId) navigation.setParams({ taskId: destination.taskId });
        else navigation.goBack();
      }, ADVANCE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [destination, navigation]),
  );

  return {
    number: queue.indexOf(taskId) + 1,
    total: queue.length,
    isAdvancing: destination !== null,
    advance: () => setDestination({ taskId: findNextTaskId(queue, taskId) }),
  };
}
