import type { Report } from '../api/types';

export type ReportState =
  | 'sending'
  | 'retryingBuild'
  | 'retryingSend'
  | 'buildFailed'
  | 'sendFailed'
  | 'noRecipients'
  | 'outdated'
  | 'sent';

type ReportStatusFields = Pick<Report, 'status' | 'failureReason' | 'outdated'>;

/** A pending report with a failure reason is waiting for its next automatic attempt. */
export function getReportState({
  status,
  failureReason,
  outdated,
}: ReportStatusFields): ReportState {
  if (status === 'sent') return outdated ? 'outdated' : 'sent';
  if (status === 'failed') return failureReason ?? 'sendFailed';
  if (failureReason === null) return 'sending';
  return failureReason === 'buildFailed' ? 'retryingBuild' : 'retryingSend';
}

/** Whether the report's PDF and viewer link are known to exist. */
export function isBuilt(state: ReportState): boolean {
  return state !== 'sending' && state !== 'retryingBuild' && state !== 'buildFailed';
}
