import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '../../components';
import type { EndedInspection } from '../../hooks/inspection/useEndedInspection';
import type { RootScreenProps } from '../../navigation/types';
import type { ChecklistEntry } from '../../storage/queries/inspection';
import { RejectedWorkBanner } from '../overview/StatusBanners';

interface EndedNoticeProps {
  ended: EndedInspection;
  entries: ChecklistEntry[];
}

/** Replaces the checklist when its inspection is completed or discarded on another phone. */
export function EndedNotice({ ended, entries }: EndedNoticeProps): ReactElement {
  const { completed, dismiss } = ended;
  const { t } = useTranslation('inspection');
  const navigation = useNavigation<RootScreenProps<'Inspection'>['navigation']>();
  const draftLabels = entries.filter(({ hasDraft }) => hasDraft).map(({ label }) => label);
  return (
    <>
      <RejectedWorkBanner />
      {draftLabels.length > 0 && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title={t('ended.draftsKept', { count: draftLabels.length })}
          message={draftLabels.join(' · ')}
          action={{ label: t('ended.continueDrafts'), onPress: dismiss }}
        />
      )}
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
      {draftLabels.length === 0 && (
        <Button variant="outlined" label={t('ended.restart')} onPress={dismiss} />
      )}
    </>
  );
}
