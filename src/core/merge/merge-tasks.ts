import type { Task, TaskFields } from '../../domain/entities/task';
import { parseInput } from '../../domain/input/parse-input';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { taskSchema } from '../../domain/tasks/task-schemas';
import { getLaterTimestamp } from '../../domain/time/timestamp';
import { appendTaskCreationEntry, appendTaskEditEntry } from '../tasks/task-commands';
import { appendTaskEntry } from '../tasks/task-entries';
import { getTask } from '../tasks/task-queries';
import type { UnitUpdate } from '../units/unit-entries';
import { listChanges } from './branch-entry';
import { hasOwnChange } from './device-branch';
import { toDeviceId } from './merge-state';
import { listStatusUpdates } from './merge-statuses';
import type { MergeStep } from './merge-step';

/** The units whose current status, as opposed to their history, `updates` change. */
function listCurrentUnitIds(updates: readonly UnitUpdate[]): string[] {
  return updates.filter(({ insertedStatus }) => !insertedStatus).map(({ unit }) => unit.id);
}

async function getChangedTask({
  scope,
  state,
  entry,
}: MergeStep): Promise<{ task: Task; loggedValues: Partial<TaskFields> }> {
  const { entity_id = '', field_values = {} } = listChanges(entry, 'task')[0] ?? {};
  const task = await getTask(scope.transaction, scope.deploymentId, toDeviceId(state, entity_id));
  return { task, loggedValues: field_values };
}

export async function mergeAssignment(step: MergeStep): Promise<void> {
  const { scope, occurredAt } = step;
  const { task } = await getChangedTask(step);
  const unitUpdates = await listStatusUpdates(step, {
    taskId: task.id,
    isAssignment: true,
    doneAt: task.done_at,
  });
  if (unitUpdates.length === 0) return;
  const values = { unit_ids: [...task.unit_ids, ...listCurrentUnitIds(unitUpdates)] };
  await appendTaskEntry(scope, { eventType: 'task_units_assigned', task, values, occurredAt, unitUpdates });
}

export async function mergeTaskCreation(step: MergeStep): Promise<void> {
  const { scope, state, entry } = step;
  const [change] = listChanges(entry, 'task');
  if (!change || state.deviceIdByFileId.has(change.entity_id)) return mergeAssignment(step);
  const { occurred_at, ...details } = parseInput(taskSchema, change.field_values);
  const id = scope.createId();
  const unitUpdates = await listStatusUpdates(step, { taskId: id, isAssignment: true, doneAt: null });
  await appendTaskCreationEntry(
    scope,
    { ...details, id, unit_ids: listCurrentUnitIds(unitUpdates) },
    step.occurredAt,
    unitUpdates,
  );
}

/** Also merges a completion or a cancellation. A task to which this device has added units stays open for them. */
export async function mergeRelease(step: MergeStep): Promise<void> {
  const { scope, occurredAt } = step;
  const { task, loggedValues } = await getChangedTask(step);
  const unitUpdates = await listStatusUpdates(step, {
    taskId: task.id,
    isAssignment: false,
    doneAt: task.done_at,
  });
  const releasedIds = listCurrentUnitIds(unitUpdates);
  const remainingIds = task.unit_ids.filter((unitId) => !releasedIds.includes(unitId));
  const closingState = task.state === 'open' ? loggedValues.state : undefined;
  if (closingState && remainingIds.length === 0) {
    const values = {
      state: closingState,
      done_at: getLaterTimestamp(occurredAt, task.created_at),
      unit_ids: unitUpdates.map(({ unit }) => unit.id),
    };
    const eventType = closingState === 'done' ? 'task_completed' : 'task_cancelled';
    await appendTaskEntry(scope, { eventType, task, values, occurredAt, unitUpdates });
    return;
  }
  if (closingState) step.reportConflict();
  if (unitUpdates.length === 0) return;
  const values = { unit_ids: remainingIds };
  await appendTaskEntry(scope, { eventType: 'task_units_released', task, values, occurredAt, unitUpdates });
}

export async function mergeTaskEdit(step: MergeStep): Promise<void> {
  const { task, loggedValues } = await getChangedTask(step);
  const values = pickChangedValues<Partial<TaskFields>>(task, loggedValues);
  if (hasOwnChange(step.state.device, task.id, Object.keys(values))) return step.reportConflict();
  await appendTaskEditEntry(step.scope, task.id, { ...values, occurred_at: step.occurredAt });
}
