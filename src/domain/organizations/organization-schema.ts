import * as z from 'zod';
import { requiredShortTextSchema, shortTextSchema } from '../input/field-schemas';

const MAX_ABBREVIATION_LENGTH = 14;

export const organizationSchema = z.object({
  name: requiredShortTextSchema,
  /** Blank takes the name's initials. */
  abbreviation: shortTextSchema.max(MAX_ABBREVIATION_LENGTH).default(''),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});

export type OrganizationInput = z.input<typeof organizationSchema>;
