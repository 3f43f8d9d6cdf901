import type { ReactElement } from 'react';

import { Card, Column, ListSkeleton, Row, Skeleton } from '../../components';
import { spacing } from '../../theme';
import { RING_SIZE } from './ReportCard';

function CardSkeleton(): ReactElement {
  return (
    <Card>
      <Column gap={spacing.xl}>
        <Row gap={spacing.md}>
          <Skeleton width={RING_SIZE} height={RING_SIZE} radius={RING_SIZE / 2} />
          <Column gap={spacing.sm} flex>
            <Skeleton width="60%" />
            <Skeleton width="45%" height={12} />
          </Column>
        </Row>
        <Skeleton height={20} />
      </Column>
    </Card>
  );
}

export function ReportListSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <Skeleton width="40%" height={24} />
      <CardSkeleton />
      <CardSkeleton />
      <CardSkeleton />
    </>
  );
}
