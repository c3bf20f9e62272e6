import * as z from 'zod';
import { longTextSchema, optionalShortTextSchema } from '../input/field-schemas';

export const SECTION_IDS = [
  'header',
  'location',
  'strength',
  'available',
  'movements',
  'open_items',
  'supply',
  'events',
  'closing',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export const PRECEDENCES = ['routine', 'immediate', 'flash'] as const;
export type Precedence = (typeof PRECEDENCES)[number];

const sectionEditSchema = z.object({ text: longTextSchema, base_lines: z.array(z.string().nullable()) });

/** Holds only what the user added. The figures are read when the report is shared or filed. */
export const reportSchema = z.object({
  recipient: optionalShortTextSchema,
  medium: optionalShortTextSchema,
  precedence: z.enum(PRECEDENCES).default('routine'),
  edits: z.partialRecord(z.enum(SECTION_IDS), sectionEditSchema.nullable()).default({}),
});

export type ReportInput = z.input<typeof reportSchema>;
