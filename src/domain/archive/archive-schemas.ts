import * as z from 'zod';
import { requiredShortTextSchema, timestampSchema } from '../input/field-schemas';

export const archiveSchema = z.object({
  /** Defaults to now. */
  ended_at: timestampSchema.nullish(),
});

export const successorSchema = z.object({
  predecessor_id: z.string(),
  name: requiredShortTextSchema,
  /** Whether the units that archiving checked out are checked in again. */
  includes_units: z.boolean().default(false),
  /** Defaults to the predecessor's end with units, which is a question after a long gap, and to now without. */
  started_at: timestampSchema.nullish(),
});
