import type { UnitValues } from '../entities/unit';
import { pickChangedValues } from '../log/logged-fields';
import type { Timestamp } from '../time/timestamp';
import { hasImplicitArrival, pickFields, toArrivalFact } from './arrival-fact';
import { getTaskMemberships } from './assignments';
import { deriveUnitValues } from './derive-unit-values';
import type { HistoryDraft, UnitDraft } from './history-draft';

/** By task id, and then by unit id: the new result of `getTaskMemberships`. */
type MembershipChanges = Map<string, Map<string, boolean | undefined>>;

function addUnitValues(unit: UnitDraft, now: Timestamp): void {
  const { row, history, draft, change } = unit;
  const values = deriveUnitValues(row, history, now);
  if (draft.findTask(values.reserved_task_id)?.state !== 'open') values.reserved_task_id = null;
  const changedValues = pickChangedValues<UnitValues>(
    row,
    change ? values : pickFields(values, ['reserved_task_id']),
  );
  if (Object.keys(changedValues).length === 0) return;
  // The task of a unit that is split off in the past can have ended since. Its values then no longer state its arrival.
  if (change && hasImplicitArrival(change)) unit.addFact(toArrivalFact(change.field_values as UnitValues));
  unit.setValues(changedValues);
}

/** A task that a new fact names is listed even if nothing changes, so that its entries lead to all its units. */
function collectMembershipChanges(membershipChanges: MembershipChanges, unit: UnitDraft): void {
  const [storedMemberships, memberships] = [
    getTaskMemberships(unit.storedHistory),
    getTaskMemberships(unit.history),
  ];
  const { facts = [], field_values = {} } = unit.change ?? {};
  const namedValues: UnitValues[] = [
    field_values,
    ...facts.map((fact) => fact.field_values ?? {}),
  ] as UnitValues[];
  const taskIds = [...storedMemberships.keys(), ...memberships.keys()]
    .filter((taskId) => storedMemberships.get(taskId) !== memberships.get(taskId))
    .concat(
      namedValues.flatMap(({ task_id, reserved_task_id }) => [task_id ?? [], reserved_task_id ?? []].flat()),
    );
  for (const taskId of taskIds)
    membershipChanges.set(
      taskId,
      (membershipChanges.get(taskId) ?? new Map()).set(unit.row.id, memberships.get(taskId)),
    );
}

/** Adds the resulting values of the rows to the draft's changes, so that replay needs no rule. */
export function deriveDraftValues(draft: HistoryDraft, now: Timestamp): void {
  const membershipChanges: MembershipChanges = new Map();
  for (const unit of draft.listUnits()) {
    addUnitValues(unit, now);
    if (unit.change) collectMembershipChanges(membershipChanges, unit);
  }
  for (const [taskId, membershipByUnitId] of membershipChanges) {
    const task = draft.storedTasks.get(taskId);
    if (!task) continue;
    const [currentIds, dispatchedIds] = [new Set(task.unit_ids), new Set(task.dispatched_unit_ids)];
    for (const [unitId, isCurrent] of membershipByUnitId) {
      if (isCurrent === undefined) dispatchedIds.delete(unitId);
      else dispatchedIds.add(unitId);
    }
    const dispatched_unit_ids = [...dispatchedIds];
    const unit_ids = dispatched_unit_ids.filter(
      (unitId) => membershipByUnitId.get(unitId) ?? currentIds.has(unitId),
    );
    const values = { unit_ids, dispatched_unit_ids };
    // Both are logged together, because a row without `dispatched_unit_ids` takes them from `unit_ids`.
    draft.setTaskValues(task, Object.keys(pickChangedValues(task, values)).length > 0 ? values : {});
  }
}
