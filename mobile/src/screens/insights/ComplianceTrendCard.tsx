import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { usePropertyInsights } from '../../hooks/insights/useInsights';
import { TrendCard, TrendCardSkeleton } from './TrendCard';

/** Renders nothing while the property has no rated month. */
export function ComplianceTrendCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation(['insights', 'common']);
  const { data, error, refetch } = usePropertyInsights(propertyId);
  if (data) {
    const hasRate = data.trend.points.some((point) => point.rate !== null);
    return hasRate ? <TrendCard trend={data.trend} targetRate={data.targetRate} /> : null;
  }
  if (!error) return <TrendCardSkeleton />;
  return (
    <Banner
      tone="neutral"
      icon="chart-line"
      message={t('trend.unavailable')}
      action={{ label: t('common:retry'), onPress: () => refetch() }}
    />
  );
}
