import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import type { InspectionResult } from '../../domain/inspection';
import { useInspectionResult } from '../../hooks/inspection/useInspectionResult';
import { useFormat } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { ResultList } from './ResultList';
import { ResultSkeleton } from './ResultSkeleton';
import { SharePdfButton } from './SharePdfButton';

/** The read-only view of a completed inspection. */
export function InspectionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'InspectionDetail'>): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const query = useInspectionResult(route.params.inspectionId);
  const inspection = query.data?.inspection;
  const completedAt = inspection?.completedAt;

  function renderResult(result: InspectionResult): ReactElement {
    if (completedAt) return <ResultList result={result} />;
    const { areaId } = result.inspection;
    return (
      <ScrollContent>
        <EmptyState
          icon="progress-pencil"
          title={t('detail.inProgress')}
          action={{
            label: t('common:continue'),
            onPress: () => navigation.replace('Inspection', { areaId }),
          }}
        />
      </ScrollContent>
    );
  }

  const subtitle = completedAt
    ? `${format.date(completedAt)}, ${format.time(completedAt)}`
    : undefined;
  return (
    <Screen
      header={<Header title={inspection?.areaName ?? t('title')} subtitle={subtitle} />}
      footer={completedAt ? <SharePdfButton inspection={inspection} /> : null}
    >
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(result) => result && renderResult(result)}
      </QueryView>
    </Screen>
  );
}
