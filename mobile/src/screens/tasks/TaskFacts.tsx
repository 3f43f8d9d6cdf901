import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '../../api/types';
import { Card, Row, Text } from '../../components';
import { needsRework } from '../../domain/taskStatus';
import { useMember } from '../../hooks/useMember';
import { useMembers } from '../../hooks/useMembers';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="secondary">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}

/** The note and, while the work is still to be done, its deadline and foreman. */
export function TaskFacts({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const isOwnTask = useMember().id === task.foremanId;
  const foreman = useMembers().data?.find((member) => member.id === task.foremanId);
  if (!task.note && !needsRework(task)) return null;
  return (
    <Card>
      {task.note ? <Fact label={t('detail.note')} value={task.note} /> : null}
      {needsRework(task) && (
        <Row wrap gap={spacing.md} justify="space-between">
          <Fact label={t('detail.deadline')} value={format.longWeekdayDate(task.dueDate)} />
          {foreman && !isOwnTask && <Fact label={t('detail.foreman')} value={foreman.name} />}
        </Row>
      )}
    </Card>
  );
}
