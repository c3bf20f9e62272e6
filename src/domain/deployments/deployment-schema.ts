import * as z from 'zod';
import { optionalShortTextSchema, requiredShortTextSchema, timestampSchema } from '../input/field-schemas';

export const deploymentSchema = z.object({
  name: requiredShortTextSchema,
  incident_number: optionalShortTextSchema,
  is_exercise: z.boolean().default(false),
  location_lat: z.number().min(-90).max(90).nullable().default(null),
  location_lon: z.number().min(-180).max(180).nullable().default(null),
  address: optionalShortTextSchema,
  /** Defaults to now. */
  started_at: timestampSchema.optional(),
});

export type DeploymentInput = z.input<typeof deploymentSchema>;
