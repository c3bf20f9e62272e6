import type { Insertable } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import {
  ENTITY_TABLES,
  getDeploymentColumn,
  ROW_PAGE_SIZE,
  withUntypedRows,
  type EntityTable,
} from '../database/entity-rows';
import { insertRows } from '../database/insert-rows';
import { indexRows, ROW_LOOKUP_TABLES } from '../database/lookup-tables';
import type { DatabaseSchema, DatabaseTransaction } from '../database/schema';
import { readRowPages } from './compare-rows';
import { createReplay, getReplayedRow, REPLAYED_COLUMNS, replayEntry, type Replay } from './replay';
import { scanEntries } from './scan-entries';
import { INDEXED_COLUMNS, indexEntries, LOG_LOOKUP_TABLES } from './write-entries';

export async function deleteLogLookups(
  transaction: DatabaseTransaction,
  deploymentId: string,
): Promise<void> {
  for (const table of LOG_LOOKUP_TABLES) {
    await transaction.deleteFrom(table).where('deployment_id', '=', deploymentId).execute();
  }
}

/** Rebuilds the log's lookup tables, and returns the replay of the log. */
export async function reindexLog(
  transaction: DatabaseTransaction,
  deploymentId: string,
  options: ProgressOptions = {},
): Promise<Replay> {
  const replay = createReplay();
  await deleteLogLookups(transaction, deploymentId);
  await scanEntries(transaction, deploymentId, options, {
    columns: [...new Set([...INDEXED_COLUMNS, ...REPLAYED_COLUMNS])],
    visitEntry: (entry) => replayEntry(replay, entry),
    finishPage: (page) => indexEntries(transaction, page),
  });
  return replay;
}

/** Rebuilds the units' lookup tables from the stored rows. */
export async function reindexUnits(transaction: DatabaseTransaction, deploymentId: string): Promise<void> {
  for (const table of ROW_LOOKUP_TABLES) {
    await transaction.deleteFrom(table).where('deployment_id', '=', deploymentId).execute();
  }
  const slicer = createTimeSlicer();
  for (const table of ['units', 'announced_units'] as const) {
    for await (const page of readRowPages(transaction, table, deploymentId)) {
      await indexRows(transaction, table, deploymentId, page);
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
  }
}

/** Replaces a deployment's rows with `replay`. An entity whose first entry is missing is omitted. */
export async function rebuildRows(
  transaction: DatabaseTransaction,
  deploymentId: string,
  replay: Replay,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (const table of ENTITY_TABLES) {
    await withUntypedRows(transaction)
      .deleteFrom(table)
      .where(getDeploymentColumn(table), '=', deploymentId)
      .execute();
    for (const entityIds of splitIntoChunks([...replay.entities[table].keys()], ROW_PAGE_SIZE)) {
      const rows = entityIds.map((entityId) => getReplayedRow(replay, table, deploymentId, entityId));
      await insertRows(transaction, table, rows as Insertable<DatabaseSchema[EntityTable]>[], 'IGNORE');
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
  }
  await reindexUnits(transaction, deploymentId);
}
