import { expect, test } from 'vitest';
import { createNameMatcher } from './personal-data';

test.each([
  ['MUELLER, Anna', true],
  ['Anna Maria Luise Müller', true],
  ['Anna Schmidt und Bernd Müller', false],
  ['Anna Schmidt löst heute Anna Müller ab', true],
])('%j names Anna Müller: %s', (text, expected) => {
  expect(createNameMatcher('Anna Müller')(text)).toBe(expected);
});
