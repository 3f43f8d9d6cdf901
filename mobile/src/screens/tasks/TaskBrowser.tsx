import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, EmptyState, FilterChips, SearchField } from '../../components';
import type { TaskFilter, TaskSummary } from '../../domain/taskList';
import { useMember } from '../../hooks/useMember';
import { StatusBanners } from '../overview/StatusBanners';
import { OlderTasksFooter } from './OlderTasksFooter';
import type { TasksTabParams } from './routes';
import { TaskList } from './TaskList';
import { useTaskSelection } from './useTaskSelection';

const FOREMAN_FILTERS = ['open', 'inReview', 'done'] as const;
const MANAGER_FILTERS = ['inReview', 'overdue', 'unassigned', 'open', 'done'] as const;
/** Hidden while they match no task, so that the other filters fit on the screen. */
const EXCEPTION_FILTERS: TaskFilter[] = ['overdue', 'unassigned'];
const SEARCH_THRESHOLD = 10;

interface TaskBrowserProps {
  unfinishedTasks: TaskSummary[];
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
export function TaskBrowser(props: TaskBrowserProps): ReactElement {
  const { unfinishedTasks, onParamsChange } = props;
  const { t } = useTranslation(['tasks', 'common']);
  const isForeman = useMember().role === 'foreman';
  const filters = isForeman ? FOREMAN_FILTERS : MANAGER_FILTERS;
  const { filter = filters[0], areaId } = props.params;
  const selection = useTaskSelection(unfinishedTasks, filter, areaId);
  const { countTasks, olderPages, search } = selection;

  const isVisible = (value: TaskFilter): boolean =>
    value === filter || !EXCEPTION_FILTERS.includes(value) || countTasks(value) > 0;
  const options = filters.filter(isVisible).map((value) => ({
    value,
    label: isForeman && value === 'inReview' ? t('status.inReview') : t(`filter.${value}`),
    count: value === 'done' ? undefined : countTasks(value),
  }));
  const header = (
    <Column>
      {search === '' && <StatusBanners />}
      {areaId ? (
        <AreaBanner
          areaName={unfinishedTasks.find((task) => task.areaId === areaId)?.areaName}
          onClear={() => onParamsChange({ areaId: undefined })}
        />
      ) : null}
      <FilterChips
        options={options}
        value={filter}
        onChange={(value) => onParamsChange({ filter: value })}
      />
      {(search !== '' || countTasks(filter) > SEARCH_THRESHOLD) && (
        <SearchField value={search} onChangeText={selection.setSearch} placeholder={t('search')} />
      )}
    </Column>
  );

  function renderEmptyState(): ReactElement | null {
    if (olderPages && (!olderPages.isSuccess || olderPages.hasNextPage)) return null;
    if (search !== '') return <EmptyState icon="magnify" title={t('common:noResults')} />;
    const showOpen = (): void => onParamsChange({ filter: 'open' });
    return <NoTasks filter={filter} onShowOpen={countTasks('open') > 0 ? showOpen : undefined} />;
  }

  return (
    <TaskList
      tasks={selection.tasks}
      grouping={filter === 'done' ? 'approvalMonth' : 'property'}
      scrollKey={selection.key}
      header={header}
      footer={olderPages && <OlderTasksFooter query={olderPages} />}
      emptyState={renderEmptyState()}
    />
  );
}
