import { expect, test } from 'vitest';
import { searchGateUnits } from './search-gate-units';

test('the gate finds a unit by category and long vehicle name, in both languages', () => {
  const units = ['HLF 20', 'Anh SwPu', 'GKW'].map((type, index) => ({
    unit_number: index + 1,
    state: 'resting',
    vehicles: [{ type, plate: '' }],
  }));
  const view = { units, findTask: () => undefined };
  const unitNumbers = ['engine', 'Pumpe', 'Gerätekraftwagen'].map((query) =>
    searchGateUnits(view, query).map((unit) => unit.unit_number),
  );
  expect(unitNumbers).toEqual([[1], [2], [3]]);
});
