import { useCallback } from 'react';

import { useAdapters } from '../../providers/AdaptersProvider';
import type { RatingInput } from '../../storage/commands/ratings';
import { useCommands } from '../useCommands';

/**
 * Returns a function that rates a point in the area's inspection, which it starts if necessary,
 * and resolves to whether the rating was stored.
 */
export function useRatePoint(areaId: string): (rating: RatingInput) => Promise<boolean> {
  const commands = useCommands();
  const { haptics } = useAdapters();
  return useCallback(
    async (rating) => {
      try {
        await commands.ratePoint(areaId, rating);
        haptics.play(rating.result === 'ok' ? 'selection' : 'warning');
        return true;
      } catch {
        haptics.play('error');
        return false;
      }
    },
    [areaId, commands, haptics],
  );
}
