import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '../../api/types';
import { Card, Row, Text } from '../../components';
import { formatLocation } from '../../domain/taskList';
import { needsRework } from '../../domain/taskStatus';
import { useMember } from '../../hooks/useMember';
import { useMembers } from '../../hooks/useMembers';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';

/** Longer texts are repeated here, because the header of a narrow phone cuts them off. */
const MAX_HEADER_TEXT_LENGTH = 30;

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
  const facts = [
    { label: t('detail.point'), value: task.pointLabel },
    { label: t('detail.location'), value: formatLocation(task) },
  ].filter(({ value }) => value.length > MAX_HEADER_TEXT_LENGTH);
  if (task.note) facts.unshift({ label: t('detail.note'), value: task.note });
  if (facts.length === 0 && !needsRework(task)) return null;
  return (
    <Card>
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
      {needsRework(task) && (
        <Row wrap gap={spacing.md} justify="space-between">
          <Fact label={t('detail.deadline')} value={format.longWeekdayDate(task.dueDate)} />
          {foreman && !isOwnTask && <Fact label={t('detail.foreman')} value={foreman.name} />}
        </Row>
      )}
    </Card>
  );
}
