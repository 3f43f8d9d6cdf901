import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { Banner } from '../../components';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useSyncState } from '../../hooks/useSyncState';

/** Says why work is waiting, if the reason is not a single item's. */
export function SyncBanners(props: { isWaitingForActivation: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const error = useSyncState((state) => (state.isOnline ? state.error : null));
  const isTrialOver = props.isWaitingForActivation || hasErrorCode(error, 'trial_expired');
  return (
    <>
      <OfflineBanner />
      {isTrialOver && (
        <Banner
          tone="warning"
          title={t('trial.title')}
          message={t('trial.message')}
          action={{ label: t('trial.action'), onPress: () => navigation.navigate('Subscription') }}
        />
      )}
      {!isTrialOver && error !== null && (
        <Banner tone="warning" title={t('failed.title')} message={t('failed.message')} />
      )}
    </>
  );
}
