import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import {
  EmptyState,
  getGroupPosition,
  GroupItem,
  Header,
  Icon,
  IconRow,
  List,
  ListHeader,
  matchesSearch,
  NoMatches,
  QueryView,
  Screen,
  SearchField,
  Text,
} from '../../components';
import { useCurrentMonth, usePropertySummaries } from '../../hooks/properties/usePropertyQueries';
import { usePdfShare } from '../../hooks/reports/usePdfShare';
import { useFormat } from '../../i18n';
import type { PropertySummary } from '../../storage/queries/properties';
import { ReportNotices } from './ReportNotices';

function PreviewRow({ property }: { property: PropertySummary }): ReactElement {
  const { t } = useTranslation('reports');
  const pdf = usePdfShare();
  const count = property.inspectableCount;
  return (
    <IconRow
      icon="office-building-outline"
      title={property.name}
      subtitle={t('preview.coverage', { inspected: count - property.dueCount, count })}
      aria-busy={pdf.isPending}
      trailing={
        pdf.isPending ? (
          <ActivityIndicator size={24} />
        ) : (
          <Icon name="file-pdf-box" color="primary" />
        )
      }
      onPress={() => pdf.openPreview(property.id)}
    />
  );
}

export function ReportPreviewScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const query = usePropertySummaries();
  const month = useCurrentMonth();
  const [search, setSearch] = useState('');
  const hasProperties = Boolean(query.data?.length);
  const matches = query.data?.filter(({ name }) => matchesSearch(search, name)) ?? [];
  const header = (
    <Header title={t('preview.title')} subtitle={format.monthYear(month)}>
      {hasProperties && <SearchField value={search} onChangeText={setSearch} />}
    </Header>
  );
  const emptyState = hasProperties ? (
    <NoMatches onClear={() => setSearch('')} />
  ) : (
    <EmptyState
      icon="office-building-outline"
      title={t('preview.emptyTitle')}
      message={t('preview.emptyMessage')}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {() => (
          <List
            data={matches}
            keyExtractor={(property) => property.id}
            renderItem={({ item, index }) => (
              <GroupItem position={getGroupPosition(index, matches.length)}>
                <PreviewRow key={item.id} property={item} />
              </GroupItem>
            )}
            ListHeaderComponent={
              <ListHeader>
                <ReportNotices />
                {hasProperties && <Text variant="secondary">{t('preview.hint')}</Text>}
              </ListHeader>
            }
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
