import type { LogEntryKind } from '../../domain/log/log-entry';
import { CONTROL_FIELDS, type ControlField } from '../../domain/logbook/readable-entry';
import type { DatabaseReader } from '../database/schema';
import { selectStoredEntries } from '../hash-chain/stored-entries';

/** The control fields of the last `limit` entries of `kind`, newest first. */
export function listRecentControlValues(
  reader: DatabaseReader,
  deploymentId: string,
  kind: LogEntryKind,
  limit: number,
): Promise<Record<ControlField, string | null>[]> {
  return selectStoredEntries(reader, deploymentId)
    .clearSelect()
    .select(CONTROL_FIELDS)
    .where('kind', '=', kind)
    .orderBy('entry.seq', 'desc')
    .limit(limit)
    .execute();
}
