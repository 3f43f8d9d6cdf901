import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../providers/AdaptersProvider';
import type { SyncEngine } from '../sync/engine';
import { invalidateLiveQueries } from './useLiveQuery';

/** Syncs at start-up, on foreground, on reconnect and on the server's messages. */
export function useSyncTriggers({ scheduler, state }: SyncEngine, token: string): void {
  const { apiUrl, network, notifier } = useAdapters();

  useEffect(() => {
    void scheduler.syncNow();
    let unregister = notifier.register({ apiUrl, token });
    // The socket may have died unnoticed, or be waiting out a long backoff.
    function renewRegistration(): void {
      unregister();
      unregister = notifier.register({ apiUrl, token });
    }
    const foregroundSubscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      renewRegistration();
      void scheduler.syncNow();
    });
    const unsubscribers = [
      network.subscribe((isConnected) => scheduler.setConnected(isConnected)),
      state.subscribe(
        (next, previous) => next.isOnline && !previous.isOnline && renewRegistration(),
      ),
      // After `sessionEnded` the pull gets a 401, which signs out.
      notifier.onMessage((message) =>
        scheduler.pullNow(message.type === 'revision' ? message.revision : undefined),
      ),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      foregroundSubscription.remove();
      unregister();
    };
  }, [apiUrl, network, notifier, scheduler, state, token]);
}

/** Re-runs live queries after commits, and failed requests after reconnecting. */
export function useQueryInvalidation({ store, state }: SyncEngine): void {
  const queryClient = useQueryClient();

  useEffect(
    () => store.database.subscribe((tables) => invalidateLiveQueries(queryClient, tables)),
    [queryClient, store],
  );

  useEffect(
    () =>
      state.subscribe((next, previous) => {
        if (!next.isOnline || previous.isOnline) return;
        void queryClient.invalidateQueries({ predicate: (query) => query.state.error !== null });
      }),
    [queryClient, state],
  );
}
