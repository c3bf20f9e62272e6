import * as z from 'zod';
import { MAX_SHORT_TEXT_LENGTH } from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';

export const MIN_PASSWORD_LENGTH = 8;

/**
 * Part of the file format. Keyboards differ in how they compose umlauts, pasting adds surrounding space, and iOS
 * substitutes typographic quotes and dashes only while the password is visible.
 */
export function normalizePassword(password: string): string {
  return password
    .toWellFormed()
    .normalize('NFC')
    .trim()
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[–—]/g, '--');
}

const passwordSchema = z.string().overwrite(normalizePassword);

export const newPasswordSchema = z
  .object({
    password: passwordSchema
      .max(MAX_SHORT_TEXT_LENGTH)
      .refine(
        (password) => [...password].length >= MIN_PASSWORD_LENGTH,
        createIssueOptions('password_too_short', { min: MIN_PASSWORD_LENGTH }),
      ),
    confirmation: passwordSchema,
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    ...createIssueOptions('password_mismatch'),
    path: ['confirmation'],
  });

export type NewPasswordInput = z.input<typeof newPasswordSchema>;
