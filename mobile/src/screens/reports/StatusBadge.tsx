import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '../../components';
import type { ReportState } from '../../domain/reportState';
import type { Tone } from '../../theme';

type Status = 'pending' | 'retrying' | 'failed' | 'outdated' | 'sent';

export const appearanceByStatus: Record<Status, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'primary', icon: 'progress-clock' },
  retrying: { tone: 'warning', icon: 'clock-alert-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  outdated: { tone: 'warning', icon: 'update' },
  sent: { tone: 'success', icon: 'check' },
};

export const statusByState: Record<ReportState, Status> = {
  sending: 'pending',
  retryingBuild: 'retrying',
  retryingSend: 'retrying',
  buildFailed: 'failed',
  sendFailed: 'failed',
  noRecipients: 'failed',
  outdated: 'outdated',
  sent: 'sent',
};

/** The status of a report, or of its delivery to one recipient. */
export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation('reports');
  return <Badge label={t(`status.${status}`)} {...appearanceByStatus[status]} />;
}
