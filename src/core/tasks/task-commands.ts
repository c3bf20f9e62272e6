import type * as z from 'zod';
import { omitFields } from '../../domain/collections';
import type { Task, TaskFields } from '../../domain/entities/task';
import { pickFields } from '../../domain/history/arrival-fact';
import { HistoryDraft } from '../../domain/history/history-draft';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { omitNullValues, pickChangedValues } from '../../domain/log/logged-fields';
import {
  taskEditSchema,
  taskIdSchema,
  taskSchema,
  type TaskEditInput,
} from '../../domain/tasks/task-schemas';
import type { ChangeTime } from '../../domain/units/change-times';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { listPatchedFields, resolveEditConflicts } from '../history/field-edits';
import { loadUnits } from '../history/load-draft';
import { getNextNumber } from '../units/next-number';
import { resolveChangeTime, toEntryTime } from '../units/unit-entries';
import { addAssignments, addReservations } from './assignment-facts';
import { describeNewTask, describeTaskEdit, listTaskEdits } from './describe-task';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';

type TaskDetails = Omit<z.output<typeof taskEditSchema>, 'occurred_at'>;

const { occurred_at: _timeSchema, ...DETAIL_SCHEMAS } = taskEditSchema.shape;
const DETAIL_FIELDS = Object.keys(DETAIL_SCHEMAS) as (keyof TaskDetails)[];

/** `createTask` inside another command. `addUnitFacts` assigns or reserves the units. */
export async function appendTaskCreationEntry(
  scope: CommandScope,
  details: TaskDetails & { task_number?: number },
  time: ChangeTime,
  addUnitFacts: (draft: HistoryDraft, task: Task) => Promise<void>,
): Promise<void> {
  const fields: TaskFields = {
    ...pickFields(details, DETAIL_FIELDS),
    task_number: details.task_number ?? (await getNextNumber(scope, 'task')),
    ...{ state: 'open', created_at: time.occurredAt, done_at: null, rest_period_min: null },
    ...{ unit_ids: [], dispatched_unit_ids: [] },
  };
  const task = { ...fields, id: scope.createId(), deployment_id: scope.deploymentId };
  const draft = new HistoryDraft();
  draft.setTaskValues(task, omitNullValues(fields));
  await addUnitFacts(draft, task);
  await appendTaskEntry(scope, draft, task, {
    type: 'task_created',
    text: describeNewTask(task, scope.language),
    // A requester can be a person; as the sender, the name is known to anonymisation.
    sender: task.requester,
    ...toEntryTime(time),
  });
}

/** Sets `unit_ids` to Deployed and reserves `reserved_unit_ids`. A task without units is an open request. */
export const createTask = defineCommand({
  inputSchema: taskSchema,
  scope: 'deployment',
  accessLevel: 'desk',
  handleCommand(scope, { occurred_at, unit_ids, reserved_unit_ids, ...details }) {
    const time = resolveChangeTime(scope, occurred_at);
    return appendTaskCreationEntry(scope, details, time, async (draft, task) => {
      addAssignments(scope, await loadUnits(scope, draft, unit_ids), task, time);
      addReservations(scope, await loadUnits(scope, draft, reserved_unit_ids), task, time);
    });
  },
});

async function appendTaskEditEntry(scope: CommandScope, taskId: string, input: TaskEditInput): Promise<void> {
  const { language } = scope;
  const task = await getOpenTask(scope, taskId);
  const fields = listPatchedFields(DETAIL_SCHEMAS, task, input);
  const edit = parseInput(taskEditSchema.partial(), pickFields(input, [...fields, 'occurred_at']));
  const { occurredAt } = await resolveTaskChangeTime(scope, task, edit.occurred_at);
  const values = pickChangedValues<Partial<TaskFields>>(task, pickFields(edit, fields));
  const editedTask = { ...task, ...values };
  const text = describeTaskEdit(task, editedTask, language);
  if (!text) return;
  const retainedFields = await resolveEditConflicts(scope, taskId, listTaskEdits(task, editedTask, language));
  if (retainedFields.length > 0) return appendTaskEditEntry(scope, taskId, omitFields(input, retainedFields));
  const draft = new HistoryDraft();
  draft.setTaskValues(task, values);
  await appendTaskEntry(scope, draft, editedTask, {
    type: 'task_updated',
    text,
    occurred_at: occurredAt,
    sender: values.requester,
  });
}

/** Applies a patch to an open task. Throws `edit_conflict` if one of its fields changed after `base_seq`. */
export const updateTask = defineCommand({
  inputSchema: createDeferredSchema<TaskEditInput>().and(taskIdSchema),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { task_id, ...input }) => appendTaskEditEntry(scope, task_id, input),
});
