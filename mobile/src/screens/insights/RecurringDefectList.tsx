import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ListSkeleton, QueryView } from '../../components';
import { usePropertyInsights } from '../../hooks/insights/useInsights';
import { RecurringDefectCard } from './RecurringDefectCard';

export function RecurringDefectList({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation('insights');
  const query = usePropertyInsights(propertyId);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} inline>
      {({ recurringDefects }) => (
        <Column>
          {recurringDefects.map((defect) => (
            <RecurringDefectCard key={defect.pointId} defect={defect} />
          ))}
          {recurringDefects.length === 0 && (
            <EmptyState
              icon="repeat-off"
              tone="success"
              title={t('recurring.emptyTitle')}
              message={t('recurring.emptyMessage')}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
