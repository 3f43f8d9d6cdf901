import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/useSyncState';
import { Banner } from '../Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  if (useSyncState((state) => state.isOnline)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
