import { useAdapters } from '../providers/AdaptersProvider';
import { eraseLocalStore } from '../storage/localStore';
import { useSession } from './useSession';
import { useSyncEngine } from './useSyncEngine';

/** For a deleted account: the returned function signs out and deletes the member's data. */
export function useEraseLocalData(): () => Promise<void> {
  const adapters = useAdapters();
  const engine = useSyncEngine();
  const signOut = useSession((state) => state.signOut);
  return async () => {
    await signOut();
    await engine.close();
    await eraseLocalStore(adapters, engine.store);
  };
}
