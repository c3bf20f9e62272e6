import { sql } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { TimeSlicer } from '../../domain/progress';
import {
  ENTITY_TABLES,
  getDeploymentColumn,
  ROW_PAGE_SIZE,
  withUntypedRows,
  type EntityTable,
} from '../database/entity-rows';
import type { DatabaseReader } from '../database/schema';
import type { SqlRow } from '../ports/sql-driver';
import { getReplayedRow, type Replay } from './replay';

export interface RowReference {
  table: EntityTable;
  id: string;
}

/** Yields a deployment's rows of `table` in insertion order, one page at a time. */
export async function* readRowPages(
  reader: DatabaseReader,
  table: EntityTable,
  deploymentId: string,
): AsyncGenerator<SqlRow[]> {
  const rows = withUntypedRows(reader).selectFrom(table);
  const keys = await rows
    .select('id')
    .where(getDeploymentColumn(table), '=', deploymentId)
    .orderBy(sql`rowid`)
    .execute();
  for (const page of splitIntoChunks(keys, ROW_PAGE_SIZE)) {
    const ids = page.map(({ id }) => String(id));
    yield await rows
      .selectAll()
      .where('id', 'in', ids)
      .orderBy(sql`rowid`)
      .execute();
  }
}

function areRowsEqual(storedRow: SqlRow | undefined, replayedRow: SqlRow | undefined): boolean {
  if (!storedRow || !replayedRow) return storedRow === replayedRow;
  for (const column in storedRow) if (storedRow[column] !== (replayedRow[column] ?? null)) return false;
  return true;
}

/** Rows that are missing, surplus or different. A command that commits meanwhile causes false positives. */
export async function listDifferingRows(
  reader: DatabaseReader,
  deploymentId: string,
  replay: Replay,
  slicer: TimeSlicer,
): Promise<RowReference[]> {
  const differingRows: RowReference[] = [];
  for (const table of ENTITY_TABLES) {
    const unmatchedIds = new Set(replay.entities[table].keys());
    for await (const page of readRowPages(reader, table, deploymentId)) {
      for (const row of page) {
        const id = String(row.id);
        if (areRowsEqual(row, getReplayedRow(replay, table, deploymentId, id))) unmatchedIds.delete(id);
        else unmatchedIds.add(id);
      }
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    for (const id of unmatchedIds) differingRows.push({ table, id });
  }
  return differingRows;
}

export async function matchesReplay(
  reader: DatabaseReader,
  deploymentId: string,
  replay: Replay,
  { table, id }: RowReference,
): Promise<boolean> {
  const row = await withUntypedRows(reader)
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .where(getDeploymentColumn(table), '=', deploymentId)
    .executeTakeFirst();
  return areRowsEqual(row, getReplayedRow(replay, table, deploymentId, id));
}
