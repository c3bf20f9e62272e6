import { sql, type RawBuilder } from 'kysely';
import { expandDesignatorTerms } from '../../domain/check-in/callsign-designators';
import { AppError } from '../../domain/errors/app-error';
import { splitSearchTerms } from '../../domain/input/text';
import type { LogEntryKind } from '../../domain/log/log-entry';
import type { EntryWriter, LogEntry } from '../../domain/logbook/readable-entry';
import type { DatabaseReader } from '../database/schema';
import { buildSpellingsCondition } from '../database/search-conditions';
import { selectStoredEntries, type StoredEntry } from '../hash-chain/stored-entries';
import { toLogEntry } from './to-log-entry';

export interface EntryFilter {
  /** An entry matches if it contains every word, or if the text is its number. */
  searchText?: string;
  kind?: LogEntryKind | null;
  writerNumber?: number | null;
}

interface EntryPage {
  items: LogEntry[];
  /** The `beforeSeq` of the next page. */
  nextCursor: number | null;
}

const PAGE_SIZE = 40;
/** Far below SQLite's limit on the depth of an expression. */
const MAX_SEARCH_TERM_COUNT = 100;

/** Each criterion reads only the narrow search table or one index, and SQLite merges them in `seq` order. */
async function listMatchingSeqs(
  reader: DatabaseReader,
  deploymentId: string,
  filter: EntryFilter,
  beforeSeq: number,
): Promise<number[]> {
  const terms = splitSearchTerms(filter.searchText ?? '').slice(0, MAX_SEARCH_TERM_COUNT);
  const entryNumber = Number(/^(?:#|n[or]\.?)? ?(\d{1,9})$/.exec(terms.join(' '))?.[1] ?? 0);
  const selectSeqs = (table: string, condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`SELECT seq FROM ${sql.table(table)} WHERE deployment_id = ${deploymentId} AND seq < ${beforeSeq} AND (${condition})`;
  const selections = [
    terms.length > 0 &&
      selectSeqs(
        'log_search',
        sql`+seq = ${entryNumber} OR ${buildSpellingsCondition(expandDesignatorTerms(terms))}`,
      ),
    !!filter.kind && selectSeqs('log_entries', sql`kind = ${filter.kind}`),
    !!filter.writerNumber && selectSeqs('log_entries', sql`writer_number = ${filter.writerNumber}`),
  ].filter((selection) => selection !== false);
  if (selections.length === 0) selections.push(selectSeqs('log_entries', sql`TRUE`));
  const intersection = sql.join(selections, sql` INTERSECT `);
  const { rows } = await sql<{
    seq: number;
  }>`${intersection} ORDER BY seq DESC LIMIT ${sql.lit(PAGE_SIZE)}`.execute(reader);
  return rows.map(({ seq }) => seq);
}

/** Maps one page of one deployment's entries, and resolves their correction links with one query. */
async function resolveLogEntries(reader: DatabaseReader, page: readonly StoredEntry[]): Promise<LogEntry[]> {
  if (page.length === 0) return [];
  const originalIds = page.flatMap(({ id, corrects_id }) => (corrects_id ? [id, corrects_id] : [id]));
  // Ids are unique across deployments. A condition on deployment_id would make SQLite scan the whole log.
  const links = await reader
    .selectFrom('log_entries as correction')
    .innerJoin('log_entries as original', 'original.id', 'correction.corrects_id')
    .select(['original.seq as originalSeq', 'correction.seq as correctionSeq'])
    .where('correction.corrects_id', 'in', originalIds)
    .orderBy('correction.seq')
    .execute();
  return page.map((entry) => toLogEntry(entry, links));
}

/** One page, newest first. */
export async function listLogEntries(
  reader: DatabaseReader,
  deploymentId: string,
  filter: EntryFilter = {},
  beforeSeq: number | null = null,
): Promise<EntryPage> {
  const seqs = await listMatchingSeqs(reader, deploymentId, filter, beforeSeq ?? Number.MAX_SAFE_INTEGER);
  const rows = await selectStoredEntries(reader, deploymentId)
    .where('entry.seq', 'in', seqs)
    .orderBy('entry.seq', 'desc')
    .execute();
  return { items: await resolveLogEntries(reader, rows), nextCursor: seqs[PAGE_SIZE - 1] ?? null };
}

export async function getLogEntry(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<LogEntry> {
  const rows = await selectStoredEntries(reader, deploymentId).where('entry.seq', '=', seq).execute();
  const [entry] = await resolveLogEntries(reader, rows);
  if (!entry) throw new AppError('not_found', `No entry with seq=${seq} in deployment_id=${deploymentId}`);
  return entry;
}

/** Each writer with the name and role of their last entry. The recursion seeks the index instead of scanning it. */
export async function listEntryWriters(reader: DatabaseReader, deploymentId: string): Promise<EntryWriter[]> {
  const { rows } = await sql<EntryWriter>`
    WITH RECURSIVE writers (number) AS (
      SELECT 0
      UNION ALL
      SELECT (SELECT min(writer_number) FROM log_entries WHERE deployment_id = ${deploymentId} AND writer_number > number)
      FROM writers WHERE number IS NOT NULL
    )
    SELECT writer_number, writer_name, writer_role
    FROM log_entries LEFT JOIN log_personal_data USING (deployment_id, seq)
    WHERE deployment_id = ${deploymentId} AND seq IN (
      SELECT (SELECT max(seq) FROM log_entries WHERE deployment_id = ${deploymentId} AND writer_number = number)
      FROM writers
    )`.execute(reader);
  return rows.sort((first, second) => first.writer_number - second.writer_number);
}
