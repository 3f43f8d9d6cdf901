import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether unsaved input may be dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardChanges.cancel'),
      destructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Call `allowLeave` before navigating away after a successful save.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
