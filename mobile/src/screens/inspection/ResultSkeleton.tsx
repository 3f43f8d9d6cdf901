import type { ReactElement } from 'react';

import { Card, Column, ListSkeleton, Row, Skeleton } from '../../components';
import { spacing } from '../../theme';

export function ResultSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Row gap={spacing.lg}>
          <Skeleton width={76} height={76} radius={38} />
          <Column gap={spacing.sm} flex>
            <Skeleton width="85%" />
            <Skeleton width="60%" height={12} />
          </Column>
        </Row>
      </Card>
      <ListSkeleton rowCount={4} />
    </>
  );
}
