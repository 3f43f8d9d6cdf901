import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { updateCompany } from '../../api/company';
import { ActionSheet, IconRow } from '../../components';
import { StoredImage } from '../../components/sync/StoredImage';
import { useLogoUpload } from '../../hooks/settings/useLogoUpload';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { radius, useAppTheme } from '../../theme';

export function LogoRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useAppTheme();
  const client = useApiClient();
  const { logoKey } = useCompany();
  const guard = useWriteGuard();
  const upload = useLogoUpload();
  const removal = useOnlineMutation(() => updateCompany(client, { logoKey: null }));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isBusy = upload.isPending || removal.isPending;
  const preview = logoKey && (
    <StoredImage
      mediaKey={logoKey}
      rendition="thumbnail"
      contentFit="contain"
      accessibilityLabel={t('logo.preview')}
      style={[styles.preview, { backgroundColor: colors.paper }]}
    />
  );
  return (
    <>
      <IconRow
        icon="image-outline"
        title={t('logo.title')}
        subtitle={t('logo.hint')}
        trailing={isBusy ? <ActivityIndicator color={colors.primary} /> : preview}
        chevron
        disabled={isBusy}
        onPress={guard(() => (logoKey ? setIsMenuOpen(true) : upload.run()))}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('logo.title')}
          items={[
            { label: t('logo.replace'), icon: 'image-outline', onPress: upload.run },
            {
              label: t('logo.remove'),
              icon: 'delete-outline',
              destructive: true,
              onPress: removal.run,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radius.badge, height: 40, width: 64 },
});
