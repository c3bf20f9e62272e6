import * as z from 'zod';
import {
  MAX_VEHICLE_COUNT,
  TOO_MANY_VEHICLES_ISSUE,
  toVehicles,
  vehicleSchema,
} from '../check-in/check-in-schema';
import { PRESENT_STATUSES } from '../entities/unit';
import { optionalShortTextSchema, timestampSchema } from '../input/field-schemas';
import { MAX_SELECTED_UNIT_COUNT, strengthSchema, unitIdsSchema } from '../units/unit-schemas';
import { FACT_ATTRIBUTES } from './unit-fact';

export const revertSchema = z.object({
  seqs: z.array(z.int()).min(1).max(MAX_SELECTED_UNIT_COUNT),
  /** Limits the revert to these units or announced units. */
  unit_ids: unitIdsSchema.min(1).optional(),
  /** Limits the revert to one fact of each unit: a row of its timeline. */
  attribute: z.enum(FACT_ATTRIBUTES).optional(),
});

/** Each given value applies to all `facts`. */
export const factCorrectionSchema = z.object({
  facts: z
    .array(z.object({ unit_id: z.string(), seq: z.int(), attribute: z.enum(FACT_ATTRIBUTES) }))
    .min(1)
    .max(MAX_SELECTED_UNIT_COUNT),
  valid_from: timestampSchema.nullish(),
  status: z.enum(PRESENT_STATUSES).nullish(),
  status_reason: optionalShortTextSchema,
  strength: strengthSchema.nullish(),
  vehicles: z
    .array(vehicleSchema)
    .transform(toVehicles)
    .refine(({ length }) => length <= MAX_VEHICLE_COUNT, TOO_MANY_VEHICLES_ISSUE)
    .nullish(),
});

export const statusStartSchema = z.object({ unit_ids: unitIdsSchema.min(1), status_since: timestampSchema });

export const redatingSchema = z.object({
  times: z
    .array(z.object({ seq: z.int(), occurred_at: timestampSchema }))
    .min(1)
    .max(MAX_SELECTED_UNIT_COUNT),
});

export type RevertSelection = Omit<z.output<typeof revertSchema>, 'seqs'>;
export type FactCorrection = z.output<typeof factCorrectionSchema>;
