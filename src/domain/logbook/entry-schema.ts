import * as z from 'zod';
import {
  longTextSchema,
  optionalShortTextSchema,
  shortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';

const MAX_FLAGGED_NAME_COUNT = 100;

/** A subject or a text is enough, because a radio message often leaves no time for both. */
export const entrySchema = z
  .object({
    subject: shortTextSchema.default(''),
    text: longTextSchema.default(''),
    sender: optionalShortTextSchema,
    recipient: optionalShortTextSchema,
    medium: optionalShortTextSchema,
    control_mark: optionalShortTextSchema,
    /** Names of persons in the subject or text, which anonymisation redacts. */
    flagged_names: z
      .array(shortTextSchema)
      .max(MAX_FLAGGED_NAME_COUNT)
      .default([])
      .transform((names) => [...new Set(names.filter(Boolean))]),
    /** Defaults to now. */
    occurred_at: timestampSchema.optional(),
  })
  .refine(({ subject, text }) => subject !== '' || text !== '', {
    path: ['subject'],
    ...createIssueOptions('value_required'),
  });

export type EntryInput = z.input<typeof entrySchema>;
