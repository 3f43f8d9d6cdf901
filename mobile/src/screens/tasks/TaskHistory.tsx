import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task, TaskEvent } from '../../api/types';
import { Card, Column, Row, Text } from '../../components';
import { PhotoStrip } from '../../components/photos';
import { toPhotos } from '../../domain/photos';
import { needsRework } from '../../domain/taskStatus';
import { useFormat } from '../../i18n';
import { spacing, useAppTheme, type ColorName } from '../../theme';

type Entry = Omit<TaskEvent, 'kind'> & { kind: TaskEvent['kind'] | 'found' };

const DOT_SIZE = 12;
const DOT_COLORS: Record<Entry['kind'], ColorName> = {
  found: 'error',
  assigned: 'border',
  reported: 'primary',
  returned: 'warning',
  approved: 'success',
};

function HistoryEntry({ entry, task }: { entry: Entry; task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const { colors } = useAppTheme();
  const format = useFormat();
  const { kind, photoKeys } = entry;
  const date = format.weekdayDate(task.dueDate);
  const isUnassignment = kind === 'assigned' && entry.memberName === null;
  const details = [
    format.dateTime(entry.occurredAt),
    entry.memberName,
    photoKeys.length > 0 && t('history.photoCount', { count: photoKeys.length }),
  ];
  // The photos of the defect and of a report that stands are shown above the history.
  const isReturnedAttempt =
    kind === 'reported' && (needsRework(task) || photoKeys[0] !== task.donePhotoKeys[0]);
  return (
    <Row role="listitem" gap={spacing.md} align="stretch">
      <Column gap={spacing.xs} align="center">
        <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[kind]] }]} />
        {kind !== 'found' && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column gap={spacing.xs} flex style={kind !== 'found' && styles.spaced}>
        <View>
          <Text variant="label">
            {isUnassignment ? t('history.unassigned', { date }) : t(`history.${kind}`, { date })}
          </Text>
          <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        {entry.note ? (
          <Text variant="secondary" color="text">
            {t('quote', { text: entry.note })}
          </Text>
        ) : null}
        {isReturnedAttempt && <PhotoStrip photos={toPhotos(photoKeys)} title={task.pointLabel} />}
      </Column>
    </Row>
  );
}

/** The task's events, newest first, down to the finding of the defect. */
export function TaskHistory({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const finding: Entry = {
    id: task.ratingId,
    kind: 'found',
    occurredAt: task.foundAt,
    memberName: null,
    photoKeys: task.photoKeys,
    note: null,
  };
  return (
    <Card>
      <View role="list" aria-label={t('history.title')}>
        {[finding, ...task.events].reverse().map((entry) => (
          <HistoryEntry key={entry.id} entry={entry} task={task} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: DOT_SIZE / 2, height: DOT_SIZE, marginTop: spacing.xs, width: DOT_SIZE },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.md },
});
