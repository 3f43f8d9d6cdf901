import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Column, IconTile, ListRow, Row, Skeleton, Text } from '../../../components';
import type { PropertySummary } from '../../../storage/queries/properties';
import { radius, spacing } from '../../../theme';

const SKELETON_COUNT = 4;

function CoverageBadge({ property }: { property: PropertySummary }): ReactElement {
  const { t } = useTranslation('properties');
  if (property.inspectableCount === 0) {
    return <Badge icon="playlist-plus" tone="neutral" label={t('status.empty')} />;
  }
  if (property.dueCount === 0)
    return <Badge icon="check" tone="success" label={t('status.allInspected')} />;
  return (
    <Badge
      icon="clock-outline"
      tone="warning"
      label={t('status.dueCount', { count: property.dueCount })}
    />
  );
}

export const PropertyCard = memo(function PropertyCard({
  property,
}: {
  property: PropertySummary;
}): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        title={property.name}
        subtitle={property.addressText}
        leading={<IconTile icon="office-building-outline" />}
        onPress={() => navigation.navigate('Property', { propertyId: property.id })}
        style={styles.row}
      >
        <Row wrap style={styles.status}>
          <CoverageBadge property={property} />
          {property.areaCount > 0 && (
            <Text variant="secondary">{t('areaCount', { count: property.areaCount })}</Text>
          )}
        </Row>
      </ListRow>
    </Card>
  );
});

export function PropertyCardSkeletons(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row gap={spacing.md}>
            <Skeleton width={40} height={40} radius={radius.control} />
            <Column flex>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
              <Skeleton width={72} height={22} />
            </Column>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { paddingVertical: spacing.lg },
  status: { paddingTop: spacing.sm },
});
