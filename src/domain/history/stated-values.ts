import type { EntityType } from '../log/log-entry';
import type { Timestamp } from '../time/timestamp';
import { DERIVED_FIELDS } from './derive-unit-values';
import { listSurvivingChanges, type LoggedChange } from './logged-change';

// Fields without a history, such as a callsign or a task's state, have the value of the last surviving statement.
// The functions take the output of `translateLegacyChanges`.

type FieldValues = Record<string, unknown>;

/** The `field_values` of a revert are only its result. */
function isRevert({ retracts }: LoggedChange): boolean {
  return retracts?.some(({ attribute }) => !attribute) ?? false;
}

export function listStatedValues(change: LoggedChange): [string, unknown][] {
  const derivedFields = DERIVED_FIELDS[change.entity_type] ?? [];
  return isRevert(change)
    ? []
    : Object.entries(change.field_values).filter(([field]) => !derivedFields.includes(field));
}

/** False for a change that only logs the result of another entity's change. */
export function hasStatement(change: LoggedChange): boolean {
  return !!change.facts?.length || !!change.retracts?.length || listStatedValues(change).length > 0;
}

/** Rows are never deleted, so these values mark an entity whose creation was reverted. */
function getRemovalValues(entityType: EntityType, { state }: FieldValues, now: Timestamp): FieldValues {
  if (entityType === 'task') return { state: 'cancelled', done_at: now };
  if (entityType === 'announced_unit') return state === 'expected' ? { state: 'cancelled' } : {};
  return { voided_at: now };
}

/** False again once the task was reopened or the announcement restored. */
export function isCreationReverted(changes: readonly LoggedChange[]): boolean {
  const survivingChanges = listSurvivingChanges(changes);
  const revertIndex = survivingChanges.findIndex((change) =>
    change.retracts?.some(({ seq, attribute }) => !attribute && seq === changes[0]?.seq),
  );
  return (
    revertIndex >= 0 &&
    !survivingChanges
      .slice(revertIndex)
      .flatMap(listStatedValues)
      .some(([field]) => field === 'state')
  );
}

/** The entity's fields other than `DERIVED_FIELDS`. One whose statements were all retracted is null. */
export function getStatedValues(changes: readonly LoggedChange[], now: Timestamp): FieldValues {
  const survivingChanges = listSurvivingChanges(changes);
  const values: FieldValues = Object.fromEntries([
    ...changes
      .flatMap((change) => listStatedValues({ ...change, retracts: [] }))
      .map(([field]) => [field, null]),
    // A removed entity keeps the values of its creation.
    ...[...changes.slice(0, 1), ...survivingChanges].flatMap(listStatedValues),
  ]);
  const [creation] = changes;
  if (creation?.entity_type === 'task' && values.state === 'open') values.done_at = null;
  if (!creation || !isCreationReverted(changes)) return values;
  return { ...values, ...getRemovalValues(creation.entity_type, values, now) };
}
