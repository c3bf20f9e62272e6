import type { Task, TaskFields } from '../../domain/entities/task';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { omitNullValues, pickChangedValues } from '../../domain/log/logged-fields';
import {
  taskEditSchema,
  taskIdSchema,
  taskSchema,
  type TaskEditInput,
} from '../../domain/tasks/task-schemas';
import type { Timestamp } from '../../domain/time/timestamp';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getPresentUnits } from '../units/get-unit';
import { resolveChangeTime, type ChangeReceipt, type UnitUpdate } from '../units/unit-entries';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { buildAssignmentUpdates } from './task-unit-updates';

const DESCRIBED_FIELDS = ['title', 'priority', 'destination', 'requester', 'description'] as const;

function formatField(
  task: TaskFields,
  field: (typeof DESCRIBED_FIELDS)[number],
  language: Language,
): string | null {
  return field === 'priority' ? taskLogMessages[language].priorities[task.priority] : task[field];
}

async function getNextTaskNumber({ transaction, deploymentId }: CommandScope): Promise<number> {
  const row = await transaction
    .selectFrom('tasks')
    .select(({ fn }) => fn.max<number | null>('task_number').as('lastNumber'))
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirst();
  return (row?.lastNumber ?? 0) + 1;
}

/** `createTask` inside another command. `unitUpdates` assign the units to the task `id`. */
export async function appendTaskCreationEntry(
  scope: CommandScope,
  { id, ...details }: Omit<Task, 'deployment_id' | 'task_number' | 'state' | 'created_at' | 'done_at'>,
  occurredAt: Timestamp,
  unitUpdates: readonly UnitUpdate[],
): Promise<Task & ChangeReceipt> {
  const fields: TaskFields = {
    ...details,
    task_number: await getNextTaskNumber(scope),
    state: 'open',
    created_at: occurredAt,
    done_at: null,
  };
  const task = { ...fields, id, deployment_id: scope.deploymentId };
  const labels = taskLogMessages[scope.language].fields;
  const statedFields = DESCRIBED_FIELDS.filter((field) => field !== 'title' && task[field] !== null);
  const receipt = await appendTaskEntry(scope, {
    eventType: 'task_created',
    task,
    values: omitNullValues(fields),
    occurredAt,
    text: joinTextParts(
      statedFields.map((field) => `${labels[field]}: ${formatField(task, field, scope.language)}`),
    ),
    unitUpdates,
  });
  return { ...task, ...receipt };
}

/** Sets the units to Deployed. A task without units is an open request. */
export const createTask = defineCommand({
  inputSchema: taskSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { occurred_at, ...details }) {
    const time = resolveChangeTime(scope, occurred_at);
    const units = await getPresentUnits(scope.transaction, scope.deploymentId, details.unit_ids);
    const id = scope.createId();
    return appendTaskCreationEntry(
      scope,
      { ...details, id },
      time.occurredAt,
      buildAssignmentUpdates(units, id, time),
    );
  },
});

/** `updateTask` inside another command. */
export async function appendTaskEditEntry(
  scope: CommandScope,
  taskId: string,
  input: TaskEditInput,
): Promise<Task> {
  const { language } = scope;
  const task = await getOpenTask(scope, taskId);
  const { occurred_at, ...details } = parseInput(taskEditSchema, { ...task, ...input });
  const { occurredAt } = resolveTaskChangeTime(scope, task, occurred_at);
  const values = pickChangedValues(task, details);
  const editedTask = { ...task, ...values };
  const labels = taskLogMessages[language].fields;
  const text = joinTextParts(
    DESCRIBED_FIELDS.filter((field) => field in values).map((field) =>
      formatValueChange(
        labels[field],
        formatField(task, field, language),
        formatField(editedTask, field, language),
      ),
    ),
  );
  if (text)
    await appendTaskEntry(scope, { eventType: 'task_updated', task: editedTask, values, occurredAt, text });
  return editedTask;
}

/** Logs each changed field of an open task as old → new. A field that `input` omits keeps its value. */
export const updateTask = defineCommand({
  inputSchema: createDeferredSchema<TaskEditInput>().and(taskIdSchema),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { task_id, ...input }) => appendTaskEditEntry(scope, task_id, input),
});
