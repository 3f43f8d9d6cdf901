import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, TrialBanner } from '../../components';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSyncState } from '../../hooks/useSyncState';

export function ReportNotices(): ReactElement {
  const { t } = useTranslation('reports');
  const isOnline = useSyncState((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();
  return (
    <>
      {isReadOnly && <TrialBanner />}
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />}
    </>
  );
}
