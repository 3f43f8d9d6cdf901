import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SearchField, TabHeader } from '../../components';
import { SyncButton } from '../../components/sync/SyncButton';
import { useReports } from '../../hooks/reports/useReportQueries';
import { ReportList } from './ReportList';
import { ReportListSkeleton } from './ReportListSkeleton';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const query = useReports();
  const [search, setSearch] = useState('');
  const header = (
    <TabHeader title={t('common:tabs.reports')} actions={<SyncButton />}>
      {query.data?.length !== 0 && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('search')} />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<ReportListSkeleton />}>
        {(reports) => (
          <ReportList reports={reports} search={search} onClearSearch={() => setSearch('')} />
        )}
      </QueryView>
    </Screen>
  );
}
