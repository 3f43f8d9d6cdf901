import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow } from '../../components';
import { useUnsentCount } from '../../hooks/useUnsentCount';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const count = useUnsentCount();
  return (
    <IconRow
      icon={count === 0 ? 'cloud-check-outline' : 'cloud-upload-outline'}
      title={t('more.sync')}
      subtitle={t('more.unsent', { count })}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
