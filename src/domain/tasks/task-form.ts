import type { TaskFields, TaskPriority } from '../entities/task';
import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { TaskInput } from './task-schemas';

export interface TaskFormValues extends Record<
  'title' | 'description' | 'destination' | 'requester',
  string
> {
  priority: TaskPriority;
  /** An edit ignores them. */
  unit_ids: string[];
  occurred_at: TimestampInput;
}

export function createTaskFormValues(task: Partial<TaskFields>): TaskFormValues {
  return {
    title: task.title ?? '',
    description: task.description ?? '',
    destination: task.destination ?? '',
    requester: task.requester ?? '',
    priority: task.priority ?? 'medium',
    unit_ids: task.unit_ids ?? [],
    occurred_at: null,
  };
}

export function toTaskInput(values: TaskFormValues): TaskInput {
  return { ...values, occurred_at: resolveTimestampInput(values.occurred_at) };
}
