import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../hooks/useMember';
import { useTrial } from '../hooks/useTrial';
import { Banner } from './Banner';

const REMINDER_DAYS = 3;

/** Explains the read-only state, and reminds administrators in the trial's last days. */
export function TrialBanner(): ReactElement | null {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { status, daysLeft } = useTrial();
  const isAdmin = useMember().role === 'admin';
  const action = {
    label: isAdmin ? t('trial.subscribe') : t('trial.learnMore'),
    onPress: () => navigation.navigate('Subscription'),
  };
  if (status === 'expired') {
    return (
      <Banner
        tone="warning"
        icon="lock-outline"
        title={t('trial.ended')}
        message={t('trial.readOnly')}
        action={action}
      />
    );
  }
  if (status === 'active' || !isAdmin || daysLeft > REMINDER_DAYS) return null;
  return (
    <Banner icon="timer-sand" title={t('trial.daysLeft', { count: daysLeft })} action={action} />
  );
}
