import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { getAreaStatus } from '../../../domain/areaStatus';
import { computeComplianceRate } from '../../../domain/compliance';
import { useCurrentMonth } from '../../../hooks/properties/usePropertyQueries';
import { useFormat } from '../../../i18n';
import type { AreaSummary } from '../../../storage/queries/areas';

export function AreaStatusBadge({ area }: { area: AreaSummary }): ReactElement {
  const { t } = useTranslation('properties');
  const format = useFormat();
  switch (getAreaStatus(area, useCurrentMonth())) {
    case 'inProgress':
      return <Badge icon="play-outline" label={t('status.inProgress')} />;
    case 'due':
      return <Badge icon="clock-outline" tone="warning" label={t('status.due')} />;
    case 'empty':
      return <Badge icon="playlist-plus" tone="neutral" label={t('status.empty')} />;
    case 'inspected': {
      const rate = computeComplianceRate(area.okCount ?? 0, area.deficientCount ?? 0);
      return <Badge icon="check" tone="success" label={format.rate(rate)} />;
    }
  }
}
