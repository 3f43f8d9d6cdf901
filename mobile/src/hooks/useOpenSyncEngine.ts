import { useEffect, useState } from 'react';

import type { Member } from '../api/types';
import { useAdapters } from '../providers/AdaptersProvider';
import { openLocalStore } from '../storage/localStore';
import { createSyncEngine, type SyncEngine } from '../sync/engine';
import { useApiClient } from './useApiClient';

interface Opening {
  engine?: SyncEngine;
  error?: unknown;
}

/** Opens the store of the first `member` that it is given, and closes it on unmount. */
export function useOpenSyncEngine(member: Member): Opening & { retry(): void } {
  const adapters = useAdapters();
  const client = useApiClient();
  const [author] = useState(member);
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Opening>({});

  useEffect(() => {
    const result = openLocalStore(adapters, author)
      .then((store) => createSyncEngine(store, client))
      .then(
        (engine): Opening => ({ engine }),
        (error: unknown): Opening => ({ error }),
      );
    void result.then(setOpening);
    return () => void result.then(({ engine }) => engine?.close());
  }, [adapters, attempt, author, client]);

  return { ...opening, retry: () => setAttempt(attempt + 1) };
}
