import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { ProgressOptions } from '../../domain/progress';
import type { SqlConnection, SqlDriver, SqlValue } from '../ports/sql-driver';
import { appendOnlyLogPlugin } from './append-only-log-plugin';
import { openKeyedConnection, type DatabaseCredentials } from './keyed-connection';
import { migrateDatabase, MIGRATIONS } from './migrate-database';
import type { DatabaseSchema } from './schema';

export type { DatabaseCredentials };

export type OpenDatabase = Kysely<DatabaseSchema> & { closeConnection(): Promise<void> };

function createKyselyDriver(connection: SqlConnection): Driver {
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await connection.executeQuery(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported: page by key instead');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(kyselyConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: async () => void (await connection.executeQuery('BEGIN', [])),
    commitTransaction: async () => void (await connection.executeQuery('COMMIT', [])),
    // SQLite has already rolled back after a full disk or a reopened connection; the original error must surface.
    rollbackTransaction: async () =>
      void (await connection.executeQuery('ROLLBACK', []).catch(() => undefined)),
    destroy: () => connection.close(),
  };
}

/** Opens or creates the file and migrates it. Kysely serializes all statements on the single connection. */
export async function openDatabase(
  driver: SqlDriver,
  credentials: DatabaseCredentials,
  onCorruption: () => void,
  onUpgradeProgress?: ProgressOptions['onProgress'],
): Promise<OpenDatabase> {
  const connection = await openKeyedConnection(driver, credentials, onCorruption);
  const database = new Kysely<DatabaseSchema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createKyselyDriver(connection),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
    plugins: [appendOnlyLogPlugin],
  });
  try {
    await migrateDatabase(database, MIGRATIONS, onUpgradeProgress);
  } catch (error) {
    await connection.close();
    throw error;
  }
  // Unlike `destroy`, this waits for queued statements, and later ones fail with an `AppError`.
  return Object.assign(database, {
    closeConnection: () => database.connection().execute(() => connection.close()),
  });
}
