import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdministrationNotice,
  Button,
  FilterChips,
  Row,
  Screen,
  SearchField,
} from '../../../components';
import { useAreaSummaries, usePropertyDetail } from '../../../hooks/properties/usePropertyQueries';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { RootScreenProps } from '../../../navigation/types';
import type { PropertyDetail } from '../../../storage/queries/properties';
import { spacing } from '../../../theme';
import { ComplianceTrendCard } from '../../insights/ComplianceTrendCard';
import { RecordScreen } from '../shared/RecordScreen';
import { NewAreaSheet } from './NewAreaSheet';
import { PropertyHeader } from './PropertyHeader';
import { PropertyList, type PropertyTab } from './PropertyList';
import { SetupHints } from './SetupHints';

const MAX_AREA_COUNT_WITHOUT_SEARCH = 12;

export function PropertyScreen({ route }: RootScreenProps<'Property'>): ReactElement {
  const { t } = useTranslation('properties');
  const query = usePropertyDetail(route.params.propertyId);
  return (
    <RecordScreen query={query} title={t('property.title')}>
      {(property) => <PropertyContent property={property} />}
    </RecordScreen>
  );
}

function PropertyContent({ property }: { property: PropertyDetail }): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const areasQuery = useAreaSummaries(property.id);
  const [tab, setTab] = useState<PropertyTab>('areas');
  const [search, setSearch] = useState('');
  const [isAddingArea, setIsAddingArea] = useState(false);
  const areaCount = areasQuery.data?.length ?? 0;
  const isSearching = search !== '';
  const visibleTab = isSearching ? 'areas' : tab;

  const tabs = [
    { value: 'areas', label: t('tabs.areas'), count: areaCount },
    { value: 'inspections', label: t('tabs.inspections') },
    { value: 'recurring', label: t('tabs.recurring') },
  ] as const;
  const header = (
    <PropertyHeader property={property} areaCount={areaCount}>
      {(areaCount > MAX_AREA_COUNT_WITHOUT_SEARCH || isSearching) && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('area.search')} />
      )}
    </PropertyHeader>
  );
  const summary = (
    <>
      <AdministrationNotice />
      {areaCount > 0 && <SetupHints property={property} />}
      <ComplianceTrendCard propertyId={property.id} />
      <FilterChips options={tabs} value={tab} onChange={setTab} />
    </>
  );
  const footer = (
    <Row gap={spacing.md}>
      <Button
        flex
        variant="outlined"
        icon="microsoft-excel"
        label={t('property.import')}
        onPress={guard(() => navigation.navigate('Import', { propertyId: property.id }))}
      />
      <Button
        flex
        icon="plus"
        label={t('area.addShort')}
        accessibilityLabel={t('area.add')}
        onPress={guard(() => setIsAddingArea(true))}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={tab === 'areas' && !isSearching && footer}>
      <PropertyList
        property={property}
        areasQuery={areasQuery}
        tab={visibleTab}
        search={search}
        onClearSearch={() => setSearch('')}
      >
        {/* Matches start at the top, where the keyboard does not cover them. */}
        {!isSearching && summary}
      </PropertyList>
      {isAddingArea && (
        <NewAreaSheet
          propertyId={property.id}
          onCreated={(areaId) => navigation.navigate('Area', { areaId })}
          onClose={() => setIsAddingArea(false)}
        />
      )}
    </Screen>
  );
}
