import { createContext } from 'react';

import type { SyncEngine } from '../sync/engine';
import { useRequiredContext } from './useRequiredContext';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'DataProvider');
}
