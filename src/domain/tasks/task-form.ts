import { pickEditedValues } from '../drafts/edit-draft';
import type { TaskFields, TaskPriority } from '../entities/task';
import type { ForceValues } from '../entities/unit';
import type { Language } from '../language';
import type { Timestamp } from '../time/timestamp';
import {
  createTimestampInput,
  resolveTimestampInput,
  type InputDirection,
  type TimestampInput,
} from '../time/timestamp-input';
import { countMatchingResources, type Requirement } from './task-requests';
import type { TaskEditInput, TaskInput } from './task-schemas';

type TextFieldName = 'description' | 'destination' | 'requester' | 'reporting_contact' | 'radio_channel';

export interface TaskFormValues
  extends Record<TextFieldName, string>, Record<'due_at' | 'planned_end_at' | 'occurred_at', TimestampInput> {
  /** Null while it follows the suggested title. */
  title: string | null;
  priority: TaskPriority;
  /** 0 if it is not stated. */
  required_count: number;
  required_category: string | null;
  required_vehicle_type: string | null;
  /** An edit ignores them. */
  unit_ids: string[];
}

export type UnitAction = 'send' | 'reserve';

export function createTaskFormValues(
  task: Partial<TaskFields>,
  now: Date,
  language: Language,
): TaskFormValues {
  const toInput = (time: Timestamp | null | undefined, direction: InputDirection): TimestampInput =>
    time ? createTimestampInput(time, now, language, direction) : null;
  return {
    title: task.title ?? null,
    description: task.description ?? '',
    destination: task.destination ?? '',
    requester: task.requester ?? '',
    reporting_contact: task.reporting_contact ?? '',
    radio_channel: task.radio_channel ?? '',
    priority: task.priority ?? 'medium',
    required_count: task.required_count ?? 0,
    required_category: task.required_category ?? null,
    required_vehicle_type: task.required_vehicle_type ?? null,
    due_at: toInput(task.due_at, 'due'),
    planned_end_at: toInput(task.planned_end_at, 'future'),
    unit_ids: [],
    occurred_at: null,
  };
}

/** The requirement for the suggested title: the stated one, or else one derived from `units`. */
export function getTitleRequirement(
  values: Pick<TaskFormValues, keyof Requirement | 'destination'>,
  units: readonly ForceValues[],
): Requirement {
  const { required_count, required_category, destination } = values;
  if (required_count || units.length === 0 || !(required_category || destination.trim()))
    return { required_count, required_category };
  const resourceCounts = units.map((unit) => countMatchingResources(unit, values));
  return resourceCounts.includes(0)
    ? { required_count: units.length, required_category: null }
    : {
        required_count: resourceCounts.reduce((sum, resourceCount) => sum + resourceCount),
        required_category,
      };
}

export function toTaskInput(
  { unit_ids, ...values }: TaskFormValues,
  suggestedTitle: string,
  action: UnitAction = 'send',
): TaskInput {
  return {
    ...values,
    title: values.title ?? suggestedTitle,
    required_count: values.required_count || null,
    due_at: resolveTimestampInput(values.due_at, 'due_at') ?? null,
    planned_end_at: resolveTimestampInput(values.planned_end_at, 'planned_end_at') ?? null,
    occurred_at: resolveTimestampInput(values.occurred_at),
    [action === 'send' ? 'unit_ids' : 'reserved_unit_ids']: unit_ids,
  };
}

/** The fields that differ from `storedValues`, and the title, which can follow them. */
export function toTaskPatch(
  values: TaskFormValues,
  storedValues: TaskFormValues,
  suggestedTitle: string,
): TaskEditInput {
  const editedValues = pickEditedValues({ ...values }, { ...storedValues });
  const entries = Object.entries(toTaskInput(values, suggestedTitle));
  return Object.fromEntries(entries.filter(([name]) => name === 'title' || name in editedValues));
}
