import type { LogEvent } from '../../domain/log/log-entry';
import type { DatabaseReader } from '../database/schema';
import { parseEvent, parseUnmaskedEvent } from '../hash-chain/json-columns';
import { selectStoredEntries } from '../hash-chain/stored-entries';

export interface SequencedEvent extends LogEvent {
  seq: number;
}

/** The events that changed one of `entityIds`, in `seq` order. Personal fields hold the placeholder unless `isUnmasked`. */
export async function listEntityEvents(
  reader: DatabaseReader,
  deploymentId: string,
  entityIds: readonly string[],
  { isUnmasked = false } = {},
): Promise<SequencedEvent[]> {
  const rows = await selectStoredEntries(reader, deploymentId, isUnmasked ? ['event', 'changes'] : ['event'])
    .where('entry.seq', 'in', ({ selectFrom }) =>
      selectFrom('log_entry_entities as link')
        .select('link.seq')
        .where('link.deployment_id', '=', deploymentId)
        .where('link.entity_id', 'in', entityIds),
    )
    .orderBy('entry.seq')
    .execute();
  return rows.flatMap((row) => {
    const event = isUnmasked ? parseUnmaskedEvent(row) : parseEvent(row.event);
    return event ? { ...event, seq: row.seq } : [];
  });
}
