import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressRing, Row, Text } from '../../components';
import { computeComplianceRate } from '../../domain/compliance';
import { countResults, type InspectionResult } from '../../domain/inspection';
import { useDueDatePreview } from '../../hooks/inspection/useDueDatePreview';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';

interface ResultSummaryProps {
  result: InspectionResult;
  /** Shown below the summary, inside its card. */
  children?: ReactNode;
}

export function ResultSummary({ result, children }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation('inspection');
  const format = useFormat();
  const { okCount, deficientCount } = countResults(result.ratings);
  const rate = computeComplianceRate(okCount, deficientCount);
  const dueDatePreview = useDueDatePreview(result.inspection.completedAt);
  const dueDate = result.tasks[0]?.dueDate ?? dueDatePreview;
  const tasksText =
    dueDate && t('summary.tasks', { count: deficientCount, date: format.longWeekdayDate(dueDate) });
  return (
    <Card>
      <Row gap={spacing.lg}>
        <ProgressRing
          size={76}
          tone="success"
          progress={(rate ?? 0) / 100}
          label={format.rate(rate)}
          accessibilityLabel={t('summary.rate', { rate: format.rate(rate) })}
        />
        <Column gap={0} flex>
          <Text variant="bodyStrong">{t('summary.counts', { okCount, deficientCount })}</Text>
          <Text variant="secondary">{deficientCount > 0 ? tasksText : t('summary.noTasks')}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
