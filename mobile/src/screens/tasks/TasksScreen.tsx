import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBand, QueryView, Screen, TabHeader } from '../../components';
import { SyncButton } from '../../components/sync/SyncButton';
import { needsRework } from '../../domain/taskStatus';
import { useUnfinishedTasks } from '../../hooks/tasks/useTaskQueries';
import { useMember } from '../../hooks/useMember';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import type { TabScreenProps } from '../../navigation/types';
import { ScanButton } from '../overview/ScanButton';
import { TaskBrowser } from './TaskBrowser';
import { TaskListSkeleton } from './TaskListSkeleton';

/** `openCount` is undefined while the tasks load. */
function ForemanHeader({ openCount }: { openCount: number | undefined }): ReactElement {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  return (
    <HeaderBand
      eyebrow={format.fullDate(useToday())}
      title={openCount === undefined ? t('title') : t('openCount', { count: openCount })}
      actions={
        <>
          <ScanButton />
          <SyncButton />
        </>
      }
    />
  );
}

export function TasksScreen({ route, navigation }: TabScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useUnfinishedTasks();
  const header =
    useMember().role === 'foreman' ? (
      <ForemanHeader openCount={query.data?.filter(needsRework).length} />
    ) : (
      <TabHeader title={t('title')} actions={<SyncButton />} />
    );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<TaskListSkeleton />}>
        {(tasks) => (
          <TaskBrowser
            unfinishedTasks={tasks}
            params={route.params ?? {}}
            onParamsChange={navigation.setParams}
          />
        )}
      </QueryView>
    </Screen>
  );
}
