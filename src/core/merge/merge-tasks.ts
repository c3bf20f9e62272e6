import type { Task, TaskFields } from '../../domain/entities/task';
import { pickFields } from '../../domain/history/arrival-fact';
import { HistoryDraft } from '../../domain/history/history-draft';
import { parseInput } from '../../domain/input/parse-input';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { taskEditSchema } from '../../domain/tasks/task-schemas';
import { getLaterTimestamp } from '../../domain/time/timestamp';
import type { TaskEventType } from '../../i18n/format-task-label';
import { appendTaskCreationEntry, appendTaskEditEntry } from '../tasks/task-commands';
import { appendTaskTimesEntry } from '../tasks/task-corrections';
import { appendTaskEntry } from '../tasks/task-entries';
import { getTask } from '../tasks/task-queries';
import { listChanges } from './branch-entry';
import { hasOwnChange } from './device-branch';
import { toDeviceId } from './merge-state';
import { addFileFacts } from './merge-statuses';
import { clampToNow, type MergeStep } from './merge-step';

async function getChangedTask({
  scope,
  state,
  entry,
}: MergeStep): Promise<{ task: Task; loggedValues: Partial<TaskFields> }> {
  const { entity_id = '', field_values = {} } = listChanges(entry, 'task')[0] ?? {};
  const task = await getTask(scope.transaction, scope.deploymentId, toDeviceId(state, entity_id));
  return { task, loggedValues: field_values };
}

async function appendFactsEntry(step: MergeStep, task: Task, type: TaskEventType): Promise<void> {
  const draft = new HistoryDraft();
  await addFileFacts(step, draft);
  await appendTaskEntry(step.scope, draft, task, { type });
}

/** An assignment, reservation, dispatch or release. */
export async function mergeTaskUnits(step: MergeStep): Promise<void> {
  await appendFactsEntry(step, (await getChangedTask(step)).task, step.entry.eventType as TaskEventType);
}

/** A task that was entered again by hand takes the earlier start. */
export async function mergeTaskCreation(step: MergeStep): Promise<void> {
  const { scope, state, entry, occurredAt } = step;
  const [change] = listChanges(entry, 'task');
  if (change && !state.deviceIdByFileId.has(change.entity_id)) {
    const details = parseInput(taskEditSchema, change.field_values);
    return appendTaskCreationEntry(scope, details, { occurredAt, now: scope.now }, (draft, { id }) =>
      addFileFacts(step, draft, id),
    );
  }
  const { task } = await getChangedTask(step);
  if (Date.parse(occurredAt) < Date.parse(task.created_at))
    await appendTaskTimesEntry(scope, task, { created_at: occurredAt });
  await appendFactsEntry(step, task, 'task_units_assigned');
}

/** A task to which this device has added units stays open for them. */
export async function mergeTaskClosing(step: MergeStep): Promise<void> {
  const { scope, entry, occurredAt } = step;
  const { task, loggedValues } = await getChangedTask(step);
  const unitChanges = listChanges(entry, 'unit');
  const releasedIds = unitChanges.map(({ entity_id }) => toDeviceId(step.state, entity_id));
  if (task.state === 'open' && task.unit_ids.every((unitId) => releasedIds.includes(unitId))) {
    const draft = new HistoryDraft();
    const done_at = getLaterTimestamp(clampToNow(scope, loggedValues.done_at ?? occurredAt), task.created_at);
    draft.setTaskValues(task, { ...pickFields(loggedValues, ['state', 'rest_period_min']), done_at });
    await addFileFacts(step, draft);
    return appendTaskEntry(scope, draft, task, { type: entry.eventType as TaskEventType });
  }
  if (task.state === 'open') step.reportConflict();
  await appendFactsEntry(step, task, 'task_units_released');
}

export async function mergeTaskEdit(step: MergeStep): Promise<void> {
  const { task, loggedValues } = await getChangedTask(step);
  const values = pickChangedValues<Partial<TaskFields>>(task, loggedValues);
  if (hasOwnChange(step.state.device, task.id, Object.keys(values))) return step.reportConflict();
  await appendTaskEditEntry(step.scope, task.id, { ...values, occurred_at: step.occurredAt });
}
