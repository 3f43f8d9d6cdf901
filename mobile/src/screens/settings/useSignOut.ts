import { useTranslation } from 'react-i18next';

import { useConfirm, type ConfirmOptions } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';

/**
 * Returns a function that signs out after asking `question`, or after warning of unsent work if
 * there is any. It resolves to whether the member was signed out.
 */
export function useSignOut(): (question: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const signOut = useSession((state) => state.signOut);
  const unsentCount = useUnsentCount();
  const unsentWarning = {
    title: t('signOut.unsentTitle', { count: unsentCount }),
    message: t('signOut.unsentMessage'),
    confirmLabel: t('signOut.anyway'),
    destructive: true,
  };
  return async (question) => {
    const isConfirmed = await confirm(unsentCount > 0 ? unsentWarning : question);
    if (isConfirmed) await signOut();
    return isConfirmed;
  };
}
