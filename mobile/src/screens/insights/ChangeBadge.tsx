import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { useFormat } from '../../i18n';

/** The change of a rate since the month before, in percentage points. */
export function ChangeBadge({ change }: { change: number }): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const amount = format.number(Math.abs(change), 1);
  if (change > 0) {
    return <Badge tone="success" icon="trending-up" label={t('change.up', { amount })} />;
  }
  if (change < 0) {
    return <Badge tone="error" icon="trending-down" label={t('change.down', { amount })} />;
  }
  return <Badge tone="neutral" icon="trending-neutral" label={t('change.none')} />;
}
