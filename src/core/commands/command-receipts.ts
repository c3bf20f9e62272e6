import type { CommandReceipt } from '../../domain/commands/command-request';
import type { LogEvent } from '../../domain/log/log-entry';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';

export interface CommandEntry {
  seq: number;
  event: LogEvent | null;
}

export function toCommandReceipt(entries: readonly CommandEntry[]): CommandReceipt {
  const changes = entries.flatMap(({ event }) => event?.changes ?? []);
  return {
    seqs: entries.map(({ seq }) => seq),
    entity_ids: [...new Set(changes.map(({ entity_id }) => entity_id))],
  };
}

/** The receipt of the command that any log on this device records under `commandId`. */
export async function findCommandReceipt(
  reader: DatabaseReader,
  commandId: string,
): Promise<CommandReceipt | null> {
  const rows = await reader
    .selectFrom('log_relations as relation')
    .innerJoin('log_entries as entry', (join) =>
      join
        .onRef('entry.deployment_id', '=', 'relation.deployment_id')
        .onRef('entry.seq', '=', 'relation.seq'),
    )
    .select(['entry.seq', 'entry.event'])
    .where('relation.relation_type', '=', 'command_id')
    .where('relation.target', '=', commandId)
    .orderBy('relation.deployment_id')
    .orderBy('relation.seq')
    .execute();
  if (rows.length === 0) return null;
  return toCommandReceipt(rows.map(({ seq, event }) => ({ seq, event: parseEvent(event) })));
}
