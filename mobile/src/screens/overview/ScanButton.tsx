import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';

export function ScanButton(): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="qrcode-scan"
      label={t('scan')}
      onPress={() => navigation.navigate('Scanner')}
    />
  );
}
