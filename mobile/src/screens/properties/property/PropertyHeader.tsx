import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Property } from '../../../api/types';
import { ActionMenu, Header, IconButton, type MenuItem } from '../../../components';
import { usePdfShare } from '../../../hooks/reports/usePdfShare';
import { useMember } from '../../../hooks/useMember';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { touchTarget, useAppTheme } from '../../../theme';

interface PropertyHeaderProps {
  property: Property;
  areaCount: number;
  /** Shown below the title. */
  children: ReactNode;
}

export function PropertyHeader({
  property,
  areaCount,
  children,
}: PropertyHeaderProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const pdf = usePdfShare();
  const isAdmin = useMember().role === 'admin';
  const params = { propertyId: property.id };

  const menuItems: MenuItem[] = [
    {
      label: t('property.doorLabels'),
      description: t('property.doorLabelsHint'),
      icon: 'qrcode',
      onPress: () => pdf.shareDoorLabels(property.id),
    },
    {
      label: t('property.reorderAreas'),
      icon: 'swap-vertical',
      disabled: areaCount < 2,
      onPress: guard(() => navigation.navigate('AreaOrder', params)),
    },
  ];
  const menu = pdf.isPending ? (
    <ActivityIndicator
      aria-label={t('common:loading')}
      color={colors.primary}
      style={{ width: touchTarget.minimum }}
    />
  ) : (
    <ActionMenu title={property.name} items={menuItems} />
  );
  const actions = (
    <>
      {isAdmin && (
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('PropertySettings', params)}
        />
      )}
      {areaCount > 0 && menu}
    </>
  );
  return (
    <Header title={property.name} subtitle={property.addressText} actions={actions}>
      {children}
    </Header>
  );
}
