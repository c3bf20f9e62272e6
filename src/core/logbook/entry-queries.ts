import { sql, type RawBuilder } from 'kysely';
import { AppError } from '../../domain/errors/app-error';
import { splitSearchTerms } from '../../domain/input/text';
import type { LogEntryKind } from '../../domain/log/log-entry';
import type { EntryVersion } from '../../domain/logbook/entry-form-values';
import { isOpenMark, type ListedEntry } from '../../domain/logbook/open-items';
import type { DatabaseReader } from '../database/schema';
import { buildEntrySearchCondition } from '../database/search-conditions';
import { parseEvent } from '../hash-chain/json-columns';
import { selectStoredEntries } from '../hash-chain/stored-entries';
import { readEntryVersions } from './entry-versions';
import { listRevertLinks } from './list-revert-links';
import { toLogEntry } from './to-log-entry';

export interface EntryFilter {
  /** An entry matches if it contains every word, or if the text is its number. */
  searchText?: string;
  kind?: LogEntryKind | null;
  writerNumber?: number | null;
  /** Separates the entries of a renamed writer. It has no index, so leave it out for other writers. */
  writerName?: string | null;
  /** Omits this entry and the older ones. */
  afterSeq?: number;
}

interface EntryPage {
  items: ListedEntry[];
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
  const { afterSeq = Number.MIN_SAFE_INTEGER } = filter;
  const selectSeqs = (table: string, condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`SELECT seq FROM ${sql.table(table)} WHERE deployment_id = ${deploymentId} AND seq > ${afterSeq} AND seq < ${beforeSeq} AND (${condition})`;
  const selections = [
    terms.length > 0 &&
      selectSeqs('log_search', sql`+seq = ${entryNumber} OR ${buildEntrySearchCondition(terms)}`),
    !!filter.kind && selectSeqs('log_entries', sql`kind = ${filter.kind}`),
    !!filter.writerNumber && selectSeqs('log_entries', sql`writer_number = ${filter.writerNumber}`),
    !!filter.writerName && selectSeqs('log_personal_data', sql`writer_name = ${filter.writerName}`),
  ].filter((selection) => selection !== false);
  if (selections.length === 0) selections.push(selectSeqs('log_entries', sql`TRUE`));
  const intersection = sql.join(selections, sql` INTERSECT `);
  const { rows } = await sql<{
    seq: number;
  }>`${intersection} ORDER BY seq DESC LIMIT ${sql.lit(PAGE_SIZE)}`.execute(reader);
  return rows.map(({ seq }) => seq);
}

/** The entries at one page of `seqs`, in that order, with their correction and revert links and item states. */
export async function getLogEntries(
  reader: DatabaseReader,
  deploymentId: string,
  seqs: readonly number[],
): Promise<ListedEntry[]> {
  if (seqs.length === 0) return [];
  const rows = await selectStoredEntries(reader, deploymentId).where('entry.seq', 'in', seqs).execute();
  const originalIds = rows.flatMap(({ id, corrects_id }) => (corrects_id ? [id, corrects_id] : [id]));
  // Ids are unique across deployments. A condition on deployment_id would make SQLite scan the whole log.
  const links = await reader
    .selectFrom('log_entries as correction')
    .innerJoin('log_entries as original', 'original.id', 'correction.corrects_id')
    .select(['original.seq as originalSeq', 'correction.seq as correctionSeq'])
    .where('correction.corrects_id', 'in', originalIds)
    .orderBy('correction.seq')
    .execute();
  const revertLinks = await listRevertLinks(reader, deploymentId, seqs);
  const markedSeqs = rows.filter(({ control_mark }) => isOpenMark(control_mark)).map(({ seq }) => seq);
  const versionsBySeq = await readEntryVersions(reader, deploymentId, markedSeqs);
  return rows
    .sort((first, second) => seqs.indexOf(first.seq) - seqs.indexOf(second.seq))
    .map((row) => {
      const versions = versionsBySeq.get(row.seq);
      return {
        ...toLogEntry(row, links),
        reverted_by_seqs: revertLinks.filter((link) => link.revertedSeq === row.seq).map(({ seq }) => seq),
        item_state: versions?.latestSeq === row.seq ? versions.itemState : null,
      };
    });
}

/** One page, newest first. */
export async function listLogEntries(
  reader: DatabaseReader,
  deploymentId: string,
  filter: EntryFilter = {},
  beforeSeq: number | null = null,
): Promise<EntryPage> {
  const seqs = await listMatchingSeqs(reader, deploymentId, filter, beforeSeq ?? Number.MAX_SAFE_INTEGER);
  return { items: await getLogEntries(reader, deploymentId, seqs), nextCursor: seqs[PAGE_SIZE - 1] ?? null };
}

export async function getLogEntry(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<ListedEntry> {
  const [entry] = await getLogEntries(reader, deploymentId, [seq]);
  if (!entry) throw new AppError('not_found', `No entry with seq=${seq} in deployment_id=${deploymentId}`);
  return entry;
}

export interface EntryDetails extends EntryVersion {
  entry: ListedEntry;
  /** The entry that marked this one as done. */
  resolutionSeq: number | null;
  /** The entry that this one marks as done or reopens. */
  resolvedSeq: number | null;
}

/** The entry at `seq` with its first and its latest version. */
export async function getEntryDetails(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<EntryDetails> {
  const entry = await getLogEntry(reader, deploymentId, seq);
  const versions = (await readEntryVersions(reader, deploymentId, [seq])).get(seq);
  const getVersion = async (versionSeq = seq): Promise<ListedEntry> =>
    versionSeq === seq ? entry : getLogEntry(reader, deploymentId, versionSeq);
  const row = await selectStoredEntries(reader, deploymentId, ['event'])
    .where('entry.seq', '=', seq)
    .executeTakeFirstOrThrow();
  return {
    entry,
    original: await getVersion(versions?.originalSeq),
    latest: await getVersion(versions?.latestSeq),
    resolutionSeq: versions?.resolutionSeq ?? null,
    resolvedSeq: parseEvent(row.event)?.resolves_seq ?? null,
  };
}
