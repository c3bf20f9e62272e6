import * as z from 'zod';
import { optionalShortTextSchema, timestampSchema } from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { LANGUAGES } from '../language';

/** An export ignores the options that do not apply to its kind. */
export const exportOptionsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    from: timestampSchema.nullable().default(null),
    until: timestampSchema.nullable().default(null),
    org_id: optionalShortTextSchema,
    home_station: optionalShortTextSchema,
    unit_id: optionalShortTextSchema,
  })
  .refine(({ from, until }) => !from || !until || Date.parse(from) < Date.parse(until), {
    ...createIssueOptions('time_range_reversed'),
    path: ['until'],
  });

export type ExportOptions = z.output<typeof exportOptionsSchema>;
export type ExportOptionsInput = z.input<typeof exportOptionsSchema>;
export type ExportTimeRange = Pick<ExportOptions, 'from' | 'until'>;
export type StayFilter = Omit<ExportOptions, 'language'>;
