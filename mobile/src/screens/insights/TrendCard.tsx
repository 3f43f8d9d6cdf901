import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComplianceTrend } from '../../api/insights';
import { Card, Column, Row, Skeleton, Text, TrendChart } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import { ChangeBadge } from './ChangeBadge';

interface TrendCardProps {
  trend: ComplianceTrend;
  targetRate?: number | null;
}

export function TrendCard({ trend, targetRate }: TrendCardProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const format = useFormat();
  const latest = trend.points.at(-1)!;
  const isCurrentMonth = useToday().startsWith(latest.month);
  // A single rate is already the headline, and makes no trend.
  const hasTrend = trend.points.slice(0, -1).some((point) => point.rate !== null);
  const month = format.month(latest.month);
  return (
    <Card>
      <Column gap={0}>
        <Text variant="secondary">
          {isCurrentMonth ? t('trend.titleSoFar', { month }) : t('trend.title', { month })}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="title">{format.rate(latest.rate)}</Text>
          {trend.change !== null && <ChangeBadge change={trend.change} />}
        </Row>
      </Column>
      {hasTrend && (
        <TrendChart
          points={trend.points.map((point) => ({
            label: format.shortMonth(point.month),
            value: point.rate,
          }))}
          target={targetRate}
          accessibilityLabel={t('trend.chart')}
        />
      )}
      {!hasTrend && typeof targetRate === 'number' && (
        <Text variant="secondary">{t('common:targetRate', { rate: format.rate(targetRate) })}</Text>
      )}
    </Card>
  );
}

export function TrendCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="55%" />
      <Skeleton width="30%" height={24} />
      <Skeleton height={108} />
    </Card>
  );
}
