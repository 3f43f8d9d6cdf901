import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const signOut = useSession((state) => state.signOut);
  const unsentCount = useUnsentCount();
  const isForeman = useMember().role === 'foreman';
  const unsentWarning = {
    title: t('signOut.unsentTitle', { count: unsentCount }),
    message: t('signOut.unsentMessage'),
    confirmLabel: t('signOut.anyway'),
    destructive: true,
  };
  const question = {
    title: t('signOut.title'),
    message: isForeman ? t('signOut.foremanMessage') : t('signOut.managerMessage'),
    confirmLabel: t('signOut.action'),
  };

  async function confirmSignOut(): Promise<void> {
    if (await confirm(unsentCount > 0 ? unsentWarning : question)) await signOut();
  }

  return (
    <Button variant="outlined" icon="logout" label={t('signOut.action')} onPress={confirmSignOut} />
  );
}
