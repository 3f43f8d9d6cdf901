import { useTranslation } from 'react-i18next';

import { useTrial } from '../../hooks/useTrial';

export function useTrialLabel(): string {
  const { t } = useTranslation('settings');
  const { status, daysLeft } = useTrial();
  if (status === 'trial') return t('trial.daysLeft', { count: daysLeft });
  return status === 'expired' ? t('trial.ended') : t('trial.active');
}
