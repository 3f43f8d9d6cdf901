import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlValue } from '../adapters/types';
import { decodeRows } from './columns';
import { migrateDatabase, MIGRATIONS } from './migrations';

/** Returns rows with their columns decoded as `columns.ts` describes. */
export interface Reader {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  /** Runs one INSERT, UPDATE or DELETE, and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
}

type ChangeListener = (changedTables: ReadonlySet<string>) => void;

const WRITTEN_TABLE_PATTERN = /(?:INTO|UPDATE|DELETE FROM)\s+(\w+)/;

/**
 * One SQLite connection behind one mutex. Reads take the mutex too, because the connection would
 * show them the uncommitted rows of a running transaction. Callbacks must not call `read` or
 * `write` again.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private closing: Promise<void> | null = null;

  private constructor(private readonly connection: SqlDatabase) {}

  static async open(connection: SqlDatabase, migrations = MIGRATIONS): Promise<Database> {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await migrateDatabase(connection, migrations);
    return new Database(connection);
  }

  /** `onStatement` receives the SQL of each statement that `query` runs. */
  read<Result>(
    query: (reader: Reader) => Promise<Result>,
    onStatement?: (sql: string) => void,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => query(this.createReader(onStatement)));
  }

  /** Resolves after the commit. Rolls back when `update` rejects. */
  write<Result>(update: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const changedTables = new Set<string>();
      let result!: Result;
      await this.connection.withTransactionAsync(async () => {
        result = await update(this.createTransaction(changedTables));
      });
      if (changedTables.size > 0) this.listeners.forEach((listener) => listener(changedTables));
      return result;
    });
  }

  /** Calls `listener` after each commit that changed rows. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Waits for the reads and writes that are already queued. Closing twice is harmless. */
  close(): Promise<void> {
    this.closing ??= this.mutex.runExclusive(() => this.connection.closeAsync());
    return this.closing;
  }

  private createReader(onStatement?: (sql: string) => void): Reader {
    const getAll = async <Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> => {
      onStatement?.(sql);
      return decodeRows<Row>(await this.connection.getAllAsync(sql, parameters));
    };
    return {
      getAll,
      getFirst: async <Row>(sql: string, parameters?: SqlValue[]) =>
        (await getAll<Row>(sql, parameters))[0] ?? null,
    };
  }

  private createTransaction(changedTables: Set<string>): Transaction {
    return {
      ...this.createReader(),
      run: async (sql, parameters = []) => {
        const { changes } = await this.connection.runAsync(sql, parameters);
        const table = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (table && changes > 0) changedTables.add(table);
        return changes;
      },
    };
  }
}
