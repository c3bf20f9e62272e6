import type { Task, TaskFields } from '../../domain/entities/task';
import { AppError } from '../../domain/errors/app-error';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore, type ChangeTime } from '../../domain/units/change-times';
import { formatTaskLabel, type TaskEventType } from '../../i18n/format-task-label';
import type { CommandScope } from '../commands/command-transaction';
import {
  describeUnitUpdate,
  resolveChangeTime,
  toUnitChange,
  type ChangeReceipt,
  type UnitUpdate,
} from '../units/unit-entries';
import { getTask } from './task-queries';

interface TaskEntry {
  eventType: TaskEventType;
  task: Pick<Task, 'id' | 'task_number' | 'title'>;
  values: Partial<TaskFields>;
  occurredAt: Timestamp;
  /** Precedes the lines of the units. */
  text?: string | null;
  unitUpdates?: readonly UnitUpdate[];
}

export async function getOpenTask(
  { transaction, deploymentId }: CommandScope,
  taskId: string,
): Promise<Task> {
  const task = await getTask(transaction, deploymentId, taskId);
  if (task.state !== 'open')
    throw new AppError('task_closed', `task_number=${task.task_number} has state=${task.state}`);
  return task;
}

export function resolveTaskChangeTime(
  scope: CommandScope,
  task: Task,
  statedTime: Timestamp | null | undefined,
): ChangeTime {
  const time = resolveChangeTime(scope, statedTime);
  assertNotBefore(time, { time: task.created_at, code: 'time_before_task' });
  return time;
}

/** One entry holds the change of the task and the status changes that it causes. */
export async function appendTaskEntry(scope: CommandScope, entry: TaskEntry): Promise<ChangeReceipt> {
  const { eventType, task, values, unitUpdates = [] } = entry;
  const unitLines = unitUpdates.map((update) => describeUnitUpdate(update, scope.language));
  const { seq } = await scope.appendLogEntry({
    subject: formatTaskLabel(task, scope.language, eventType),
    text: [entry.text, ...unitLines].filter(Boolean).join('\n'),
    occurred_at: entry.occurredAt,
    // A requester can be a person; as the sender, the name is known to anonymisation.
    sender: values.requester,
    event: {
      type: eventType,
      changes: [
        { entity_type: 'task', entity_id: task.id, field_values: values },
        ...unitUpdates.map(toUnitChange),
      ],
    },
  });
  return { seqs: [seq] };
}
