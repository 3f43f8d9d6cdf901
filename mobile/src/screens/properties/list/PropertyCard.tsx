import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, IconTile, ListRow, Row, Text } from '../../../components';
import type { PropertySummary } from '../../../storage/queries/properties';
import { spacing } from '../../../theme';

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
          <Text variant="secondary">{t('areaCount', { count: property.areaCount })}</Text>
        </Row>
      </ListRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { paddingVertical: spacing.lg },
  status: { paddingTop: spacing.sm },
});
