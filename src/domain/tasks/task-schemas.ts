import * as z from 'zod';
import { TASK_PRIORITIES } from '../entities/task';
import {
  createIntegerSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  requiredShortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { eventTimeSchema, unitIdsSchema, unitSelectionSchema } from '../units/unit-schemas';
import { CATEGORY_IDS, findVehiclePresets } from '../vehicles/vehicle-presets';

export const taskEditSchema = eventTimeSchema.extend({
  title: requiredShortTextSchema,
  priority: z.enum(TASK_PRIORITIES).default('medium'),
  destination: optionalShortTextSchema,
  requester: optionalShortTextSchema,
  description: optionalLongTextSchema,
  due_at: timestampSchema.nullable().default(null),
  required_count: createIntegerSchema(1, 9999).nullable().default(null),
  /** Never free text: the wall board shows it, and anonymisation cannot redact it. */
  required_category: optionalShortTextSchema.refine((id) => id === null || CATEGORY_IDS.includes(id)),
  /** A preset's name, and never free text. */
  required_vehicle_type: optionalShortTextSchema.refine(
    (type) => type === null || findVehiclePresets(type).length > 0,
  ),
  planned_end_at: timestampSchema.nullable().default(null),
  reporting_contact: optionalShortTextSchema,
  radio_channel: optionalShortTextSchema,
});

export const taskSchema = taskEditSchema.extend({
  unit_ids: unitIdsSchema.default([]),
  reserved_unit_ids: unitIdsSchema.default([]),
});

const returnShape = {
  /** The rest period starts at `occurred_at`. */
  rest_period_min: createIntegerSchema(1, 1440).nullish(),
  /** Whether a unit that was Deployed before the task is Resting now. If omitted, the command requires `unit_back`. */
  is_back: z.boolean().optional(),
};

export const taskIdSchema = z.object({ task_id: z.string() });
export const assignmentSchema = unitSelectionSchema.extend(taskIdSchema.shape);
/** Without `unit_ids`, all units that are reserved for the task. */
export const dispatchSchema = assignmentSchema.partial({ unit_ids: true });
/** A `task_id` of null releases units that are Deployed without a task. */
export const unitReleaseSchema = unitSelectionSchema.extend({
  task_id: z.string().nullable(),
  ...returnShape,
});
export const reliefSchema = eventTimeSchema.extend({
  unit_id: z.string(),
  relief_unit_ids: unitIdsSchema.min(1),
  /** The task's new planned end, at which the relief itself is due. */
  planned_end_at: timestampSchema.nullish(),
});
export const taskTimesSchema = taskIdSchema.extend({
  created_at: timestampSchema.nullish(),
  done_at: timestampSchema.nullish(),
});
export const taskCompletionSchema = eventTimeSchema.extend({ ...taskIdSchema.shape, ...returnShape });
export const taskCancellationSchema = eventTimeSchema.extend({
  ...taskIdSchema.shape,
  reason: optionalShortTextSchema,
});

export type TaskInput = z.input<typeof taskSchema>;
export type TaskEditInput = Partial<z.input<typeof taskEditSchema>>;
