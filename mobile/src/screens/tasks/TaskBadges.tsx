import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, type BadgeProps } from '../../components';
import { NotSyncedBadge } from '../../components/sync/NotSyncedBadge';
import { countDaysBetween } from '../../domain/calendar';
import type { TaskSummary } from '../../domain/taskList';
import { isDoneOnTime, isOverdue, needsRework } from '../../domain/taskStatus';
import { useMember } from '../../hooks/useMember';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';

type Translate = TFunction<'tasks'>;

function getStatusBadge(t: Translate, task: TaskSummary, isForeman: boolean): BadgeProps | null {
  switch (task.status) {
    case 'open':
      return null;
    case 'returned':
      return { label: t('status.returned'), icon: 'undo-variant', tone: 'warning' };
    case 'inReview':
      return {
        label: isForeman ? t('status.inReview') : t('status.toReview'),
        icon: 'eye-outline',
      };
    case 'approved':
      return { label: t('status.approved'), icon: 'check-all', tone: 'success' };
  }
}

function DeadlineBadge({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const today = useToday();
  const daysLeft = countDaysBetween(today, task.dueDate);
  if (isOverdue(task, today)) {
    const label = t('status.overdue', { count: -daysLeft });
    return <Badge label={label} icon="alert-circle-outline" tone="error" />;
  }
  if (daysLeft === 0)
    return <Badge label={t('status.dueToday')} icon="clock-outline" tone="warning" />;
  const date = format.weekdayDate(task.dueDate);
  const label = daysLeft === 1 ? t('status.dueTomorrow') : t('status.dueOn', { date });
  return <Badge label={label} icon="calendar-outline" />;
}

function PunctualityBadge({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation('tasks');
  return isDoneOnTime(task) ? (
    <Badge label={t('status.onTime')} icon="check" tone="success" />
  ) : (
    <Badge label={t('status.late')} icon="clock-alert-outline" tone="warning" />
  );
}

interface TaskBadgesProps {
  task: TaskSummary;
  /** Adds whether reported work met its deadline. */
  showsPunctuality?: boolean;
}

export function TaskBadges({ task, showsPunctuality = false }: TaskBadgesProps): ReactElement {
  const { t } = useTranslation('tasks');
  const statusBadge = getStatusBadge(t, task, useMember().role === 'foreman');
  const isUnfinished = needsRework(task);
  return (
    <Row wrap gap={spacing.xs}>
      {statusBadge && <Badge {...statusBadge} />}
      {isUnfinished && <DeadlineBadge task={task} />}
      {!isUnfinished && showsPunctuality && <PunctualityBadge task={task} />}
      {isUnfinished && task.foremanId === null && (
        <Badge label={t('filter.unassigned')} icon="account-alert-outline" tone="warning" />
      )}
      {isUnfinished && task.hasDraft && (
        <Badge label={t('status.draft')} icon="pencil-outline" tone="warning" />
      )}
      {task.isPending && <NotSyncedBadge />}
    </Row>
  );
}
