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
  const { t } = useTranslation('insights');
  const format = useFormat();
  const latest = trend.points.at(-1)!;
  const isCurrentMonth = useToday().startsWith(latest.month);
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
      <TrendChart
        points={trend.points.map((point) => ({
          label: format.shortMonth(point.month),
          value: point.rate,
        }))}
        target={targetRate}
        accessibilityLabel={t('trend.chart')}
      />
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
