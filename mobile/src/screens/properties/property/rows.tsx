import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaKindIcon, Badge, Text } from '../../../components';
import { NotSyncedBadge } from '../../../components/sync/NotSyncedBadge';
import { computeComplianceRate } from '../../../domain/compliance';
import type { HistoryEntry } from '../../../hooks/properties/useInspectionHistory';
import { useFormat } from '../../../i18n';
import type { AreaSummary } from '../../../storage/queries/areas';
import { AreaStatusBadge } from '../shared/AreaStatusBadge';
import { BadgeRow } from '../shared/BadgeRow';

export function AreaRow({ area }: { area: AreaSummary }): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  return (
    <BadgeRow
      title={area.name}
      subtitle={area.pointCount > 0 ? t('pointCount', { count: area.pointCount }) : undefined}
      leading={<AreaKindIcon kind={area.kind} />}
      badge={<AreaStatusBadge area={area} />}
      onPress={() => navigation.navigate('Area', { areaId: area.id })}
    />
  );
}

export function InspectionRow({ inspection }: { inspection: HistoryEntry }): ReactElement {
  const { t } = useTranslation('properties');
  const format = useFormat();
  const navigation = useNavigation();
  const { okCount, deficientCount } = inspection;
  const date = format.date(inspection.completedAt ?? inspection.updatedAt);
  const hasDefects = deficientCount > 0;
  return (
    <BadgeRow
      title={inspection.areaName}
      subtitle={`${date} · ${inspection.inspectorName}`}
      badge={
        <Badge
          icon={hasDefects ? 'alert-outline' : 'check'}
          tone={hasDefects ? 'warning' : 'success'}
          label={format.rate(computeComplianceRate(okCount, deficientCount))}
        />
      }
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
    >
      {hasDefects && (
        <Text variant="secondary" color="warning">
          {t('history.defectCount', { count: deficientCount })}
        </Text>
      )}
      {inspection.isPending && <NotSyncedBadge />}
    </BadgeRow>
  );
}
