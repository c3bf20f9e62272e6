import { expect, test } from 'vitest';
import { createDraftEdits, pickEditedValues, readEditDraft } from './edit-draft';

const BASE = { values: { strength: '0/1/21', notes: '', callsign: 'Heros 1' }, seq: 4 };
const VALUES_AFTER_SPLIT = { ...BASE.values, strength: '0/1/13' };

test('a draft restores only the fields whose stored value is unchanged', () => {
  const edits = createDraftEdits({ strength: '0/1/20', notes: 'Pump' }, BASE, {});

  expect(readEditDraft({ edits }, BASE.values).currentValues).toEqual({ strength: '0/1/20', notes: 'Pump' });
  expect(readEditDraft({ edits }, VALUES_AFTER_SPLIT)).toEqual({
    currentValues: { notes: 'Pump' },
    outdatedEdits: { strength: { value: '0/1/20', base_value: '0/1/21', base_seq: 4 } },
  });
});

test('an outdated value keeps its base_seq, and an edited one takes the current one', () => {
  const outdatedEdits = createDraftEdits({ strength: '0/1/20' }, BASE, {});
  const base = { values: VALUES_AFTER_SPLIT, seq: 9 };

  expect(createDraftEdits({ strength: '0/1/20' }, base, outdatedEdits).strength.base_seq).toBe(4);
  expect(createDraftEdits({ strength: '0/1/12' }, base, outdatedEdits).strength.base_seq).toBe(9);
});

test('a draft of release 0.2.0 is retained, but never restored without confirmation', () => {
  expect(readEditDraft({ strength: '0/1/20', callsign: 'Heros 1' }, VALUES_AFTER_SPLIT)).toEqual({
    currentValues: {},
    outdatedEdits: { strength: { value: '0/1/20', base_seq: 0 } },
  });
});

test('a prefilled time is not edited by opening the form again', () => {
  const createValues = (typedAt) => ({ due_at: { text: '14:00', typedAt, direction: 'due' } });
  expect(
    pickEditedValues(createValues('2025-03-14T12:05:00Z'), createValues('2025-03-14T12:00:00Z')),
  ).toEqual({});
});
