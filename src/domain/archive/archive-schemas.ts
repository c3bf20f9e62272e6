import * as z from 'zod';
import { requiredShortTextSchema, timestampSchema } from '../input/field-schemas';

export const archiveSchema = z.object({
  /** Defaults to now. */
  ended_at: timestampSchema.nullish(),
});

export const successorSchema = z.object({
  name: requiredShortTextSchema,
  /** Whether the units that archiving checked out are checked in again. */
  includes_units: z.boolean().default(false),
  /** Defaults to the predecessor's end with units, so that their stays have no gap, and to now without. */
  started_at: timestampSchema.nullish(),
});

export type ArchiveInput = z.input<typeof archiveSchema>;
export type SuccessorInput = z.input<typeof successorSchema>;
