import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '../../domain/errors/app-error';
import { toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { openDatabase, type DatabaseCredentials } from '../database/open-database';
import { deleteCheckpoints } from '../hash-chain/checkpoint-items';
import type { Ports } from '../ports/ports';
import { deleteBiometricKey } from './biometric-key';
import { deleteFailureCount } from './pin-limiter';
import { deleteWrappedKey, saveWrappedKey, unwrapCredentials } from './wrapped-key';

export interface DatabaseFile {
  fileName: string;
  createdAt: Timestamp;
}

const ACTIVE_DATABASE_ITEM_KEY = 'active-database';
/** The name holds the creation time, so that a database can be identified without its key. */
const FILE_NAME_PATTERN = /^staging-area-(\d+)-[0-9a-f]{8}\.db$/;

/** Newest first. */
export async function listDatabaseFiles({ sqlDriver }: Ports): Promise<DatabaseFile[]> {
  return (await sqlDriver.listDatabases())
    .map((fileName) => ({ fileName, createdMs: Number(FILE_NAME_PATTERN.exec(fileName)?.[1] ?? 0) }))
    .sort((first, second) => second.createdMs - first.createdMs)
    .map(({ fileName, createdMs }) => ({ fileName, createdAt: toTimestamp(new Date(createdMs)) }));
}

/** Null only if no database file exists. Secure-store items prove nothing: on iOS they survive a reinstallation. */
export async function findActiveFileName(ports: Ports): Promise<string | null> {
  const fileNames = (await listDatabaseFiles(ports)).map(({ fileName }) => fileName);
  const storedFileName = await ports.secureStore.getItem(ACTIVE_DATABASE_ITEM_KEY);
  return fileNames.find((fileName) => fileName === storedFileName) ?? fileNames[0] ?? null;
}

export function saveActiveFileName({ secureStore }: Ports, fileName: string): Promise<void> {
  return secureStore.setItem(ACTIVE_DATABASE_ITEM_KEY, fileName);
}

/** Deletes the file first, so that a crash cannot leave a database without its key. */
export async function eraseDatabaseFile(ports: Ports, fileName: string): Promise<void> {
  await ports.sqlDriver.deleteDatabase(fileName);
  await deleteWrappedKey(ports, fileName);
  await deleteBiometricKey(ports.secureStore, fileName);
  await deleteFailureCount(ports.secureStore, fileName);
  await deleteCheckpoints(ports.secureStore, fileName);
}

/** Stores the key, then creates the file, then activates it: every prefix of that order is a consistent state. */
export async function createDatabaseFile(ports: Ports, pin: string): Promise<DatabaseCredentials> {
  const { createRandomBytes } = ports.cryptoProvider;
  const credentials = {
    fileName: `staging-area-${ports.clock.getNow().getTime()}-${bytesToHex(createRandomBytes(4))}.db`,
    keyHex: bytesToHex(createRandomBytes(32)),
  };
  try {
    await saveWrappedKey(ports, credentials, pin);
    const database = await openDatabase(ports.sqlDriver, credentials, () => undefined);
    await database.closeConnection();
    await saveActiveFileName(ports, credentials.fileName);
    return credentials;
  } catch (cause) {
    await eraseDatabaseFile(ports, credentials.fileName).catch(() => undefined);
    throw new AppError('storage_failed', `Cannot create the database: fileName=${credentials.fileName}`, {
      cause,
    });
  }
}

/** The active database's credentials, for tools that open it without a `LockController`. */
export async function readActiveCredentials(ports: Ports, pin: string): Promise<DatabaseCredentials> {
  const fileName = await findActiveFileName(ports);
  if (fileName === null) throw new AppError('database_unavailable', 'No database file exists');
  return unwrapCredentials(ports, fileName, pin);
}
