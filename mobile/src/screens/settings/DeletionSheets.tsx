import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCompany } from '../../api/company';
import { deleteAccount } from '../../api/profile';
import { Banner, Button, ErrorBanner, Sheet, Text, TextField, useToast } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useEraseLocalData } from '../../hooks/useEraseLocalData';
import { useMember } from '../../hooks/useMember';
import { useUnsentCount } from '../../hooks/useUnsentCount';

interface DeletionSheetProps {
  onClose: () => void;
}

/** Erases the phone's copy only after the server has confirmed the deletion. */
function useDeletion(
  sendRequest: () => Promise<void>,
  successMessage: string,
): UseMutationResult<void, Error, void> {
  const eraseLocalData = useEraseLocalData();
  const showToast = useToast();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async () => {
      await eraseLocalData();
      showToast({ message: successMessage, tone: 'success' });
    },
  });
}

export function DeleteAccountSheet({ onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const client = useApiClient();
  const { name } = useMember();
  const count = useUnsentCount();
  const deletion = useDeletion(() => deleteAccount(client), t('deleteAccount.done'));
  return (
    <Sheet title={t('deleteAccount.title')} onClose={onClose}>
      <Text color="textSecondary">{t('deleteAccount.message', { name })}</Text>
      {count > 0 && <Banner tone="warning" message={t('deleteAccount.unsent', { count })} />}
      <ErrorBanner error={deletion.error} />
      <Button
        tone="error"
        label={t('deleteAccount.submit')}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button variant="outlined" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
}

export function DeleteCompanySheet({ onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const client = useApiClient();
  const { name } = useCompany();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useDeletion(() => deleteCompany(client, confirmation), t('deleteCompany.done'));
  return (
    <Sheet title={t('deleteCompany.title')} onClose={onClose}>
      <Text color="textSecondary">{t('deleteCompany.message', { name })}</Text>
      <TextField
        label={t('deleteCompany.confirmation')}
        value={confirmation}
        autoCorrect={false}
        onChangeText={setConfirmation}
      />
      <ErrorBanner error={deletion.error} />
      <Button
        tone="error"
        label={t('deleteCompany.submit')}
        disabled={confirmation.trim() === ''}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button variant="outlined" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
}
