import type { LogEvent } from '../../domain/log/log-entry';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';

export interface SequencedEvent extends LogEvent {
  seq: number;
}

/** The events that changed one of `entityIds`, in `seq` order. */
export async function listEntityEvents(
  reader: DatabaseReader,
  deploymentId: string,
  entityIds: readonly string[],
): Promise<SequencedEvent[]> {
  const rows = await reader
    .selectFrom('log_entries')
    .select(['seq', 'event'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', 'in', ({ selectFrom }) =>
      selectFrom('log_entry_entities as link')
        .select('link.seq')
        .where('link.deployment_id', '=', deploymentId)
        .where('link.entity_id', 'in', entityIds),
    )
    .orderBy('seq')
    .execute();
  return rows.flatMap(({ seq, event: json }) => {
    const event = parseEvent(json);
    return event ? { ...event, seq } : [];
  });
}
