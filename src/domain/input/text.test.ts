import { expect, test } from 'vitest';
import { normalizeCell } from '../announced-units/readers/sheet-rows';
import { parseStrength } from '../check-in/parse-strength';
import { createDecimalSchema } from '../decimal';
import { parseCoordinates } from '../location/parse-coordinates';
import { parseTimestamp } from '../time/parse-timestamp';
import { createIntegerSchema, longTextSchema, optionalShortTextSchema } from './field-schemas';
import { normalizeText, splitSearchTerms } from './text';

test.each([
  ['Mara Test', splitSearchTerms],
  ['+49 171 1234567', longTextSchema.parse],
  ['', optionalShortTextSchema.parse],
  ['1/2/6', parseStrength],
  ['50.3356, 6.9475', parseCoordinates],
  ['15:30', (text) => parseTimestamp(text, new Date('2025-03-14T17:00:00+01:00'))],
  ['12', createIntegerSchema(0, 99).parse],
  ['1,5', createDecimalSchema(0, 99).parse],
  ['LF 20', normalizeCell],
])('%j gives the same result when pasted with invisible marks', (text, parseText) => {
  for (const pastedText of [`\u202a${text}\u202c`, `\u200e${text} \u200b`, `\u2068${text}\u2069`])
    expect(parseText(pastedText)).toEqual(parseText(text));
});

test('normalizeText keeps the joiners of emoji and Persian words', () => {
  const text = '👩\u200d🚒 آتش\u200cنشان';
  expect(normalizeText(text)).toBe(text);
});

test.each([
  ['Müller, Hans', ['mueller', 'hans']],
  ['„Deich Nord“', ['deich', 'nord']],
  ['O’Brien', ['o', 'brien']],
  ["O'Brien", ['o', 'brien']],
  ['8,8\u00a0kg', ['8,8', 'kg']],
])('the search terms of %j are %j', (query, expected) => {
  expect(splitSearchTerms(query)).toEqual(expected);
});
