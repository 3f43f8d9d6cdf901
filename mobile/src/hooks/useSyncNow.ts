import { useCallback } from 'react';

import { useSyncEngine } from './useSyncEngine';

/** The returned function pulls, restarts a stalled push, and never rejects. */
export function useSyncNow(): () => Promise<void> {
  const { scheduler, state } = useSyncEngine();
  return useCallback(() => {
    if (state.getState().error) scheduler.notifyEdit();
    return scheduler.pullNow();
  }, [scheduler, state]);
}
