import { randomUUID } from 'node:crypto';

import type { SqlDatabase } from '../../mobile/src/adapters/types';
import { createApiClient } from '../../mobile/src/api/client';
import { ApiError, NetworkError } from '../../mobile/src/api/errors';
import type { Change } from '../../mobile/src/api/types';
import type { Reader } from '../../mobile/src/storage/database';
import { openLocalStore, type LocalStore } from '../../mobile/src/storage/localStore';
import { listEntries, releaseHeldEntries } from '../../mobile/src/storage/outbox';
import { createCommands, type Commands } from '../../mobile/src/sync/commands';
import { evictMedia } from '../../mobile/src/sync/mediaCache';
import { Synchronizer } from '../../mobile/src/sync/synchronizer';
import type { User } from '../e2e/support/users';
import { createMemoryFileStores } from '../fakes/memoryFileStore';
import { createSqlJsDatabases } from '../fakes/sqlJsDatabases';
import { FaultyNetwork } from './faultyNetwork';
import type { Random } from './random';
import { countEvent } from './statistics';

class AppKilledError extends Error {}

/** The app's real storage and sync code. The simulation stands in for its screens and timers. */
export class Phone {
  store!: LocalStore;
  commands!: Commands;
  /** Device time minus true time. */
  clockSkewMs = 0;
  readonly network: FaultyNetwork;

  private synchronizer!: Synchronizer;
  private readonly databases = createSqlJsDatabases();
  private readonly openFileStore;
  private operationsUntilKill = Infinity;

  constructor(
    readonly name: string,
    readonly user: User,
    private readonly server: { url: string; now(): number },
    random: Random,
  ) {
    this.network = new FaultyNetwork(random);
    this.network.beforeRequest = () => this.countOperation();
    this.openFileStore = createMemoryFileStores(this.network.fileTransport);
  }

  get isForeman(): boolean {
    return this.user.session.member.role === 'foreman';
  }

  async start(): Promise<void> {
    this.operationsUntilKill = Infinity;
    await this.store?.database.close();
    const adapters = {
      clock: { now: () => this.server.now() + this.clockSkewMs },
      databases: {
        ...this.databases,
        open: async (name: string) => this.makeKillable(await this.databases.open(name)),
      },
      generateId: randomUUID,
      openFileStore: this.openFileStore,
    };
    this.store = await openLocalStore(adapters, this.user);
    const client = createApiClient({ apiUrl: this.server.url, token: this.user.session.token });
    client.defaults.adapter = this.network.axiosAdapter;
    this.synchronizer = new Synchronizer(this.store, client, null);
    this.commands = createCommands(this.store, { onEdit() {}, onHold() {} });
    await this.releaseHeldChanges();
  }

  async dispose(): Promise<void> {
    await this.store.database.close();
    await this.databases.delete(`member-${this.user.id}.db`);
  }

  read<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.store.database.read(query);
  }

  async listRejectedChanges(): Promise<Change[]> {
    const entries = await this.read((reader) => listEntries(reader, ['rejected']));
    return entries.map((entry) => entry.change);
  }

  releaseHeldChanges(): Promise<void> {
    return this.store.database.write(releaseHeldEntries);
  }

  /** Kills the app before its next SQL write or request after `operationCount` more. */
  scheduleKill(operationCount: number): void {
    this.operationsUntilKill = operationCount;
  }

  /** Runs `action`, and restarts the app if it was killed meanwhile. */
  async runUntilKilled(action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (this.operationsUntilKill >= 0) throw error;
    }
    if (this.operationsUntilKill >= 0) return;
    countEvent('fault: app killed');
    await this.start();
  }

  /** Returns whether the pass succeeded. Afterwards evicts every image that the app allows. */
  async sync(): Promise<boolean> {
    const hasSucceeded = await this.tolerateFailure(this.synchronizer.runPass());
    await evictMedia(this.store, 0);
    return hasSucceeded;
  }

  pull(): Promise<boolean> {
    return this.tolerateFailure(this.synchronizer.pull());
  }

  private async tolerateFailure(exchange: Promise<void>): Promise<boolean> {
    try {
      await exchange;
      return true;
    } catch (error) {
      if (error instanceof ApiError || error instanceof NetworkError) return false;
      throw error;
    }
  }

  private countOperation(): void {
    this.operationsUntilKill -= 1;
    if (this.operationsUntilKill < 0) throw new AppKilledError();
  }

  private makeKillable(connection: SqlDatabase): SqlDatabase {
    return {
      ...connection,
      runAsync: async (sql, parameters) => {
        this.countOperation();
        return connection.runAsync(sql, parameters);
      },
      withTransactionAsync: (task) =>
        connection.withTransactionAsync(async () => {
          await task();
          this.countOperation();
        }),
    };
  }
}
