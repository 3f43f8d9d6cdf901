import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, List, SearchField } from '../../components';
import type { Overview } from '../../domain/overview';
import { useSyncNow } from '../../hooks/useSyncNow';
import { spacing } from '../../theme';
import { buildOverviewItems, type OverviewItem } from './overviewItems';
import { OverviewRow } from './OverviewRow';
import { StatusBanners } from './StatusBanners';
import { TaskTiles } from './TaskTiles';

const SEARCH_THRESHOLD = 15;

interface OverviewListProps {
  overview: Overview;
  search: string;
  onSearchChange: (search: string) => void;
}

function renderItem({ item }: { item: OverviewItem }): ReactElement {
  return <OverviewRow item={item} />;
}

function AllInspected(): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="check-decagram-outline"
      tone="success"
      title={t('allDone.title')}
      message={t('allDone.message')}
      action={{
        label: t('allDone.action'),
        icon: 'chart-line',
        onPress: () => navigation.navigate('Insights'),
      }}
    />
  );
}

export function OverviewList({
  overview,
  search,
  onSearchChange,
}: OverviewListProps): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const syncNow = useSyncNow();
  const items = useMemo(() => buildOverviewItems(overview, search), [overview, search]);
  const isSearching = search !== '';
  const isAllInspected = !isSearching && items.every(({ type }) => type === 'unsent');
  const header = (
    <Column style={items[0] && items[0].type !== 'property' && styles.spaced}>
      {!isSearching && <StatusBanners />}
      {!isSearching && <TaskTiles />}
      {(isSearching || overview.uninspectedAreas.length > SEARCH_THRESHOLD) && (
        <SearchField value={search} onChangeText={onSearchChange} placeholder={t('search')} />
      )}
    </Column>
  );
  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState icon="magnify" title={t('common:noResults')} message={t('searchHint')} />
        ) : null
      }
      ListFooterComponent={isAllInspected ? <AllInspected /> : null}
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
