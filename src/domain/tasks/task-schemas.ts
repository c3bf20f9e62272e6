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

export const taskEditSchema = eventTimeSchema.extend({
  title: requiredShortTextSchema,
  priority: z.enum(TASK_PRIORITIES).default('medium'),
  destination: optionalShortTextSchema,
  requester: optionalShortTextSchema,
  description: optionalLongTextSchema,
  due_at: timestampSchema.nullable().default(null),
  required_count: createIntegerSchema(1, 9999).nullable().default(null),
  required_category: optionalShortTextSchema,
  planned_end_at: timestampSchema.nullable().default(null),
  reporting_contact: optionalShortTextSchema,
  radio_channel: optionalShortTextSchema,
});

export const taskSchema = taskEditSchema.extend({ unit_ids: unitIdsSchema.default([]) });

/** The rest period starts at `occurred_at`. */
const restPeriodShape = { rest_period_min: createIntegerSchema(1, 1440).nullish() };

export const taskIdSchema = z.object({ task_id: z.string() });
export const assignmentSchema = unitSelectionSchema.extend(taskIdSchema.shape);
export const unitReleaseSchema = assignmentSchema.extend(restPeriodShape);
export const taskCompletionSchema = eventTimeSchema.extend({ ...taskIdSchema.shape, ...restPeriodShape });
export const taskCancellationSchema = eventTimeSchema.extend({
  ...taskIdSchema.shape,
  reason: optionalShortTextSchema,
});

export type TaskInput = z.input<typeof taskSchema>;
export type TaskEditInput = Partial<z.input<typeof taskEditSchema>>;
