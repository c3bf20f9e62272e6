import type { DatabaseReader } from '../database/schema';
import { selectStoredEntries } from '../hash-chain/stored-entries';
import { activeWriterIdValue } from '../profiles/profile-queries';

/** True if the device's writer, and not a station, has typed an entry after `afterSeq`. */
export async function hasTypedEntryAfter(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq: number,
): Promise<boolean> {
  const entry = await selectStoredEntries(reader, deploymentId, [])
    .where('entry.seq', '>', afterSeq)
    .where('kind', 'in', ['manual', 'correction', 'report'])
    .where('writer_id', '=', await activeWriterIdValue.read(reader))
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
