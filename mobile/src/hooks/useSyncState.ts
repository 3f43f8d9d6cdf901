import { useStore } from 'zustand';

import type { SyncState } from '../sync/synchronizer';
import { useSyncEngine } from './useSyncEngine';

export function useSyncState<Selection>(select: (state: SyncState) => Selection): Selection {
  return useStore(useSyncEngine().state, select);
}
