import { applyFact } from '../../domain/history/apply-fact';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { listLegacyStatusFacts } from '../../domain/history/legacy-changes';
import { impliesPresence, type FactValues, type LoggedFact } from '../../domain/history/unit-fact';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { loadUnitRows } from '../history/load-draft';
import { getTasks } from '../tasks/task-queries';
import { addDatedFact, findDatedUnit } from '../units/dated-units';
import { appendUnitEntry, type UnitEntry } from '../units/unit-entries';
import { toDeviceId } from './merge-state';
import { clampToNow, listChangedUnits, type MergeStep } from './merge-step';

/** Skips a fact that this device has recorded too. One that it has since replaced enters only the unit's history. */
async function addFileFact(
  step: MergeStep,
  unit: UnitDraft,
  fact: LoggedFact,
  newTaskId?: string,
): Promise<void> {
  const { scope } = step;
  const { attribute, valid_from = step.occurredAt, field_values = {} } = fact;
  const value: FactValues = { ...field_values };
  value.task_id &&= newTaskId ?? toDeviceId(step.state, value.task_id);
  value.is_task_end &&= !!unit.draft.findTask(value.task_id)?.done_at;
  const taskIds = value.task_id && !newTaskId ? [value.task_id] : [];
  const tasks = await getTasks(scope.transaction, scope.deploymentId, taskIds);
  const datedUnit = findDatedUnit(unit, { occurredAt: clampToNow(scope, valid_from), now: scope.now });
  if (!datedUnit && !impliesPresence({ attribute, value: field_values })) return;
  if (!datedUnit || tasks.length < taskIds.length) return step.reportConflict();

  const { state, time } = datedUnit;
  if (Object.keys(pickChangedValues(state, applyFact(state, { attribute, value }, time))).length === 0)
    return;
  const isOnOtherTask =
    attribute === 'assignment' && state.task_id && step.entry.eventType !== 'task_units_dispatched';
  if (isOnOtherTask || Date.parse(time) < Date.parse(unit.row.checked_in_at)) return step.reportConflict();
  addDatedFact(datedUnit, attribute, value);
}

/** Adds the entry's new facts to `draft`. `newTaskId` is this device's id of a task that the entry creates. */
export async function addFileFacts(step: MergeStep, draft: HistoryDraft, newTaskId?: string): Promise<void> {
  const changedUnits = await listChangedUnits(step);
  const units = await loadUnitRows(
    step.scope,
    draft,
    changedUnits.map(({ unit }) => unit),
  );
  for (const [index, { change }] of changedUnits.entries()) {
    if (change.retracts) step.reportConflict();
    // The corrections in these entries follow from their new facts, and are derived again.
    for (const fact of change.facts ?? listLegacyStatusFacts(change, step.occurredAt))
      if (fact.supersedes_seq === undefined)
        await addFileFact(step, units[index] as UnitDraft, fact, newTaskId);
  }
}

export async function mergeStatusChange(step: MergeStep): Promise<void> {
  const draft = new HistoryDraft();
  await addFileFacts(step, draft);
  const units = draft.listUnits().filter(({ change }) => change);
  await appendUnitEntry(step.scope, draft, units, { type: step.entry.eventType as UnitEntry['type'] });
}
