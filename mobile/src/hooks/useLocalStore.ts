import type { LocalStore } from '../storage/localStore';
import { useSyncEngine } from './useSyncEngine';

export function useLocalStore(): LocalStore {
  return useSyncEngine().store;
}
