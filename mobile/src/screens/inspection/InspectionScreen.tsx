import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import { useEndedInspection } from '../../hooks/inspection/useEndedInspection';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getAreaChecklist, type AreaChecklist } from '../../storage/queries/inspection';
import { Checklist } from './Checklist';
import { ChecklistSkeleton } from './ChecklistSkeleton';
import { EndedNotice } from './EndedNotice';

/** Shows an area's checklist. The inspection itself is created by the first rating. */
export function InspectionScreen({
  route,
  navigation,
}: RootScreenProps<'Inspection'>): ReactElement {
  const { areaId, defectPointId } = route.params;
  const { t } = useTranslation(['inspection', 'common']);
  const query = useLiveQuery(['areaChecklist', areaId], (reader) =>
    getAreaChecklist(reader, areaId),
  );
  const ended = useEndedInspection(query.data);

  if (query.data && query.data.entries.length > 0 && !ended) {
    return (
      <Checklist key={defectPointId} checklist={query.data} initialDefectPointId={defectPointId} />
    );
  }

  function renderNotice(checklist: AreaChecklist | null): ReactElement {
    if (!checklist) {
      return (
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      );
    }
    if (ended) return <EndedNotice ended={ended} entries={checklist.entries} />;
    return (
      <EmptyState
        icon="format-list-checks"
        title={t('noPoints.title')}
        message={t('noPoints.message')}
        action={{
          label: t('noPoints.action'),
          icon: 'plus',
          onPress: () => navigation.navigate('Area', { areaId }),
        }}
      />
    );
  }

  const area = query.data?.area;
  return (
    <Screen header={<Header title={area?.name ?? t('title')} subtitle={area?.propertyName} />}>
      <QueryView query={query} skeleton={<ChecklistSkeleton />}>
        {(checklist) => <ScrollContent>{renderNotice(checklist)}</ScrollContent>}
      </QueryView>
    </Screen>
  );
}
