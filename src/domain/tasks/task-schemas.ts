import * as z from 'zod';
import { TASK_PRIORITIES } from '../entities/task';
import {
  createIntegerSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  requiredShortTextSchema,
} from '../input/field-schemas';
import { eventTimeSchema, unitIdsSchema, unitSelectionSchema } from '../units/unit-schemas';

export const taskEditSchema = eventTimeSchema.extend({
  title: requiredShortTextSchema,
  priority: z.enum(TASK_PRIORITIES).default('medium'),
  destination: optionalShortTextSchema,
  requester: optionalShortTextSchema,
  description: optionalLongTextSchema,
});

export const taskSchema = taskEditSchema.extend({ unit_ids: unitIdsSchema.default([]) });

/** The rest period starts at `occurred_at`. */
const restPeriodShape = { rest_period_min: createIntegerSchema(1, 1440).nullish() };

export const taskCompletionSchema = eventTimeSchema.extend(restPeriodShape);
export const unitReleaseSchema = unitSelectionSchema.extend(restPeriodShape);
export const taskCancellationSchema = eventTimeSchema.extend({ reason: optionalShortTextSchema });

export type TaskInput = z.input<typeof taskSchema>;
export type TaskEditInput = Partial<z.input<typeof taskEditSchema>>;
export type TaskCompletionInput = z.input<typeof taskCompletionSchema>;
export type UnitReleaseInput = z.input<typeof unitReleaseSchema>;
export type TaskCancellationInput = z.input<typeof taskCancellationSchema>;
