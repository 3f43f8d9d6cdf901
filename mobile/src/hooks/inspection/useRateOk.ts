import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import type { ChecklistEntry } from '../../storage/queries/inspection';
import { useRatePoint } from './useRatePoint';

/** Returns a stable function that rates a point satisfactory, and asks before it drops a defect. */
export function useRateOk(areaId: string): (entry: ChecklistEntry) => void {
  const { t } = useTranslation('inspection');
  const confirm = useConfirm();
  const showToast = useToast();
  const ratePoint = useRatePoint(areaId);

  return useCallback(
    async ({ pointId, label, rating, hasDraft }) => {
      if (hasDraft || rating?.result === 'deficient') {
        const isConfirmed = await confirm({
          title: t('replaceDefect.title'),
          message: t('replaceDefect.message', { label }),
          confirmLabel: t('replaceDefect.confirm'),
          cancelLabel: t('replaceDefect.cancel'),
          destructive: true,
        });
        if (!isConfirmed) return;
      } else if (rating) {
        return;
      }
      const isStored = await ratePoint({ pointId, result: 'ok' });
      if (!isStored) showToast({ tone: 'error', message: t('saveFailed') });
    },
    [confirm, ratePoint, showToast, t],
  );
}
