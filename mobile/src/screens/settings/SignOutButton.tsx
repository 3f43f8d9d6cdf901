import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const isForeman = useMember().role === 'foreman';
  const question = {
    title: t('signOut.title'),
    message: isForeman ? t('signOut.foremanMessage') : t('signOut.managerMessage'),
    confirmLabel: t('signOut.action'),
  };
  return (
    <Button
      variant="outlined"
      icon="logout"
      label={t('signOut.action')}
      onPress={() => signOut(question)}
    />
  );
}
