import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

export function NotSyncedBadge(): ReactElement {
  const { t } = useTranslation('sync');
  return <Badge label={t('notSynced')} icon="cloud-off-outline" tone="warning" />;
}
