import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardActions, Column, ProgressRing, Row, Text, Touchable } from '../../components';
import { getReportState } from '../../domain/reportState';
import { useFormat } from '../../i18n';
import type { ReportSummary } from '../../storage/queries/reports';
import { spacing } from '../../theme';
import { StatusBadge, statusByState } from './StatusBadge';
import { useReportActions } from './useReportActions';

export const RING_SIZE = 56;

interface ReportCardProps {
  report: ReportSummary;
  onShowDetails: (reportId: string) => void;
}

function useSubtitle(report: ReportSummary): string {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const state = getReportState(report);
  const count = report.recipientCount;
  if (state === 'sent') return t('sentTo', { count, day: format.dayMonth(report.sentAt ?? '') });
  if (state === 'sendFailed' && count > 0) return t('partlySent', { count });
  if (state === 'noRecipients' && report.hasRecipients) return t('readyToSend');
  return t(`subtitle.${state}`);
}

export const ReportCard = memo(function ReportCard(props: ReportCardProps): ReactElement {
  const { report, onShowDetails } = props;
  const { t } = useTranslation('reports');
  const format = useFormat();
  const actions = useReportActions(report);
  const subtitle = useSubtitle(report);
  const rate = report.complianceRate;
  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={() => onShowDetails(report.id)} style={styles.summary}>
        <ProgressRing
          size={RING_SIZE}
          progress={(rate ?? 0) / 100}
          label={rate === null ? format.rate(null) : format.number(rate, 1)}
          accessibilityLabel={t('complianceRate', { rate: format.rate(rate) })}
        />
        <Row flex wrap gap={spacing.xs}>
          <Column gap={0} style={styles.texts}>
            <Text variant="bodyStrong">{report.name}</Text>
            <Text variant="secondary">{subtitle}</Text>
          </Column>
          <StatusBadge status={statusByState[getReportState(report)]} />
        </Row>
      </Touchable>
      <CardActions key={report.id} actions={actions} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  // Keeps its natural width, so that the badge wraps before the name does.
  texts: { flexGrow: 1, flexShrink: 1 },
});
