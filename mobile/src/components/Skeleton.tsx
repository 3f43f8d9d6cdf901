import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radius, spacing, useAppTheme } from '../theme';
import { Column, Row } from './layout';
import { ListGroup } from './ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius: borderRadius = radius.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={{ backgroundColor: colors.skeleton, borderRadius, flexShrink: 1, height, width }}
    />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={spacing.md} style={styles.row}>
            <Skeleton width={40} height={40} radius={radius.control} />
            <Column gap={spacing.sm} flex>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
