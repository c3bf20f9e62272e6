import { sql, type Kysely } from 'kysely';
import { hasErrorCode } from '../../domain/errors/app-error';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { readRowPages } from '../hash-chain/compare-rows';
import { deleteLogLookups, reindexLog, reindexUnits } from '../hash-chain/rebuild-rows';
import { recoverEntryPages } from '../hash-chain/recover-entries';
import { getChainHead } from '../hash-chain/stored-entries';
import { indexEntries } from '../hash-chain/write-entries';
import { ENTITY_TABLES } from './entity-rows';
import { ignoreCorruption } from './ignore-corruption';
import { indexRows } from './lookup-tables';
import type { DatabaseSchema, DatabaseTransaction } from './schema';

type Database = Kysely<DatabaseSchema>;

/** The table exists until every deployment is listed in it, so that an interrupted upgrade resumes. */
export const SCHEDULE_REINDEX = 'CREATE TABLE IF NOT EXISTS reindexed_deployments (id TEXT NOT NULL) STRICT';

/** A rejection handler that rethrows a failure of the disk, and returns one that unreadable or altered data caused. */
function catchDataError(error: unknown): { error: unknown } {
  if (hasErrorCode(error, 'storage_failed') && /disk is full|disk I\/O/.test(String(error.cause)))
    throw error;
  return { error };
}

/** Indexes each page in a separate transaction, and skips the items that cannot be indexed. */
async function indexPages<Item>(
  database: Database,
  pages: AsyncIterable<Item[]>,
  indexItems: (transaction: DatabaseTransaction, items: Item[]) => Promise<void>,
): Promise<void> {
  const tryIndexItems = (items: Item[]): Promise<{ error: unknown } | void> =>
    database
      .transaction()
      .execute((transaction) => indexItems(transaction, items))
      .catch(catchDataError);
  const slicer = createTimeSlicer();
  for await (const page of pages) {
    const failure = await tryIndexItems(page);
    if (failure && !hasErrorCode(failure.error, 'database_corrupt'))
      await visitInTimeSlices(page, (item) => tryIndexItems([item]));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

async function reindexDeployment(
  database: Database,
  id: string,
  headSeq: number,
  options: ProgressOptions,
): Promise<void> {
  const failure = await database
    .transaction()
    .execute(async (transaction) => {
      await reindexLog(transaction, id, options);
      await reindexUnits(transaction, id);
      await sql`INSERT INTO reindexed_deployments VALUES (${id})`.execute(transaction);
    })
    .catch(catchDataError);
  if (!failure) return;

  // Beside an unreadable page the previous release's lookup rows stay, because not all of them can be derived again.
  if (!hasErrorCode(failure.error, 'database_corrupt'))
    await database.transaction().execute((transaction) => deleteLogLookups(transaction, id));
  await indexPages(database, recoverEntryPages(database, id, headSeq), (transaction, entries) => {
    if (entries[0]) options.onProgress?.(Math.min(1, entries[0].seq / headSeq));
    return indexEntries(transaction, entries);
  });
  for (const table of ENTITY_TABLES) {
    await indexPages(database, readRowPages(database, table, id), (transaction, rows) =>
      indexRows(transaction, table, id, rows),
    ).catch(ignoreCorruption);
  }
}

/** Rebuilds the lookup tables if a migration has run `SCHEDULE_REINDEX`. */
export async function runPendingReindex(
  database: Database,
  onProgress: ProgressOptions['onProgress'],
): Promise<void> {
  const tables = await sql`SELECT 1 FROM sqlite_master WHERE name = 'reindexed_deployments'`.execute(
    database,
  );
  if (tables.rows.length === 0) return;
  onProgress?.(0);
  const query = sql<{ id: string }>`SELECT id FROM deployments EXCEPT SELECT id FROM reindexed_deployments`;
  const logs: { id: string; headSeq: number; precedingCount: number }[] = [];
  let entryCount = 0;
  await visitInTimeSlices(
    (await query.execute(database).catch(ignoreCorruption))?.rows ?? [],
    async ({ id }) => {
      const headSeq = Math.max(1, (await getChainHead(database, id).catch(ignoreCorruption))?.seq ?? 1);
      logs.push({ id, headSeq, precedingCount: entryCount });
      entryCount += headSeq;
    },
  );
  await visitInTimeSlices(logs, ({ id, headSeq, precedingCount }) =>
    reindexDeployment(
      database,
      id,
      headSeq,
      scaleProgress({ onProgress }, precedingCount / entryCount, (precedingCount + headSeq) / entryCount),
    ),
  );
  await sql`DROP TABLE reindexed_deployments`.execute(database).catch(ignoreCorruption);
}
