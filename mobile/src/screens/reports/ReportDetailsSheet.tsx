import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, ListSkeleton, QueryView, Sheet, SheetRows, Text } from '../../components';
import { getReportState, isBuilt } from '../../domain/reportState';
import { useDeliveries } from '../../hooks/reports/useReportQueries';
import { useFormat } from '../../i18n';
import type { ReportSummary } from '../../storage/queries/reports';
import { ReportSharing } from './ReportSharing';
import { appearanceByStatus, StatusBadge, statusByState } from './StatusBadge';

interface ReportDetailsSheetProps {
  report: ReportSummary;
  onClose: () => void;
}

/** Explains the report's state, and shows whom it has reached. */
export function ReportDetailsSheet({ report, onClose }: ReportDetailsSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const query = useDeliveries(report);
  const state = getReportState(report);
  const month = <Text variant="secondary">{format.monthYear(report.month)}</Text>;
  const time = report.sentAt ? format.dateTime(report.sentAt) : '';
  return (
    <Sheet
      title={report.name}
      header={month}
      footer={isBuilt(state) && <ReportSharing reportId={report.id} />}
      onClose={onClose}
    >
      <Banner
        {...appearanceByStatus[statusByState[state]]}
        message={t(`explanation.${state}`, { time })}
      />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} inline>
        {(deliveries) => (
          <SheetRows>
            {deliveries.map(({ email, name, status }) => (
              <ListRow
                key={email}
                title={name ?? email}
                subtitle={name ? email : undefined}
                trailing={<StatusBadge status={status} />}
              />
            ))}
          </SheetRows>
        )}
      </QueryView>
    </Sheet>
  );
}
