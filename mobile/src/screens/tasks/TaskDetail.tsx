import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import {
  ActionMenu,
  Banner,
  Column,
  Header,
  Row,
  Screen,
  ScrollContent,
  Text,
  type MenuItem,
} from '../../components';
import { formatLocation } from '../../domain/taskList';
import { needsRework } from '../../domain/taskStatus';
import { useMember } from '../../hooks/useMember';
import { AssignAction } from './AssignAction';
import { ReportAction } from './ReportAction';
import { ReviewActions } from './ReviewActions';
import { TaskBadges } from './TaskBadges';
import { TaskFacts } from './TaskFacts';
import { TaskHistory } from './TaskHistory';
import { TaskPhotos } from './TaskPhotos';
import { useReviewFlow } from './useReviewFlow';

function TaskMenu({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const items: MenuItem[] = [
    {
      label: t('detail.openInspection'),
      icon: 'clipboard-text-outline',
      onPress: () => navigation.navigate('InspectionDetail', { inspectionId: task.inspectionId }),
    },
    {
      label: t('detail.openProperty'),
      icon: 'office-building-outline',
      onPress: () => navigation.navigate('Property', { propertyId: task.propertyId }),
    },
  ];
  return <ActionMenu title={task.pointLabel} items={items} />;
}

export function TaskDetail({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const isManager = useMember().role !== 'foreman';
  const { number, total, isAdvancing, advance } = useReviewFlow(task.id);
  const isReviewable = isManager && task.status === 'inReview';

  function renderFooter(): ReactElement | null {
    if (isReviewable || isAdvancing) {
      return <ReviewActions task={task} isReviewed={isAdvancing} onReviewed={advance} />;
    }
    if (!needsRework(task)) return null;
    return isManager ? <AssignAction task={task} /> : <ReportAction task={task} />;
  }

  const header = (
    <Header
      title={task.pointLabel}
      subtitle={formatLocation(task)}
      actions={isManager && <TaskMenu task={task} />}
    />
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      <ScrollContent>
        <Row>
          <Column flex>
            <TaskBadges task={task} showsPunctuality />
          </Column>
          {isReviewable && number > 0 && total > 1 && (
            <Text variant="secondary">{t('detail.position', { number, total })}</Text>
          )}
        </Row>
        {task.status === 'returned' && (
          <Banner
            tone="warning"
            icon="undo-variant"
            title={t('quote', { text: task.returnReason })}
          />
        )}
        <TaskPhotos task={task} />
        <TaskFacts task={task} />
        <TaskHistory task={task} />
      </ScrollContent>
    </Screen>
  );
}
