import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Rating, Task } from '../../api/types';
import { Column, Icon, Row, Text, Touchable } from '../../components';
import { PhotoStrip } from '../../components/photos';
import { toPhotos } from '../../domain/photos';
import { spacing, touchTarget } from '../../theme';
import { TaskBadges } from '../tasks/TaskBadges';
import { RESULT_STYLES } from './RatingToggle';

const THUMBNAIL_SIZE = 72;

export interface RatedPoint {
  label: string;
  rating: Rating;
  task: Task | undefined;
}

function TaskLink({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.taskLink}
    >
      <TaskBadges task={task} />
      <Row gap={0}>
        <Text variant="label" color="primary">
          {t('detail.openTask')}
        </Text>
        <Icon name="chevron-right" size={20} color="primary" />
      </Row>
    </Touchable>
  );
}

/** One point of a completed inspection. */
export function ResultRow({ label, rating, task }: RatedPoint): ReactElement {
  const { t } = useTranslation('inspection');
  const { icon, tone } = RESULT_STYLES[rating.result];
  return (
    <Column gap={spacing.sm} style={styles.row}>
      <Row gap={spacing.md}>
        <Icon name={`${icon}-circle`} color={tone} />
        <Text
          variant="bodyMedium"
          aria-label={`${label}: ${t(`result.${rating.result}`)}`}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {rating.photoKeys.length > 0 && (
        <PhotoStrip
          photos={toPhotos(rating.photoKeys, rating.photoMarks)}
          size={THUMBNAIL_SIZE}
          title={label}
          caption={rating.note}
        />
      )}
      {rating.note ? <Text color="textSecondary">{rating.note}</Text> : null}
      {task && <TaskLink task={task} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { flex: 1 },
  taskLink: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    minHeight: touchTarget.minimum,
    paddingVertical: spacing.sm,
  },
});
