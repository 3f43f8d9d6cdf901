import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useCommands } from '../useCommands';

/** Returns a function that rates the area's unrated points satisfactory and offers an undo. */
export function useRateRest(areaId: string): () => Promise<void> {
  const { t } = useTranslation(['inspection', 'common']);
  const { haptics } = useAdapters();
  const commands = useCommands();
  const showToast = useToast();
  const showFailure = (): void => showToast({ tone: 'error', message: t('saveFailed') });

  async function undo(changeIds: string[]): Promise<void> {
    const isUndone = await commands.undoRatings(changeIds);
    if (!isUndone) showToast({ tone: 'warning', message: t('rateRest.tooLate') });
  }

  async function rateRest(): Promise<void> {
    const changeIds = await commands.rateRemainingOk(areaId);
    haptics.play('success');
    showToast({
      message: t('rateRest.done', { count: changeIds.length }),
      action: { label: t('common:undo'), onPress: () => undo(changeIds).catch(showFailure) },
    });
  }

  return () => rateRest().catch(showFailure);
}
