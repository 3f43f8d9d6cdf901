import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet, Text, useToast } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import type { Language } from '../../i18n';
import { useAdapters } from '../../providers/AdaptersProvider';
import { radius, spacing, useAppTheme } from '../../theme';

interface ForemanLinkSheetProps {
  name: string;
  /** The foreman's language, in which the shared message is written. */
  language: Language;
  url: string;
  onClose: () => void;
}

export function ForemanLinkSheet({
  name,
  language,
  url,
  onClose,
}: ForemanLinkSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { colors } = useAppTheme();
  const { sharing } = useAdapters();
  const showToast = useToast();
  const company = useCompany().name;

  async function copyLink(): Promise<void> {
    await Clipboard.setStringAsync(url);
    showToast({ message: t('link.copied'), tone: 'success' });
  }

  return (
    <Sheet title={t('link.title', { name })} onClose={onClose}>
      <Text color="textSecondary">{t('link.message')}</Text>
      <Text
        variant="secondary"
        selectable
        numberOfLines={1}
        style={[styles.url, { backgroundColor: colors.inset }]}
      >
        {url}
      </Text>
      <Button
        icon="share-variant-outline"
        label={t('link.share')}
        onPress={() =>
          sharing.shareText(t('link.shareText', { name, company, url, lng: language }))
        }
      />
      <Button variant="outlined" icon="content-copy" label={t('link.copy')} onPress={copyLink} />
      <Button variant="text" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  url: { borderRadius: radius.control, overflow: 'hidden', padding: spacing.md },
});
