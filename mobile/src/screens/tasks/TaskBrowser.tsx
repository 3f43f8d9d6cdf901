import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  EmptyState,
  FilterChips,
  matchesSearch,
  SearchField,
} from '../../components';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  matchesFilter,
  mergeTasks,
  type TaskFilter,
  type TaskSummary,
} from '../../domain/taskList';
import { useApprovedTasks } from '../../hooks/tasks/useTaskQueries';
import { useMember } from '../../hooks/useMember';
import { useToday } from '../../hooks/useToday';
import { TrialBanner } from '../settings/TrialBanner';
import { OlderTasksFooter } from './OlderTasksFooter';
import type { TasksTabParams } from './routes';
import { TaskList } from './TaskList';

const FOREMAN_FILTERS = ['open', 'inReview', 'done'] as const;
const MANAGER_FILTERS = ['inReview', 'overdue', 'unassigned', 'open', 'done'] as const;
const SEARCH_THRESHOLD = 10;

interface TaskBrowserProps {
  localTasks: TaskSummary[];
  params: TasksTabParams;
  onParamsChange: (params: TasksTabParams) => void;
}

function AreaBanner(props: { areaName?: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Banner
      icon="door"
      title={props.areaName ? t('area.title', { areaName: props.areaName }) : t('area.unnamed')}
      action={{ label: t('area.showAll'), onPress: props.onClear }}
    />
  );
}

function NoTasks(props: { filter: TaskFilter; onShowOpen?: () => void }): ReactElement {
  const { filter, onShowOpen } = props;
  const { t } = useTranslation('tasks');
  return (
    <EmptyState
      icon="clipboard-check-outline"
      tone={filter === 'done' ? 'primary' : 'success'}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      action={onShowOpen && { label: t('empty.showOpen'), onPress: onShowOpen }}
    />
  );
}

/** The task list with its filters. */
export function TaskBrowser({
  localTasks,
  params,
  onParamsChange,
}: TaskBrowserProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  const isForeman = useMember().role === 'foreman';
  const filters = isForeman ? FOREMAN_FILTERS : MANAGER_FILTERS;
  const { filter = filters[0], areaId } = params;
  const isHistory = filter === 'done';
  const approvedTasks = useApprovedTasks(isHistory);
  const [search, setSearch] = useState('');

  const tasks = mergeTasks(localTasks, approvedTasks.data ?? []).filter(
    (task) => !areaId || task.areaId === areaId,
  );
  const selectTasks = (value: TaskFilter): TaskSummary[] =>
    tasks.filter((task) => matchesFilter(task, value, today));
  const selected = selectTasks(filter);
  const options = filters.map((value) => ({
    value,
    label: isForeman && value === 'inReview' ? t('status.inReview') : t(`filter.${value}`),
    count: value === 'done' ? undefined : selectTasks(value).length,
  }));

  const header = (
    <Column>
      <TrialBanner />
      <OfflineBanner />
      {areaId ? (
        <AreaBanner
          areaName={tasks[0]?.areaName}
          onClear={() => onParamsChange({ areaId: undefined })}
        />
      ) : null}
      <FilterChips
        options={options}
        value={filter}
        onChange={(value) => onParamsChange({ filter: value })}
      />
      {(search !== '' || selected.length > SEARCH_THRESHOLD) && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('search')} />
      )}
    </Column>
  );
  const showOpen = (): void => onParamsChange({ filter: 'open' });
  const emptyState =
    search === '' ? (
      <NoTasks filter={filter} onShowOpen={selectTasks('open').length > 0 ? showOpen : undefined} />
    ) : (
      <EmptyState icon="magnify" title={t('common:noResults')} />
    );
  const isIncomplete = isHistory && (!approvedTasks.isSuccess || approvedTasks.hasNextPage);
  return (
    <TaskList
      tasks={selected.filter((task) =>
        matchesSearch(search, task.pointLabel, task.areaName, task.propertyName, task.note),
      )}
      grouping={isHistory ? 'approvalMonth' : 'property'}
      header={header}
      footer={isHistory ? <OlderTasksFooter query={approvedTasks} /> : null}
      emptyState={isIncomplete ? null : emptyState}
    />
  );
}
