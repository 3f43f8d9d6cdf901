import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaKindIcon, GroupItem, IconTile, ListRow, SectionHeader } from '../../components';
import { computeComplianceRate } from '../../domain/compliance';
import type { UninspectedArea } from '../../domain/overview';
import { useFormat } from '../../i18n';
import { InspectionRow, UnsentInspectionsRow } from './inspectionRows';
import type { OverviewItem } from './overviewItems';

function AreaRow({ area }: { area: UninspectedArea }): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const navigation = useNavigation();
  if (!area.hasPoints) {
    return (
      <ListRow
        title={area.name}
        subtitle={t('area.needsChecklist')}
        leading={<IconTile icon="playlist-plus" tone="warning" />}
        onPress={() => navigation.navigate('Area', { areaId: area.id })}
      />
    );
  }
  const rate = format.rate(computeComplianceRate(area.okCount ?? 0, area.deficientCount ?? 0));
  return (
    <ListRow
      title={area.name}
      subtitle={
        area.completedAt
          ? t('area.last', { date: format.dayMonth(area.completedAt), rate })
          : t('area.neverInspected')
      }
      leading={<AreaKindIcon kind={area.kind} />}
      onPress={() => navigation.navigate('Inspection', { areaId: area.id })}
    />
  );
}

export function OverviewRow({ item }: { item: OverviewItem }): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  switch (item.type) {
    case 'inspection':
      return (
        <GroupItem position={item.position}>
          <InspectionRow inspection={item.inspection} />
        </GroupItem>
      );
    case 'unsent':
      return (
        <GroupItem position={item.position}>
          <UnsentInspectionsRow count={item.count} />
        </GroupItem>
      );
    case 'property':
      return (
        <SectionHeader
          title={item.name}
          trailing={item.dueCount > 0 && t('property.due', { dueCount: item.dueCount })}
        />
      );
    case 'area':
      return (
        <GroupItem position={item.position}>
          <AreaRow area={item.area} />
        </GroupItem>
      );
    case 'noAreas':
      return (
        <GroupItem position="only">
          <ListRow
            title={t('property.addAreas')}
            subtitle={t('setup.areas.hint')}
            leading={<IconTile icon="playlist-plus" tone="warning" />}
            onPress={() => navigation.navigate('Property', { propertyId: item.propertyId })}
          />
        </GroupItem>
      );
  }
}
