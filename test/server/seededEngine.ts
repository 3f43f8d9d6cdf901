import { createApiClient } from '../../mobile/src/api/client';
import type { Adapters } from '../../mobile/src/adapters/types';
import { createSessionStore } from '../../mobile/src/session/sessionStore';
import type { Reader } from '../../mobile/src/storage/database';
import { openLocalStore } from '../../mobile/src/storage/localStore';
import { createSyncEngine, type SyncEngine } from '../../mobile/src/sync/engine';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createMemoryServer, type MemoryServer, type MemoryServerOptions } from './memoryServer';

const TOKEN = 'test-token';
const openEngines: SyncEngine[] = [];

afterEach(async () => {
  await Promise.all(openEngines.splice(0).map((engine) => engine.close()));
});

/** Opens the store of `server.member`. A second call with the same adapters is an app restart. */
export async function openEngine(server: MemoryServer, adapters: Adapters) {
  const client = createApiClient({ apiUrl: adapters.apiUrl, token: TOKEN });
  const engine = await createSyncEngine(await openLocalStore(adapters, server.member), client);
  openEngines.push(engine);
  return {
    ...engine,
    server,
    adapters,
    client,
    sync: () => engine.scheduler.syncNow(),
    read: <Result>(query: (reader: Reader) => Promise<Result>) => engine.store.database.read(query),
  };
}

/** Returns an engine that has pulled `options.rows`, for tests of queries, commands and sync. */
export async function openSeededEngine(
  options?: MemoryServerOptions,
  overrides: Partial<Adapters> = {},
) {
  const server = createMemoryServer(options);
  const engine = await openEngine(server, createFakeAdapters({ ...server.connect(), ...overrides }));
  await engine.sync();
  return engine;
}

/** Stores the session of `server.member`, so that the app starts signed in. */
export function storeSession(server: MemoryServer, adapters: Adapters): Promise<void> {
  const { member, company } = server;
  return createSessionStore(adapters.tokenStore).getState().signIn({ token: TOKEN, member, company });
}
