import * as z from 'zod';
import { toTimestamp } from '../time/timestamp';
import { createIssueOptions } from './parse-input';
import { normalizeSingleLine, normalizeText } from './text';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 10_000;

export const shortTextSchema = z.string().overwrite(normalizeSingleLine).max(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = z.string().overwrite(normalizeText).max(MAX_LONG_TEXT_LENGTH);
export const requiredShortTextSchema = shortTextSchema.min(1);

/** A missing or blank value gives null. */
export const optionalShortTextSchema = shortTextSchema.nullish().transform((text) => text || null);
export const optionalLongTextSchema = longTextSchema.nullish().transform((text) => text || null);

/** ISO 8601 with any UTC offset; the output has the device's offset and whole seconds. */
export const timestampSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
  .transform((text) => toTimestamp(new Date(text)));

/** Accepts a number, or its decimal digits as a text field holds them. */
export function createIntegerSchema(min: number, max: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform((value) => normalizeText(String(value)))
    .refine((text) => /^-?\d+$/.test(text), createIssueOptions('integer_required'))
    .transform((text) => Number(text) + 0)
    .pipe(
      z.custom<number>(
        (value) => Number(value) >= min && Number(value) <= max,
        createIssueOptions('number_out_of_range', { min, max }),
      ),
    );
}

/** Validates a timestamp that the app wrote, and keeps its offset. */
export const storedTimestampSchema = z.iso.datetime({ offset: true });

/** Accepts any object. For input that its command validates, because that needs stored data or several time slices. */
export function createDeferredSchema<Input extends object>(): z.ZodType<Input, Input> {
  return z.custom<Input>((value) => typeof value === 'object' && value !== null);
}
