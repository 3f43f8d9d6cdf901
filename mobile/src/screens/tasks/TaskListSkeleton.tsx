import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Skeleton } from '../../components';
import { radius, spacing } from '../../theme';
import { TASK_PHOTO_SIZE } from './TaskCard';

export function TaskListSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap={spacing.md}>
            <Skeleton width={TASK_PHOTO_SIZE} height={TASK_PHOTO_SIZE} radius={radius.control} />
            <Column flex>
              <Skeleton width="80%" />
              <Skeleton width="50%" />
              <Skeleton width="40%" height={22} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
