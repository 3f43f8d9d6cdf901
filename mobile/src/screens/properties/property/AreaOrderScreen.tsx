import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reorderAreas } from '../../../api/checklists';
import { AdministrationNotice, Button, Header, QueryView, Screen, Text } from '../../../components';
import { useAreaSummaries } from '../../../hooks/properties/usePropertyQueries';
import { useServerOrder } from '../../../hooks/properties/useServerOrder';
import { useApiClient } from '../../../hooks/useApiClient';
import type { RootScreenProps } from '../../../navigation/types';
import { SortableList } from '../shared/SortableList';

export function AreaOrderScreen({ route, navigation }: RootScreenProps<'AreaOrder'>): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { propertyId } = route.params;
  const client = useApiClient();
  const query = useAreaSummaries(propertyId);
  const order = useServerOrder(query.data ?? [], (ids) => reorderAreas(client, propertyId, ids));
  const listHeader = (
    <>
      <AdministrationNotice />
      <Text variant="secondary">{t('property.reorderHint')}</Text>
    </>
  );
  return (
    <Screen
      header={<Header title={t('property.reorderAreas')} />}
      footer={
        <Button
          label={t('common:done')}
          loading={order.isSaving}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <QueryView query={query}>
        {() => <SortableList {...order} header={listHeader} getLabel={(area) => area.name} />}
      </QueryView>
    </Screen>
  );
}
