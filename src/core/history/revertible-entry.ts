import { translateLegacyChanges } from '../../domain/history/legacy-changes';
import { listSurvivingChanges, type LoggedChange } from '../../domain/history/logged-change';
import { hasStatement } from '../../domain/history/stated-values';
import { toFactKey } from '../../domain/history/unit-fact';
import type { EventType } from '../../domain/log/event-type';
import type { LogEvent } from '../../domain/log/log-entry';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { readEntityChanges } from './read-entity-changes';

const PERMANENT_EVENT_TYPES: readonly EventType[] = [
  'deployment_created',
  'predecessor_cited',
  'deployment_archived',
];

export interface RevertibleEntry {
  seq: number;
  subject: string;
  event: LogEvent;
  /** The entities for which the entry is in force. Empty once it is wholly reverted. */
  revertibleIds: string[];
  /** The surviving entries that revert it, wholly or in part. */
  revertedBySeqs: number[];
  /** All changes of the entry's entities, with personal values. */
  changesByEntityId: Map<string, LoggedChange[]>;
}

/** Null for an entry that changes no record, such as a typed one, and for the start and the end of a deployment. */
export async function readRevertibleEntry(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<RevertibleEntry | null> {
  const row = await reader
    .selectFrom('log_entries')
    .select(['subject', 'event'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  const event = row && parseEvent(row.event);
  if (!event?.changes.length || PERMANENT_EVENT_TYPES.includes(event.type)) return null;

  const entityIds = event.changes.map(({ entity_id }) => entity_id);
  const changesByEntityId = await readEntityChanges(reader, deploymentId, entityIds, { isUnmasked: true });
  const revertibleIds: string[] = [];
  const revertedBySeqs = new Set<number>();
  for (const [id, loggedChanges] of changesByEntityId) {
    const changes = translateLegacyChanges(loggedChanges);
    changesByEntityId.set(id, changes);
    const survivingChanges = listSurvivingChanges(changes);
    const reverts = survivingChanges.filter(({ retracts }) =>
      retracts?.some((retraction) => retraction.seq === seq),
    );
    for (const revert of reverts) revertedBySeqs.add(revert.seq);
    const retractedKeys = reverts.flatMap(({ retracts = [] }) => retracts.map(toFactKey));
    const change = survivingChanges.find((candidate) => candidate.seq === seq);
    const facts = change?.facts?.filter(
      ({ attribute }) => !retractedKeys.includes(toFactKey({ seq, attribute })),
    );
    if (change && hasStatement({ ...change, facts })) revertibleIds.push(id);
  }
  return {
    seq,
    subject: row?.subject ?? '',
    event,
    revertibleIds,
    revertedBySeqs: [...revertedBySeqs],
    changesByEntityId,
  };
}
