import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useSyncState } from '../hooks/useSyncState';
import { Banner } from './Banner';
import { TrialBanner } from './TrialBanner';

/** Says why changes cannot be saved. Renders nothing while they can. */
export function AdministrationNotice(): ReactElement | null {
  const { t } = useTranslation('common');
  const isOnline = useSyncState((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) return <TrialBanner />;
  if (isOnline) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={t('editingOffline')} />;
}
