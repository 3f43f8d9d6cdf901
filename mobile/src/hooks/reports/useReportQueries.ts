import type { UseQueryResult } from '@tanstack/react-query';

import { fetchDeliveries, type Delivery } from '../../api/reports';
import type { Report } from '../../api/types';
import { listReports, type ReportSummary } from '../../storage/queries/reports';
import { useLiveQuery } from '../useLiveQuery';
import { useOnlineQuery } from '../useOnlineQuery';

export function useReports(): UseQueryResult<ReportSummary[]> {
  return useLiveQuery(['reports'], listReports);
}

/** Loads again whenever a pull shows that sending has progressed. */
export function useDeliveries(report: Report): UseQueryResult<Delivery[]> {
  const { id, status, failureReason, sentAt } = report;
  return useOnlineQuery(['deliveries', id, status, failureReason, sentAt], (client) =>
    fetchDeliveries(client, id),
  );
}
