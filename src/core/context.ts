import { Mutex } from 'async-mutex';
import type { Kysely } from 'kysely';
import { createEventEmitter, type EventEmitter } from '../domain/event-emitter';
import { applyRegion, resolveLanguage, type Language } from '../domain/language';
import type { ProgressOptions } from '../domain/progress';
import { resolveRegion, type Region } from '../domain/region/region';
import { toTimestamp, type Timestamp } from '../domain/time/timestamp';
import { openDatabase, type DatabaseCredentials } from './database/open-database';
import type { DatabaseReader, DatabaseSchema, DatabaseTransaction, TableName } from './database/schema';
import { createCheckpointStore, type CheckpointStore } from './hash-chain/checkpoints';
import type { Ports } from './ports/ports';
import { readStoredRegion } from './settings/read-stored-region';

/** An open database with its services: the first parameter of every command and query. */
export interface CoreContext {
  readonly ports: Ports;
  readonly fileName: string;
  /** Deadlocks inside a transaction, which holds the only connection: read through the transaction there. */
  readonly database: DatabaseReader;
  readonly checkpoints: CheckpointStore;
  /** Emits the changed tables after each commit. */
  readonly changes: EventEmitter<readonly TableName[]>;
  /** Emits when a page of the file turns out to be unreadable. */
  readonly corruptions: EventEmitter<void>;
  /** Held by a command from the start of its transaction until the checkpoint has moved. */
  readonly commandMutex: Mutex;
  /** Makes verification mutually exclusive with anonymisation and restore, which rewrite stored entries. */
  readonly chainMutex: Mutex;
  /** The region setting as last committed, or else the device's region. */
  getRegion(): Region;
  /** For data outside the log. A deployment's rows change through `executeCommand` only. */
  runTransaction<Result>(
    changedTables: Iterable<TableName>,
    handler: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** `runTransaction` for a single statement, which is atomic without BEGIN and COMMIT. */
  runStatement(
    changedTable: TableName,
    buildStatement: (database: Kysely<DatabaseSchema>) => { execute(): Promise<unknown> },
  ): Promise<void>;
  /** Wraps work of several steps, such as an export, so that `close` waits for it. */
  trackWork<Result>(work: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
  /** Waits for tracked work. Later statements fail with `app_locked`. */
  close(): Promise<void>;
}

export async function openContext(
  ports: Ports,
  credentials: DatabaseCredentials,
  onUpgradeProgress?: ProgressOptions['onProgress'],
): Promise<CoreContext> {
  const checkpoints = createCheckpointStore(ports.secureStore, credentials.fileName);
  const corruptions = createEventEmitter();
  const database = await openDatabase(ports.sqlDriver, credentials, corruptions.emit, onUpgradeProgress);
  const changes = createEventEmitter<readonly TableName[]>();
  const runningWork = new Set<Promise<unknown>>();
  // A damaged `settings` table must not prevent opening the database.
  let storedRegion = await readStoredRegion(database).catch(() => undefined);

  async function trackWork<Result>(work: () => Promise<Result>): Promise<Result> {
    const promise = work();
    runningWork.add(promise);
    try {
      return await promise;
    } finally {
      runningWork.delete(promise);
    }
  }

  async function waitUntilIdle(): Promise<void> {
    while (runningWork.size > 0) await Promise.allSettled(runningWork);
    await checkpoints.flush();
  }

  return {
    ports,
    fileName: credentials.fileName,
    database,
    checkpoints,
    changes,
    corruptions,
    commandMutex: new Mutex(),
    chainMutex: new Mutex(),
    getRegion: () => storedRegion ?? resolveRegion(ports.localeSource.getRegionCode()),
    trackWork,
    waitUntilIdle,
    async runTransaction(changedTables, handler) {
      const result = await trackWork(() => database.transaction().execute(handler));
      const tables = [...changedTables];
      if (tables.includes('settings'))
        storedRegion = await readStoredRegion(database).catch(() => storedRegion);
      if (tables.length > 0) changes.emit(tables);
      return result;
    },
    async runStatement(changedTable, buildStatement) {
      await trackWork(() => buildStatement(database).execute());
      changes.emit([changedTable]);
    },
    async close() {
      await waitUntilIdle();
      await database.closeConnection();
    },
  };
}

export function getNow(context: CoreContext): Timestamp {
  return toTimestamp(context.ports.clock.getNow());
}

export function getLanguage(context: CoreContext): Language {
  return applyRegion(resolveLanguage(context.ports.localeSource.getLanguageTag()), context.getRegion());
}
