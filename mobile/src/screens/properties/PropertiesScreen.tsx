import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdministrationNotice,
  Button,
  EmptyState,
  List,
  ListHeader,
  matchesSearch,
  NoMatches,
  QueryView,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import { SyncButton } from '../../components/sync/SyncButton';
import { usePropertySummaries } from '../../hooks/properties/usePropertyQueries';
import { useMember } from '../../hooks/useMember';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { TabScreenProps } from '../../navigation/types';
import { PropertyCard, PropertyCardSkeletons } from './list/PropertyCard';

export function PropertiesScreen({ navigation }: TabScreenProps<'Properties'>): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const query = usePropertySummaries();
  const syncNow = useSyncNow();
  const guard = useWriteGuard();
  const isAdmin = useMember().role === 'admin';
  const [search, setSearch] = useState('');
  const hasProperties = Boolean(query.data?.length);

  const addAction = {
    label: t('property.add'),
    icon: 'plus' as const,
    onPress: guard(() => navigation.navigate('NewProperty')),
  };
  const emptyState = isAdmin ? (
    <EmptyState
      icon="office-building-plus-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={addAction}
    />
  ) : (
    <EmptyState
      icon="office-building-outline"
      title={t('list.unassignedTitle')}
      message={t('list.unassignedMessage')}
    />
  );
  const header = (
    <TabHeader title={t('common:tabs.properties')} actions={<SyncButton />}>
      {hasProperties && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('list.search')} />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header} footer={isAdmin && hasProperties && <Button {...addAction} />}>
      <QueryView query={query} skeleton={<PropertyCardSkeletons />}>
        {(properties) => (
          <List
            data={properties.filter(({ name, addressText }) =>
              matchesSearch(search, name, addressText),
            )}
            keyExtractor={(property) => property.id}
            renderItem={({ item }) => <PropertyCard property={item} />}
            ListHeaderComponent={
              <ListHeader>
                <AdministrationNotice />
              </ListHeader>
            }
            ListEmptyComponent={
              hasProperties ? <NoMatches onClear={() => setSearch('')} /> : emptyState
            }
            onRefresh={syncNow}
          />
        )}
      </QueryView>
    </Screen>
  );
}
