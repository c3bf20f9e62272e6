import { expect, test } from 'vitest';
import { abbreviateName } from './abbreviate-name';

test.each([
  ['Kim Lee', 'Kim Lee'],
  ['Alex Example', 'Alex E.'],
  ['Maximiliane Müller-Özdemir', 'MMÖ'],
  ['Maximiliane', 'Maximiliane'],
])('abbreviateName(%s) returns %s', (name, expectedName) => {
  expect(abbreviateName(name)).toBe(expectedName);
});
