import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProperty } from '../../../api/properties';
import {
  AdministrationNotice,
  Header,
  IconRow,
  ListGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { usePropertyDetail } from '../../../hooks/properties/usePropertyQueries';
import { useApiClient } from '../../../hooks/useApiClient';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { RootScreenProps } from '../../../navigation/types';
import type { PropertyDetail } from '../../../storage/queries/properties';
import type { PropertySettingsAction } from '../routes';
import { RecordScreen } from '../shared/RecordScreen';
import { useDeletion } from '../shared/useDeletion';
import { DefaultForemanRow } from './DefaultForemanRow';
import { RecipientList } from './RecipientList';
import { ReportLanguageRow, TargetRateRow } from './reportRows';
import { SiteManagersRow } from './SiteManagersRow';

export function PropertySettingsScreen({
  route,
}: RootScreenProps<'PropertySettings'>): ReactElement {
  const { t } = useTranslation('properties');
  const query = usePropertyDetail(route.params.propertyId);
  return (
    <RecordScreen query={query} title={t('settings.title')}>
      {(property) => <PropertySettings property={property} action={route.params.action} />}
    </RecordScreen>
  );
}

interface PropertySettingsProps {
  property: PropertyDetail;
  action?: PropertySettingsAction;
}

function PropertySettings({ property, action }: PropertySettingsProps): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const client = useApiClient();
  const guard = useWriteGuard();
  const confirmDeletion = useDeletion();
  const deletion = {
    name: property.name,
    message: t('property.deleteMessage'),
    sendRequest: () => deleteProperty(client, property.id),
    onDeleted: () => navigation.navigate('Tabs', { screen: 'Properties' }, { pop: true }),
  };
  return (
    <Screen header={<Header title={t('settings.title')} subtitle={property.name} />}>
      <ScrollContent>
        <AdministrationNotice />
        <ListGroup>
          <IconRow
            icon="office-building-outline"
            title={t('settings.details')}
            subtitle={property.addressText || property.name}
            onPress={guard(() => navigation.navigate('EditProperty', { propertyId: property.id }))}
          />
          <SiteManagersRow property={property} />
          <DefaultForemanRow property={property} isInitiallyOpen={action === 'chooseForeman'} />
        </ListGroup>
        <SectionHeader title={t('recipients.title')} />
        <RecipientList property={property} isInitiallyAdding={action === 'addRecipient'} />
        <SectionHeader title={t('settings.report')} />
        <ListGroup>
          <ReportLanguageRow property={property} />
          <TargetRateRow property={property} />
        </ListGroup>
        <ListGroup>
          <IconRow
            icon="trash-can-outline"
            tone="error"
            title={t('property.delete')}
            chevron={false}
            onPress={guard(() => confirmDeletion(deletion))}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
