import { expect, test } from 'vitest';
import { listPhoneNumbers } from './phone-numbers';

test.each([
  ['0171 / 123 45-67 (privat)', ['01711234567']],
  ['+49 (0)171 1234567', ['+491711234567']],
  ['(0171) 1234567', ['01711234567']],
  ['\u202a+1 (555) 010\u20110199\u202c', ['+15550100199']],
  ['0171 1234567, 02642 1234', ['01711234567', '026421234']],
  ['0171/1234567 / 0172/7654321', ['01711234567', '01727654321']],
  ['555-010-0199 / 555-010-0198', ['5550100199', '5550100198']],
  ['über Funk, Kanal 31', []],
])('%s is dialled as %j', (fieldText, expectedDialStrings) => {
  expect(listPhoneNumbers(fieldText).map(({ dialString }) => dialString)).toEqual(expectedDialStrings);
});
