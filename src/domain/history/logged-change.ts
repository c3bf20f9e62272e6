import type { EntityChange, LogEvent } from '../log/log-entry';

/** One entry's change of one entity. */
export interface LoggedChange extends Omit<EntityChange, 'field_values'> {
  seq: number;
  event: Pick<LogEvent, 'changes'> & Partial<LogEvent>;
  field_values: object;
}

/** Appends the changes of `event` that `isIncluded` accepts to the lists of their entities. */
export function collectChanges(
  changesByEntityId: Map<string, LoggedChange[]>,
  seq: number,
  event: LogEvent,
  isIncluded: (change: EntityChange) => boolean,
): void {
  for (const change of event.changes) {
    if (!isIncluded(change)) continue;
    const changes = changesByEntityId.get(change.entity_id) ?? [];
    changes.push({ ...change, seq, event });
    changesByEntityId.set(change.entity_id, changes);
  }
}

/** Omits the changes that a surviving change retracts as a whole. `changes` are in `seq` order. */
export function listSurvivingChanges(changes: readonly LoggedChange[]): LoggedChange[] {
  const retractedSeqs = new Set<number>();
  for (const { seq, retracts } of changes.toReversed()) {
    if (!retracts || retractedSeqs.has(seq)) continue;
    for (const retraction of retracts) if (!retraction.attribute) retractedSeqs.add(retraction.seq);
  }
  return changes.filter(({ seq }) => !retractedSeqs.has(seq));
}
