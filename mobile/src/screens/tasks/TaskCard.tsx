import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '../../components';
import { toPhotos } from '../../domain/photos';
import { formatLocation, type TaskSummary } from '../../domain/taskList';
import { needsRework } from '../../domain/taskStatus';
import { radius, spacing, useAppTheme } from '../../theme';
import { TaskBadges } from './TaskBadges';
import { TaskPhoto } from './TaskPhoto';

export const TASK_PHOTO_SIZE = 84;

export const TaskCard = memo(function TaskCard({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation('tasks');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const [photo] = needsRework(task)
    ? toPhotos(task.photoKeys, task.photoMarks)
    : toPhotos(task.donePhotoKeys);
  return (
    <Card
      padded={false}
      style={styles.card}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Row gap={spacing.md}>
        <TaskPhoto photo={photo} style={styles.photo} />
        <Column gap={spacing.xs} flex>
          <View>
            <Text variant="bodyStrong" numberOfLines={3}>
              {task.pointLabel}
            </Text>
            <Text variant="secondary" numberOfLines={3}>
              {task.status === 'approved' ? formatLocation(task) : task.areaName}
            </Text>
          </View>
          <TaskBadges task={task} />
        </Column>
      </Row>
      {task.status === 'returned' && (
        <View style={[styles.reason, { backgroundColor: colors.warningTint }]}>
          <Text variant="secondary" color="warning" numberOfLines={3}>
            {t('quote', { text: task.returnReason })}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  photo: { alignSelf: 'flex-start', height: TASK_PHOTO_SIZE, width: TASK_PHOTO_SIZE },
  reason: {
    borderRadius: radius.badge,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
