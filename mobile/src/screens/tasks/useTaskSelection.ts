import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { matchesSearch } from '../../components';
import {
  matchesFilter,
  mergeTasks,
  type TaskFilter,
  type TaskSummary,
} from '../../domain/taskList';
import { useApprovedTaskPages, useLocalApprovedTasks } from '../../hooks/tasks/useTaskQueries';
import { useToday } from '../../hooks/useToday';

interface TaskSelection {
  /** Changes with the filter and the area. */
  key: string;
  /** The tasks that match the filter, the area and the search. */
  tasks: TaskSummary[];
  /** Counts the area's tasks that match `filter`, whatever the search. */
  countTasks: (filter: TaskFilter) => number;
  /** Null unless the filter is `done`. */
  olderPages: UseInfiniteQueryResult | null;
  search: string;
  setSearch: (search: string) => void;
}

export function useTaskSelection(
  unfinishedTasks: TaskSummary[],
  filter: TaskFilter,
  areaId: string | undefined,
): TaskSelection {
  const today = useToday();
  const isDoneFilter = filter === 'done';
  const { data: approvedTasks = [] } = useLocalApprovedTasks(isDoneFilter);
  const olderPages = useApprovedTaskPages(isDoneFilter);
  // A search applies to one selection, so that a tile or a door label shows all of its tasks.
  const key = `${filter}:${areaId}`;
  const [typed, setTyped] = useState({ key, text: '' });
  const search = typed.key === key ? typed.text : '';

  const areaTasks = mergeTasks(
    mergeTasks(unfinishedTasks, approvedTasks),
    olderPages.data ?? [],
  ).filter((task) => !areaId || task.areaId === areaId);
  const selectTasks = (value: TaskFilter): TaskSummary[] =>
    areaTasks.filter((task) => matchesFilter(task, value, today));
  return {
    key,
    tasks: selectTasks(filter).filter((task) =>
      matchesSearch(search, task.pointLabel, task.areaName, task.propertyName, task.note),
    ),
    countTasks: (value) => selectTasks(value).length,
    olderPages: isDoneFilter ? olderPages : null,
    search,
    setSearch: (text) => setTyped({ key, text }),
  };
}
