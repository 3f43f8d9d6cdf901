import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, Row, Text } from '../../components';
import type { RankedProperty } from '../../domain/propertyRanking';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';
import { ChangeBadge } from './ChangeBadge';

export function RankingRow({ property }: { property: RankedProperty }): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const navigation = useNavigation();
  const { propertyId, rate, change, targetRate } = property;
  const isBelowTarget = rate !== null && targetRate !== null && rate < targetRate;
  return (
    <ListRow
      title={property.name}
      subtitle={rate === null ? t('ranking.notInspected') : undefined}
      leading={
        <Text variant="section" color="textSecondary" align="center" style={styles.rank}>
          {property.rank ?? '–'}
        </Text>
      }
      trailing={<Text variant="section">{format.rate(rate)}</Text>}
      onPress={() => navigation.navigate('Property', { propertyId })}
    >
      {(change !== null || isBelowTarget) && (
        <Row wrap gap={spacing.xs} style={styles.badges}>
          {change !== null && <ChangeBadge change={change} />}
          {isBelowTarget && <Badge tone="warning" icon="target" label={t('ranking.belowTarget')} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  rank: { flexShrink: 0, minWidth: 20 },
  badges: { paddingTop: spacing.xs },
});
