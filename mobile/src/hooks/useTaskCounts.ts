import { countTasks, type TaskCounts } from '../storage/queries/common';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useToday';

const NO_TASKS: TaskCounts = { rework: 0, overdue: 0, inReview: 0, unassigned: 0 };

export function useTaskCounts(): TaskCounts {
  const today = useToday();
  const query = useLiveQuery(['taskCounts', today], (reader) => countTasks(reader, today));
  return query.data ?? NO_TASKS;
}
