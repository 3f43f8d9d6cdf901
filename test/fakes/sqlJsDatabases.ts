import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseOpener, SqlDatabase, SqlValue } from '../../mobile/src/adapters/types';

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    // Like expo-sqlite, reads the names once. `getAsObject` reads them again for every row.
    const columns = statement.getColumnNames();
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      statement.get().forEach((value, index) => (row[columns[index]!] = value));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function connect(database: Database): SqlDatabase {
  let isClosed = false;

  function getOpenDatabase(): Database {
    if (isClosed) throw new Error('The database connection is closed');
    return database;
  }

  const connection: SqlDatabase = {
    execAsync: async (sql) => void getOpenDatabase().exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: getOpenDatabase().run(sql, parameters).getRowsModified(),
    }),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(getOpenDatabase(), sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(getOpenDatabase(), sql, parameters)[0] ?? null,
    // The same statements as expo-sqlite, so overlapping transactions fail here as on a phone.
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      // Closing drops an open transaction. The savepoint makes ROLLBACK valid when there is none.
      getOpenDatabase().exec('SAVEPOINT closing; ROLLBACK');
      isClosed = true;
    },
  };
  return connection;
}

/** Real SQLite in memory. A database keeps its content across `closeAsync` and `open`. */
export function createSqlJsDatabases(): DatabaseOpener {
  const databases = new Map<string, Database>();
  return {
    async open(name) {
      const { Database } = await initSqlJs();
      const database = databases.get(name) ?? new Database();
      databases.set(name, database);
      return connect(database);
    },
    async delete(name) {
      const database = databases.get(name);
      if (!database) throw new Error(`Database "${name}" does not exist`);
      database.close();
      databases.delete(name);
    },
  };
}
