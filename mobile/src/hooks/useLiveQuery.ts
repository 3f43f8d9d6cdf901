import {
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '../storage/database';
import type { SyncEngine } from '../sync/engine';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useSyncEngine } from './useSyncEngine';

const KEY_PREFIX = 'live';

interface LiveResult<Data> {
  data: Data;
  /** Every word of the query's SQL, which includes the names of the tables that it reads. */
  identifiers: Set<string>;
}

interface LiveQueryOptions {
  enabled?: boolean;
  /** For a cheap query whose screen must return up to date. */
  isLiveInBackground?: boolean;
}

function selectData<Data>(result: LiveResult<Data>): Data {
  return result.data;
}

/** Before the first pull the tables are empty, which must not show as an empty company. */
async function waitForFirstPull({ state, scheduler }: SyncEngine): Promise<void> {
  if (state.getState().lastSyncedAt) return;
  await scheduler.joinPass();
  if (!state.getState().lastSyncedAt) throw state.getState().error;
}

async function runLiveQuery<Data>(
  engine: SyncEngine,
  query: (reader: Reader) => Promise<Data>,
): Promise<LiveResult<Data>> {
  await waitForFirstPull(engine);
  const identifiers = new Set<string>();
  const data = await engine.store.database.read(query, (sql) =>
    sql.split(/\W+/).forEach((word) => identifiers.add(word)),
  );
  return { data, identifiers };
}

/**
 * Reads from SQLite, and again whenever a table that `query` names changes. Unchanged parts of the
 * result keep their identity. A screen in the background catches up when it regains focus, so the
 * screens below an inspection add nothing to the cost of a rating.
 */
export function useLiveQuery<Data>(
  key: QueryKey,
  query: (reader: Reader) => Promise<Data>,
  { enabled = true, isLiveInBackground = false }: LiveQueryOptions = {},
): UseQueryResult<Data> {
  const engine = useSyncEngine();
  const isFocused = useIsScreenFocused();
  return useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: () => runLiveQuery(engine, query),
    select: selectData,
    enabled: ({ state }) =>
      enabled && (isFocused || isLiveInBackground || state.data === undefined),
    staleTime: Infinity,
    // A screen that opens again must not start from what it showed last time.
    gcTime: 0,
  });
}

/** Re-runs the outdated queries of the screens in the background. */
export function refetchCoveredQueries(client: QueryClient): void {
  const queries = client.getQueryCache().findAll({ queryKey: [KEY_PREFIX], type: 'inactive' });
  for (const query of queries.filter(({ state }) => state.data && state.isInvalidated)) {
    // The query keeps its own error.
    query.fetch().catch(() => undefined);
  }
}

export function invalidateLiveQueries(client: QueryClient, tables: ReadonlySet<string>): void {
  const predicate = ({ state }: Query): boolean => {
    const result = state.data as LiveResult<unknown> | undefined;
    return !result || [...tables].some((table) => result.identifiers.has(table));
  };
  const filters = { queryKey: [KEY_PREFIX], predicate };
  // Invalidation alone lets a read that began before the commit deliver its outdated result.
  void client.cancelQueries(filters).then(() => {
    void client.invalidateQueries(filters);
    // Ratings change no task, so the list below a task can stay current at no cost to them.
    if (tables.has('tasks')) refetchCoveredQueries(client);
  });
}
