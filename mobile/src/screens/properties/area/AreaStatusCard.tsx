import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaKindIcon, Card } from '../../../components';
import { useFormat } from '../../../i18n';
import type { AreaDetail } from '../../../storage/queries/areas';
import { AreaStatusBadge } from '../shared/AreaStatusBadge';
import { BadgeRow } from '../shared/BadgeRow';

/** Opens the area's latest inspection, if it has one. */
export function AreaStatusCard({ area }: { area: AreaDetail }): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const { lastInspectionId: inspectionId, lastCompletedAt } = area;
  return (
    <Card padded={false}>
      <BadgeRow
        title={t(`common:areaKind.${area.kind}`)}
        subtitle={
          lastCompletedAt
            ? t('area.lastInspection', { date: format.dayMonth(lastCompletedAt) })
            : t('area.neverInspected')
        }
        leading={<AreaKindIcon kind={area.kind} />}
        badge={<AreaStatusBadge area={area} />}
        chevron={inspectionId !== null}
        onPress={
          inspectionId ? () => navigation.navigate('InspectionDetail', { inspectionId }) : undefined
        }
      />
    </Card>
  );
}
