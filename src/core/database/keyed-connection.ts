import { AppError } from '../../domain/errors/app-error';
import type { SqlConnection, SqlDriver } from '../ports/sql-driver';
import { DEFAULT_CACHE_PRAGMA } from './page-cache';

export interface DatabaseCredentials {
  /** Unique for each database, because checkpoints are stored under it. */
  fileName: string;
  /** The 256-bit key as 64 lowercase hex digits. */
  keyHex: string;
}

const READ_PROBE = 'SELECT count(*) FROM sqlite_master';

async function applyKey(connection: SqlConnection, keyHex: string): Promise<void> {
  // SQLCipher would take a shorter value as a passphrase.
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new Error('keyHex must be 64 lowercase hex digits');
  await connection.executeQuery(`PRAGMA key = "x'${keyHex}'"`, []);
  // SQLite without SQLCipher ignores these pragmas and would write an unencrypted file.
  const [version] = await connection.executeQuery('PRAGMA cipher_version', []);
  const [status] = await connection.executeQuery('PRAGMA cipher_status', []);
  if (!version || String(status?.cipher_status) !== '1')
    throw new Error('cipher_status is not 1: SQLCipher is inactive');
  await connection.executeQuery('PRAGMA cipher_log_level = NONE', []);
  // A wrong key fails only at the first read.
  await connection.executeQuery(READ_PROBE, []);
  for (const pragma of [
    'foreign_keys = ON',
    'secure_delete = ON',
    'temp_store = MEMORY',
    DEFAULT_CACHE_PRAGMA,
  ]) {
    await connection.executeQuery(`PRAGMA ${pragma}`, []);
  }
}

async function connectWithKey(
  driver: SqlDriver,
  { fileName, keyHex }: DatabaseCredentials,
): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await driver.openConnection(fileName);
    await applyKey(connection, keyHex);
    return connection;
  } catch (cause) {
    await connection?.close().catch(() => undefined);
    throw new AppError('database_unavailable', `Cannot open the database: fileName=${fileName}`, { cause });
  }
}

/**
 * A keyed connection whose failures are `AppError`s. After an unreadable page SQLCipher fails every later statement,
 * which distinguishes corruption from other errors; the connection is then reopened and `onCorruption` is called.
 */
export async function openKeyedConnection(
  driver: SqlDriver,
  credentials: DatabaseCredentials,
  onCorruption: () => void,
): Promise<SqlConnection> {
  let connection: SqlConnection | null = await connectWithKey(driver, credentials);
  let isClosed = false;

  async function discardConnection(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.close();
  }

  return {
    async executeQuery(sql, parameters) {
      if (isClosed) throw new AppError('app_locked', 'The database connection is closed');
      connection ??= await connectWithKey(driver, credentials);
      try {
        return await connection.executeQuery(sql, parameters);
      } catch (cause) {
        const isReadable = await connection.executeQuery(READ_PROBE, []).then(
          () => true,
          () => false,
        );
        if (isReadable)
          throw new AppError('storage_failed', `SQL statement failed: ${sql.slice(0, 80)}`, { cause });
        await discardConnection().catch(() => undefined);
        onCorruption();
        throw new AppError('database_corrupt', `Unreadable page: fileName=${credentials.fileName}`, {
          cause,
        });
      }
    },
    close() {
      isClosed = true;
      return discardConnection();
    },
  };
}
