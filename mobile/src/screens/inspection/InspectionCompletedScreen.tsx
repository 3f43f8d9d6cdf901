import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import { useLocalInspectionResult } from '../../hooks/inspection/useInspectionResult';
import { useNextDueArea } from '../../hooks/inspection/useNextDueArea';
import { refetchCoveredQueries } from '../../hooks/useLiveQuery';
import type { RootScreenProps } from '../../navigation/types';
import { NoForemanBanner } from './NoForemanBanner';
import { PendingNotice } from './PendingNotice';
import { ResultSkeleton } from './ResultSkeleton';
import { ResultSummary } from './ResultSummary';
import { SharePdfButton } from './SharePdfButton';

export function InspectionCompletedScreen({
  route,
  navigation,
}: RootScreenProps<'InspectionCompleted'>): ReactElement {
  const { inspectionId } = route.params;
  const { t } = useTranslation(['inspection', 'common']);
  const query = useLocalInspectionResult(inspectionId);
  const inspection = query.data?.inspection;
  const { data: nextArea } = useNextDueArea(inspectionId);
  const queryClient = useQueryClient();

  // The screen below must not come back with the inspection still in progress or not synced.
  useEffect(() => {
    if (inspection) refetchCoveredQueries(queryClient);
  }, [inspection, queryClient]);

  const footer = (
    <>
      {nextArea && (
        <Button
          icon="arrow-right"
          label={t('completed.inspectNext', { areaName: nextArea.name })}
          onPress={() => navigation.replace('Inspection', { areaId: nextArea.id })}
        />
      )}
      <Button
        variant={nextArea ? 'text' : 'filled'}
        label={t('common:done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={<Header title={inspection?.areaName ?? t('title')} />} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(result) => (
          <ScrollContent>
            <EmptyState
              icon="check-bold"
              tone="success"
              title={t('completed.title')}
              message={nextArea === null ? t('completed.allDone') : undefined}
            />
            {result && (
              <>
                <ResultSummary result={result}>
                  {result.inspection.isPending && <PendingNotice />}
                </ResultSummary>
                <NoForemanBanner result={result} />
                <SharePdfButton inspection={result.inspection} />
                <Button
                  variant="outlined"
                  icon="clipboard-text-outline"
                  label={t('view')}
                  onPress={() => navigation.navigate('InspectionDetail', { inspectionId })}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
