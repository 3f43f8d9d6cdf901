import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, TrialBanner } from '../../components';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getOutboxStatus } from '../../sync/outboxSummary';

/** Leads to work that stays on the phone until the user decides what happens to it. */
export function RejectedWorkBanner(): ReactElement | null {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { data: outboxStatus } = useLiveQuery(['outboxStatus'], getOutboxStatus);
  if (outboxStatus !== 'attention') return null;
  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      title={t('rejected.title')}
      action={{ label: t('rejected.action'), onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}

/** The notices at the top of the overview and of the task list. */
export function StatusBanners(): ReactElement {
  return (
    <>
      <RejectedWorkBanner />
      <TrialBanner />
      <OfflineBanner />
    </>
  );
}
