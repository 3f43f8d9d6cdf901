import type { TaskFilter } from '../../domain/taskList';
import { TaskDetailScreen } from './TaskDetailScreen';

export type TaskRoutes = {
  TaskDetail: {
    taskId: string;
    /** Whether the foreman's report sheet is open. */
    isReporting?: boolean;
  };
};

export const taskScreens = { TaskDetail: TaskDetailScreen };

export type TasksTabParams = {
  filter?: TaskFilter;
  /** Limits the list to one area, as after scanning its door label. */
  areaId?: string;
};
