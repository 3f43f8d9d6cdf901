import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import type { LocalStore } from '../storage/localStore';
import type { MediaRecord } from '../storage/media';
import { getSyncState } from '../storage/syncState';
import { pullRows } from './pull';
import { pushBatch } from './push';
import { listQueues } from './queues';
import { SyncPass } from './syncPass';
import type { TaskNotice } from './taskNotices';
import { uploadImages } from './upload';

export interface SyncState {
  /** The device is connected, and the last request got an answer. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until the first pull has finished. */
  lastSyncedAt: string | null;
  /** Why the last attempt failed, or null. */
  error: unknown;
  upload: { subjectId: string; fraction: number } | null;
  /** What the latest pull that brought news found. */
  notices: TaskNotice[];
}

/** Talks to the server when told to. `SyncScheduler` decides when. */
export class Synchronizer {
  readonly state: StoreApi<SyncState>;
  // Uploads run outside this mutex, so a slow one does not delay a pull.
  private readonly exchangeMutex = new Mutex();
  private pullCount = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly client: ApiClient,
    lastSyncedAt: string | null,
  ) {
    this.state = createStore<SyncState>(() => ({
      isOnline: true,
      isSyncing: false,
      lastSyncedAt,
      error: null,
      upload: null,
      notices: [],
    }));
  }

  /** Uploads, pushes and pulls. Rejects when another pass is needed. Passes must not overlap. */
  runPass(): Promise<void> {
    const { store, client, exchangeMutex } = this;
    let pullCountAtPush = Infinity;
    return new SyncPass({
      listQueues: () => store.database.read(listQueues),
      upload: (subjectId, uploads) => this.upload(subjectId, uploads),
      push: (changes) =>
        exchangeMutex.runExclusive(() => {
          pullCountAtPush = this.pullCount;
          return pushBatch(store, client, changes);
        }),
      // The server announces a push to its sender too, whose pull may then come first.
      pull: () =>
        exchangeMutex.runExclusive(async () => {
          if (this.pullCount <= pullCountAtPush) await this.runPull();
        }),
    }).run();
  }

  /** Skips the request when the phone has already reached `revision`. */
  pull(revision = Infinity): Promise<void> {
    return this.exchangeMutex.runExclusive(async () => {
      const syncState = await this.store.database.read(getSyncState);
      if ((syncState.revision ?? -1) < revision) await this.runPull();
    });
  }

  private async runPull(): Promise<void> {
    const notices = await pullRows(this.store, this.client);
    const { lastSyncedAt } = await this.store.database.read(getSyncState);
    this.pullCount += 1;
    this.state.setState({ lastSyncedAt, ...(notices.length > 0 && { notices }) });
  }

  private async upload(subjectId: string, uploads: MediaRecord[]): Promise<void> {
    try {
      await uploadImages(this.store, this.client, uploads, (fraction) =>
        this.state.setState({ upload: { subjectId, fraction } }),
      );
    } finally {
      this.state.setState({ upload: null });
    }
  }
}
