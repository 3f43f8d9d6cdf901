import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  groupRows,
  IconRow,
  List,
  matchesSearch,
  NoMatches,
  SectionHeader,
} from '../../components';
import { addMonths } from '../../domain/calendar';
import { useCurrentMonth } from '../../hooks/properties/usePropertyQueries';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useFormat } from '../../i18n';
import type { ReportSummary } from '../../storage/queries/reports';
import { ReportCard } from './ReportCard';
import { ReportDetailsSheet } from './ReportDetailsSheet';
import { ReportNotices } from './ReportNotices';

interface ReportListProps {
  reports: ReportSummary[];
  search: string;
  onClearSearch: () => void;
}

function PreviewCard(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const navigation = useNavigation();
  const month = useCurrentMonth();
  const day = format.dayMonth(`${addMonths(month, 1)}-01`);
  return (
    <Card padded={false}>
      <IconRow
        icon="calendar-clock-outline"
        title={t('nextRun', { month: format.month(month), day })}
        subtitle={t('previewSoFar')}
        onPress={() => navigation.navigate('ReportPreview')}
      />
    </Card>
  );
}

export function ReportList({ reports, search, onClearSearch }: ReportListProps): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const syncNow = useSyncNow();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = reports.find((report) => report.id === selectedId);
  const matches = search
    ? reports.filter(({ name, month }) => matchesSearch(search, name, format.monthYear(month)))
    : reports;
  const emptyState = search ? (
    <NoMatches onClear={onClearSearch} />
  ) : (
    <EmptyState icon="file-chart-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
  );

  return (
    <>
      <List
        data={groupRows(matches, (report) => report.month)}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, isFirst } }) => (
          <>
            {isFirst && <SectionHeader title={format.monthYear(item.month)} />}
            <ReportCard report={item} onShowDetails={setSelectedId} />
          </>
        )}
        ListHeaderComponent={
          <Column>
            <ReportNotices />
            {!search && <PreviewCard />}
          </Column>
        }
        ListEmptyComponent={emptyState}
        onRefresh={syncNow}
      />
      {selected && <ReportDetailsSheet report={selected} onClose={() => setSelectedId(null)} />}
    </>
  );
}
