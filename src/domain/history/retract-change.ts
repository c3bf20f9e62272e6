import type { EntityChange } from '../log/log-entry';
import { pickChangedValues } from '../log/logged-fields';
import type { Timestamp } from '../time/timestamp';
import { PENDING_SEQ, type HistoryDraft } from './history-draft';
import type { LoggedChange } from './logged-change';
import { getStatedValues, isCreationReverted } from './stated-values';

/** Retracts all that entry `seq` stated about the entity whose translated `changes` are given. */
export function retractChange(
  draft: HistoryDraft,
  changes: readonly LoggedChange[],
  seq: number,
  now: Timestamp,
): void {
  const { entity_type, entity_id } = changes[0] as LoggedChange;
  const change = { entity_type, entity_id, field_values: {}, retracts: [{ seq }] };
  const nextChanges = [...changes, { ...change, seq: PENDING_SEQ, event: { changes: [] } }];
  const field_values = pickChangedValues(getStatedValues(changes, now), getStatedValues(nextChanges, now));
  draft.addChange({ ...change, field_values } as EntityChange);
  if (entity_type === 'task' && isCreationReverted(nextChanges)) draft.removedTaskIds.add(entity_id);
}
