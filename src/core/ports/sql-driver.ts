export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement and returns its rows. A rejection has SQLite's error message. */
  executeQuery(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** SQLCipher files, addressed by file name. The core runs the open sequence and manages transactions. */
export interface SqlDriver {
  /** The names of all database files, which end in `.db`. */
  listDatabases(): Promise<string[]>;
  /** Opens a new, unkeyed connection, and creates the file if it is missing. */
  openConnection(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}
