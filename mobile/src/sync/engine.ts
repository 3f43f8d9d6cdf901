import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import type { LocalStore } from '../storage/localStore';
import { releaseHeldEntries } from '../storage/outbox';
import { getSyncState } from '../storage/syncState';
import { createCommands, UNDO_WINDOW_MS, type Commands } from './commands';
import { evictMedia, prefetchDefectPhotos } from './mediaCache';
import { SyncScheduler } from './scheduler';
import { Synchronizer, type SyncState } from './synchronizer';

/** One member's store, kept in sync with the server from the first `scheduler.syncNow()` on. */
export interface SyncEngine {
  store: LocalStore;
  commands: Commands;
  state: StoreApi<SyncState>;
  scheduler: SyncScheduler;
  /** Ends all background work and closes the database. */
  close(): Promise<void>;
}

/** Returns a function that runs `task` in the background, again if it was called meanwhile. */
function createBackgroundTask(task: () => Promise<void>): () => void {
  let requestCount = 0;
  return async () => {
    requestCount += 1;
    if (requestCount > 1) return;
    while (requestCount > 0) {
      requestCount = 1;
      // Nothing depends on the result, and the next pull starts the task again.
      await task().catch(() => undefined);
      requestCount -= 1;
    }
  };
}

export async function createSyncEngine(store: LocalStore, client: ApiClient): Promise<SyncEngine> {
  const { database } = store;
  // No undo is on offer after a restart.
  await database.write(releaseHeldEntries);
  const { lastSyncedAt } = await database.read(getSyncState);
  const synchronizer = new Synchronizer(store, client, lastSyncedAt);
  const maintainMedia = createBackgroundTask(async () => {
    await evictMedia(store);
    await prefetchDefectPhotos(store, client);
  });
  const scheduler = new SyncScheduler(synchronizer, maintainMedia);
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRelease(): void {
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => {
      database.write(releaseHeldEntries).then(() => scheduler.notifyEdit(), scheduleRelease);
    }, UNDO_WINDOW_MS);
  }

  return {
    store,
    state: synchronizer.state,
    scheduler,
    commands: createCommands(store, {
      onEdit: () => scheduler.notifyEdit(),
      onHold: scheduleRelease,
    }),
    close() {
      clearTimeout(holdTimer);
      scheduler.stop();
      return database.close();
    },
  };
}
