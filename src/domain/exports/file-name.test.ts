import { expect, test } from 'vitest';
import { buildFileStem } from './file-name';

test.each([
  ['../Übung: "Süd" 1/44?', 'Übung-Süd-1-44_'],
  ['🚒', ''],
  ['洪'.repeat(200), `${'洪'.repeat(26)}_`],
])('a file name holds only letters and digits of a bounded length (%#)', (name, expectedPrefix) => {
  expect(buildFileStem(name, '2025-03-14T15:30:00+01:00', 'Force overview')).toBe(
    `${expectedPrefix}2025-03-14_1530_Force-overview`,
  );
});
