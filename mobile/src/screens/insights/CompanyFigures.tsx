import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanyInsights } from '../../api/insights';
import { ListGroup, ListRow, ProgressRing } from '../../components';
import { computeComplianceRate } from '../../domain/compliance';
import { useFormat } from '../../i18n';

const RING_SIZE = 72;

export function CompanyFigures({ insights }: { insights: CompanyInsights }): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const { areaCount, inspectedCount, month } = insights.coverage;
  const { taskCount, onTimeCount, onTimeRate } = insights.rework;
  return (
    <ListGroup>
      <ListRow
        title={t('rework.title')}
        subtitle={
          taskCount === 0
            ? t('rework.none', { month: format.month(insights.month) })
            : t('rework.summary', {
                count: taskCount,
                onTimeCount,
                month: format.month(insights.month),
              })
        }
        leading={
          <ProgressRing
            size={RING_SIZE}
            tone="success"
            progress={(onTimeRate ?? 0) / 100}
            label={format.rate(onTimeRate)}
          />
        }
      />
      <ListRow
        title={t('coverage.title', { month: format.month(month) })}
        subtitle={t('coverage.summary', { count: areaCount, inspectedCount })}
        leading={
          <ProgressRing
            size={RING_SIZE}
            progress={areaCount === 0 ? 0 : inspectedCount / areaCount}
            label={format.rate(computeComplianceRate(inspectedCount, areaCount - inspectedCount))}
          />
        }
      />
    </ListGroup>
  );
}
