export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Commits when `task` resolves and rolls back when it rejects. Calls must not overlap. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseOpener {
  /** Opens the database file `name`, and creates it if it does not exist. */
  open(name: string): Promise<SqlDatabase>;
  /** Deletes the database file `name`, which must exist and be closed. */
  delete(name: string): Promise<void>;
}
