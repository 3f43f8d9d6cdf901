import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaKindIcon, GroupItem, IconTile, ListRow, SectionHeader } from '../../components';
import { NotSyncedBadge } from '../../components/sync/NotSyncedBadge';
import { computeComplianceRate } from '../../domain/compliance';
import type { UnfinishedInspection, UninspectedArea } from '../../domain/overview';
import { useMember } from '../../hooks/useMember';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';
import type { OverviewItem } from './overviewItems';

function InspectionRow({ inspection }: { inspection: UnfinishedInspection }): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { areaId, areaName, ratedCount, pointCount } = inspection;
  const isOwn = useMember().id === inspection.inspectorId;
  const details = [
    inspection.propertyName,
    t('inspection.rated', { ratedCount, pointCount }),
    !isOwn && inspection.inspectorName,
  ];
  return (
    <ListRow
      title={t('inspection.continue', { areaName })}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon="play-outline" />}
      onPress={() => navigation.navigate('Inspection', { areaId })}
    >
      {inspection.isPending && (
        <View style={styles.badge}>
          <NotSyncedBadge />
        </View>
      )}
    </ListRow>
  );
}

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

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
