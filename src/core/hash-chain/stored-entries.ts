import type { Nullable, SelectQueryBuilder } from 'kysely';
import { EMPTY_CHAIN_HEAD, type ChainHead } from '../../domain/log/log-entry';
import type { DatabaseReader, DatabaseSchema, LogEntryRow, PersonalDataColumns } from '../database/schema';

/** An entry joined with its personal data, which is absent if `personal_salt` is null. */
export type StoredEntry = LogEntryRow & {
  [Column in Exclude<keyof PersonalDataColumns, 'salt'> | 'personal_salt']: string | null;
};

const PAGE_SIZE = 200;

type JoinedSchema = DatabaseSchema & {
  entry: LogEntryRow;
  personal: Nullable<DatabaseSchema['log_personal_data']>;
};

/** Selects a deployment's entries as `entry`, joined with their personal data as `personal`. */
export function selectStoredEntries(
  reader: DatabaseReader,
  deploymentId: string,
): SelectQueryBuilder<JoinedSchema, 'entry' | 'personal', StoredEntry> {
  return reader
    .selectFrom('log_entries as entry')
    .leftJoin('log_personal_data as personal', (join) =>
      join
        .onRef('personal.deployment_id', '=', 'entry.deployment_id')
        .onRef('personal.seq', '=', 'entry.seq'),
    )
    .selectAll('entry')
    .select([
      'personal.salt as personal_salt',
      'writer_id',
      'writer_name',
      'sender',
      'recipient',
      'flagged_names',
      'changes',
    ])
    .where('entry.deployment_id', '=', deploymentId);
}

/** Yields the entries after `afterSeq` in order, one page at a time. */
export async function* readEntryPages(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq = 0,
): AsyncGenerator<StoredEntry[]> {
  const query = selectStoredEntries(reader, deploymentId).orderBy('entry.seq').limit(PAGE_SIZE);
  for (let lastSeq: number | undefined = afterSeq; lastSeq !== undefined;) {
    const page: StoredEntry[] = await query.where('entry.seq', '>', lastSeq).execute();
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
