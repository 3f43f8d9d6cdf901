import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchApprovedTasks, fetchTask } from '../../api/tasks';
import type { Task } from '../../api/types';
import type { TaskSummary } from '../../domain/taskList';
import { getTask } from '../../storage/queries/common';
import {
  listApprovedTasks,
  listReviewQueue,
  listUnfinishedTasks,
} from '../../storage/queries/tasks';
import { useApiClient } from '../useApiClient';
import { useLiveQuery } from '../useLiveQuery';
import { useOnlineQuery } from '../useOnlineQuery';

export function useUnfinishedTasks(): UseQueryResult<TaskSummary[]> {
  return useLiveQuery(['unfinishedTasks'], listUnfinishedTasks);
}

export function useLocalApprovedTasks(isEnabled: boolean): UseQueryResult<TaskSummary[]> {
  return useLiveQuery(['approvedTasks'], listApprovedTasks, { enabled: isEnabled });
}

export function useReviewQueue(): string[] {
  return useLiveQuery(['reviewQueue'], listReviewQueue).data ?? [];
}

/** Reads the phone's copy, and asks the server for a task that the phone does not keep. */
export function useTask(taskId: string): UseQueryResult<Task | null> {
  const local = useLiveQuery(['task', taskId], (reader) => getTask(reader, taskId));
  const isMissing = local.data === null;
  const fetched = useOnlineQuery(['fetchedTask', taskId], (client) => fetchTask(client, taskId), {
    enabled: isMissing,
  });
  return isMissing ? fetched : local;
}

/** The server's approved tasks, of which the phone keeps only the current month's. */
export function useApprovedTaskPages(isEnabled: boolean): UseInfiniteQueryResult<Task[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: ['approvedTasks'],
    queryFn: ({ pageParam }) => fetchApprovedTasks(client, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: isEnabled,
  });
}
