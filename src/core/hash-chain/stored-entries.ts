import type { Nullable, SelectExpression, SelectQueryBuilder } from 'kysely';
import { EMPTY_CHAIN_HEAD, type ChainHead } from '../../domain/log/log-entry';
import type { DatabaseReader, DatabaseSchema, LogEntryRow, PersonalDataColumns } from '../database/schema';

/** An entry joined with its personal data, which is absent if `personal_salt` is null. */
export type StoredEntry = LogEntryRow & {
  [Column in Exclude<keyof PersonalDataColumns, 'salt'> | 'personal_salt']: string | null;
};

export type EntryColumn = Exclude<keyof StoredEntry, 'seq'>;
export type PartialEntry<Column extends EntryColumn> = Pick<StoredEntry, Column | 'seq'>;

const PAGE_SIZE = 200;

/** For the names that both tables have. */
const QUALIFIED_COLUMNS: Partial<Record<EntryColumn, string>> = {
  deployment_id: 'entry.deployment_id',
  salt: 'entry.salt',
  personal_salt: 'personal.salt as personal_salt',
};

const PERSONAL_DATA_COLUMNS: readonly EntryColumn[] = [
  'personal_salt',
  'writer_id',
  'writer_name',
  'sender',
  'recipient',
  'flagged_names',
  'changes',
];

type JoinedSchema = DatabaseSchema & {
  entry: LogEntryRow;
  personal: Nullable<DatabaseSchema['log_personal_data']>;
};
type JoinedTable = 'entry' | 'personal';

function toSelection(column: EntryColumn): SelectExpression<JoinedSchema, JoinedTable> {
  return (QUALIFIED_COLUMNS[column] ?? column) as SelectExpression<JoinedSchema, JoinedTable>;
}

/**
 * Selects a deployment's entries as `entry`, joined with their personal data as `personal`: `seq` and `columns`, which
 * defaults to all.
 */
export function selectStoredEntries<Column extends EntryColumn = EntryColumn>(
  reader: DatabaseReader,
  deploymentId: string,
  columns?: readonly Column[],
): SelectQueryBuilder<JoinedSchema, JoinedTable, PartialEntry<Column>> {
  const query = reader
    .selectFrom('log_entries as entry')
    .leftJoin('log_personal_data as personal', (join) =>
      join
        .onRef('personal.deployment_id', '=', 'entry.deployment_id')
        .onRef('personal.seq', '=', 'entry.seq'),
    )
    .where('entry.deployment_id', '=', deploymentId)
    .select((columns ?? PERSONAL_DATA_COLUMNS).map(toSelection));
  return (columns ? query.select('entry.seq') : query.selectAll('entry')).$castTo<PartialEntry<Column>>();
}

/** Yields the entries after `afterSeq` in order, one page at a time. */
export async function* readEntryPages<Column extends EntryColumn = EntryColumn>(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq = 0,
  columns?: readonly Column[],
): AsyncGenerator<PartialEntry<Column>[]> {
  const query = selectStoredEntries(reader, deploymentId, columns).orderBy('entry.seq').limit(PAGE_SIZE);
  for (let lastSeq: number | undefined = afterSeq; lastSeq !== undefined;) {
    const page = (await query.where('entry.seq', '>', lastSeq).execute()) as PartialEntry<Column>[];
    lastSeq = page[PAGE_SIZE - 1]?.seq;
    if (page.length > 0) yield page;
  }
}

export async function getChainHead(reader: DatabaseReader, deploymentId: string): Promise<ChainHead> {
  const head = await reader
    .selectFrom('log_entries')
    .select(['seq', 'hash'])
    .where('deployment_id', '=', deploymentId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return head ?? EMPTY_CHAIN_HEAD;
}
