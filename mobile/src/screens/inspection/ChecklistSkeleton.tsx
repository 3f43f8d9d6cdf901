import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, ListGroup, Row, Skeleton } from '../../components';
import { radius, spacing, touchTarget } from '../../theme';

const ROW_COUNT = 7;

export function ChecklistSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  const toggle = (
    <Skeleton width={touchTarget.main} height={touchTarget.main} radius={radius.control} />
  );
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} style={styles.row}>
            <Column flex>
              <Skeleton width={index % 2 === 0 ? '80%' : '60%'} />
            </Column>
            {toggle}
            {toggle}
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 9 },
});
