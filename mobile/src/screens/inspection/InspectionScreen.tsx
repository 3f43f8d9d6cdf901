import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import {
  useEndedInspection,
  type EndedInspection,
} from '../../hooks/inspection/useEndedInspection';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getAreaChecklist } from '../../storage/queries/inspection';
import { Checklist } from './Checklist';
import { ChecklistSkeleton } from './ChecklistSkeleton';

type InspectionScreenProps = RootScreenProps<'Inspection'>;

interface EndedNoticeProps extends Pick<InspectionScreenProps, 'navigation'> {
  ended: EndedInspection;
}

function EndedNotice({
  ended: { completed, dismiss },
  navigation,
}: EndedNoticeProps): ReactElement {
  const { t } = useTranslation('inspection');
  return (
    <>
      {completed ? (
        <EmptyState
          icon="clipboard-check-outline"
          tone="success"
          title={t('ended.completedTitle')}
          message={t('ended.completedMessage', { name: completed.inspectorName })}
          action={{
            label: t('view'),
            onPress: () => navigation.replace('InspectionDetail', { inspectionId: completed.id }),
          }}
        />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          tone="warning"
          title={t('ended.discardedTitle')}
          message={t('ended.discardedMessage')}
        />
      )}
      <Button variant="outlined" label={t('ended.restart')} onPress={dismiss} />
    </>
  );
}

/** Shows an area's checklist. The inspection itself is created by the first rating. */
export function InspectionScreen({ route, navigation }: InspectionScreenProps): ReactElement {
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

  function renderNotice(isAreaAvailable: boolean): ReactElement {
    if (!isAreaAvailable) {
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
    if (ended) return <EndedNotice ended={ended} navigation={navigation} />;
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
        {(checklist) => <ScrollContent>{renderNotice(checklist !== null)}</ScrollContent>}
      </QueryView>
    </Screen>
  );
}
