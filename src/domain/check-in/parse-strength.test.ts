import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatStrength } from '../units/strength';
import { formatStrengthInput, parseStrength } from './parse-strength';

test.each([
  ['1/2/6/9', '1/2/6/9'],
  ['1/2/6//9', '1/2/6/9'],
  ['1/2/6', '1/2/6/9'],
  ['1 2 6', '1/2/6/9'],
  ['1/2/6 = 9', '1/2/6/9'],
  ['1/2/6 (9)', '1/2/6/9'],
  ['1/8', '0/1/8/9'],
  ['1:8', '0/1/8/9'],
  ['1+8', '0/1/8/9'],
  ['0/1/8/9', '0/1/8/9'],
  ['0/1/8', '0/1/8/9'],
  ['1/8=9', '0/1/8/9'],
  ['–/1/5/6', '0/1/5/6'],
  ['/1/5/6', '0/1/5/6'],
  ['1/5', '0/1/5/6'],
  ['0/1/1', '0/1/1/2'],
  ['0/2/7=9', '0/2/7/9'],
  ['1 / 2 / 7 / 10', '1/2/7/10'],
  ['1/3/18/22', '1/3/18/22'],
  ['-/-/2/2', '0/0/2/2'],
  ['1/2/3', '1/2/3/6'],
  ['1/1/2', '1/1/2/4'],
  ['1-2-6', '1/2/6/9'],
  ['1 - 2 - 6', '1/2/6/9'],
  ['1,2,6,9', '1/2/6/9'],
  ['1.2.6', '1/2/6/9'],
  [' 1/2/6/=9\u00a0', '1/2/6/9'],
  ['１／２／６', '1/2/6/9'],
  ['01:08', '0/1/8/9'],
  ['1/8/9/18', '1/8/9/18'],
  ['1/8//9', '0/1/8/9'],
])('parses %j as %s @req:strength-rule', (text, expected) => {
  expect(formatStrength(parseStrength(text))).toBe(expected);
});

test.each([
  ['9', 'strength_total_only'],
  ['1/8/9', 'strength_ambiguous'],
  ['1/5/6', 'strength_ambiguous'],
  ['01.02.2006', 'strength_is_date'],
  ['0/0/0/0', 'strength_empty'],
  ['1/2/6/10', 'strength_total_mismatch'],
  ['0/0/1000', 'strength_out_of_range'],
  ['1/-2/6', 'strength_out_of_range'],
  ['1/2/6/9/9', 'strength_format'],
  ...[
    '1/2/2006',
    '01/02/06',
    '1/2/06',
    '2006-02-01',
    '01. Aug',
    '8-Jan',
    'Jan 21',
    '1.8.',
    '01:08:00',
    '38749',
  ].map((text) => [text, 'strength_is_date']),
  ...['6-9', '6 - 9', '1/8 + 2', '1,5', '1/2/', 'Gruppe', '1//6/7'].map((text) => [text, 'strength_format']),
  [' ', 'strength_empty'],
])('refuses %j with %s @req:strength-rule', (text, code) => {
  expect(() => parseStrength(text)).toThrow(expect.objectContaining({ name: 'AppError', code }));
});

test('parses every strength that the steppers can format', () => {
  const countArbitrary = fc.oneof(fc.nat(9), fc.nat(999));
  fc.assert(
    fc.property(
      fc.record({ leaders: countArbitrary, subleaders: countArbitrary, crew: countArbitrary }),
      (strength) => {
        fc.pre(Object.values(strength).some(Boolean));
        expect(parseStrength(formatStrengthInput(strength))).toEqual(strength);
      },
    ),
    { seed: 7, numRuns: 2000, examples: [[{ leaders: 1, subleaders: 8, crew: 9 }]] },
  );
});
