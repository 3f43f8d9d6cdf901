import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import {
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../components';
import { useTask } from '../../hooks/tasks/useTaskQueries';
import type { RootScreenProps } from '../../navigation/types';
import { radius } from '../../theme';
import { TaskDetail } from './TaskDetail';

function TaskDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="35%" height={24} />
      <Skeleton height={220} radius={radius.control} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function TaskDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const query = useTask(route.params.taskId);
  const isGone = hasErrorCode(query.error, 'not_found');
  if (query.data && !isGone) return <TaskDetail key={query.data.id} task={query.data} />;
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      {isGone ? (
        <ScrollContent>
          <EmptyState
            icon="clipboard-off-outline"
            title={t('detail.goneTitle')}
            message={t('detail.goneMessage')}
            action={{ label: t('common:back'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      ) : (
        <QueryView query={query} skeleton={<TaskDetailSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
