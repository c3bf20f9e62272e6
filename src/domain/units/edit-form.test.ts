import { expect, test } from 'vitest';
import { createEditFormValues, toUnitEditInput } from './edit-form';

test('an edit validates only the edited fields, and presumes no mode', () => {
  const unit = { org_name: 'THW', leaders: 0, subleaders: 1, crew: 3, vehicles: [], vegetarian_count: 9 };
  const toInput = (edits) => toUnitEditInput(unit, { ...createEditFormValues(unit), ...edits });

  expect(toInput({ callsign: 'Heros 1' })).toMatchObject({ callsign: 'Heros 1' });
  expect(() => toInput({ vegetarian_count: '8' })).toThrow('vegetarian_count');
  expect(toInput({ strength: '0/1/2' }).mode).toBeUndefined();
});
