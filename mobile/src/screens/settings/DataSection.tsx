import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { createExportUrl } from '../../api/company';
import { ActionSheet, IconRow, ListGroup, SectionHeader, type MenuItem } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useAdapters } from '../../providers/AdaptersProvider';
import { DeleteAccountSheet, DeleteCompanySheet } from './DeletionSheets';

function useExportItems(): MenuItem[] {
  const { t } = useTranslation('settings');
  const client = useApiClient();
  const { sharing } = useAdapters();
  const download = useOnlineMutation(async () => Linking.openURL(await createExportUrl(client)));
  const share = useOnlineMutation(async () => sharing.shareText(await createExportUrl(client)));
  return [
    {
      label: t('export.download'),
      description: t('export.downloadHint'),
      icon: 'tray-arrow-down',
      onPress: download.run,
    },
    {
      label: t('export.share'),
      description: t('export.shareHint'),
      icon: 'share-variant-outline',
      onPress: share.run,
    },
  ];
}

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const isAdmin = useMember().role === 'admin';
  const exportItems = useExportItems();
  const [openSheet, setOpenSheet] = useState<'export' | 'account' | 'company' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={t('data.title')} />
      <ListGroup>
        {isAdmin && (
          <IconRow
            icon="tray-arrow-down"
            title={t('export.title')}
            subtitle={t('export.hint')}
            onPress={() => setOpenSheet('export')}
          />
        )}
        <IconRow
          icon="account-remove-outline"
          tone="error"
          title={t('deleteAccount.title')}
          onPress={() => setOpenSheet('account')}
        />
        {isAdmin && (
          <IconRow
            icon="delete-outline"
            tone="error"
            title={t('deleteCompany.title')}
            onPress={() => setOpenSheet('company')}
          />
        )}
      </ListGroup>
      {openSheet === 'export' && (
        <ActionSheet title={t('export.title')} items={exportItems} onClose={closeSheet} />
      )}
      {openSheet === 'account' && <DeleteAccountSheet onClose={closeSheet} />}
      {openSheet === 'company' && <DeleteCompanySheet onClose={closeSheet} />}
    </>
  );
}
