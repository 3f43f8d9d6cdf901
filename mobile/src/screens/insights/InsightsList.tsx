import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompanyInsights } from '../../api/insights';
import {
  Column,
  EmptyState,
  FilterChips,
  getGroupPosition,
  GroupItem,
  List,
  matchesSearch,
  Text,
} from '../../components';
import { rankProperties, type RankingCriterion } from '../../domain/propertyRanking';
import { spacing } from '../../theme';
import { CompanyFigures } from './CompanyFigures';
import { RankingRow } from './RankingRow';
import { TrendCard } from './TrendCard';

const CRITERIA: RankingCriterion[] = ['rate', 'change'];

interface InsightsListProps {
  insights: CompanyInsights;
  search: string;
  onRefresh: () => unknown;
}

export function InsightsList({ insights, search, onRefresh }: InsightsListProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const [criterion, setCriterion] = useState<RankingCriterion>('rate');
  const properties = rankProperties(insights.properties, criterion).filter(({ name }) =>
    matchesSearch(search, name),
  );
  const header = (
    <Column style={styles.header}>
      {search === '' && <TrendCard trend={insights.trend} />}
      {search === '' && <CompanyFigures insights={insights} />}
      <Text variant="section" role="heading" style={styles.title}>
        {t('ranking.title')}
      </Text>
      <FilterChips
        options={CRITERIA.map((value) => ({ value, label: t(`ranking.by.${value}`) }))}
        value={criterion}
        onChange={setCriterion}
      />
    </Column>
  );
  return (
    <List
      data={properties}
      keyExtractor={(property) => property.propertyId}
      renderItem={({ item, index }) => (
        <GroupItem position={getGroupPosition(index, properties.length)}>
          <RankingRow property={item} />
        </GroupItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="magnify" title={t('common:noResults')} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  title: { paddingTop: spacing.xs },
});
