import * as z from 'zod';
import { createIssueOptions } from './input/parse-input';
import { normalizeText } from './input/text';
import { getBaseLanguage, type Language } from './language';

/** Reads a typed number with a decimal point or comma. "1.250" is refused, because it can also mean 1250. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replace(/^[−–]/, '-').replace(',', '.'))
    .min(1)
    .refine((text) => /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text), createIssueOptions('decimal_required'))
    .refine((text) => !/^[1-9]\d{0,2}\.\d{3}$/.test(text), createIssueOptions('decimal_ambiguous'))
    .refine(
      (text) => Number(text) >= min && Number(text) <= max,
      createIssueOptions('number_out_of_range', { min, max }),
    )
    .transform((text) => Number(text) + 0);
}

/** At most two decimals and no digit grouping, so that `createDecimalSchema` reads the text back. */
export function formatDecimal(value: number, language: Language): string {
  const text = String(Number(value.toFixed(2)));
  return getBaseLanguage(language) === 'de' ? text.replace('.', ',') : text;
}
