import { expect, test } from 'vitest';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import {
  createFactFormValues,
  listCommonFields,
  listDayChoices,
  toFactCorrectionInput,
} from '../../domain/history/fact-form';
import { getRevertState, listEntryFacts } from './entry-changes';

test('an entry about several units lists those for which it is still in force', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(3);
  const { seqs } = await scenario.checkOutUnits({ unit_ids });
  const target = [scenario.context.database, scenario.deploymentId];
  const revert = await scenario.executeCommand('revertEntries', { seqs, unit_ids: [unit_ids[0]] });

  expect(await getRevertState(...target, seqs[0])).toMatchObject({
    separableUnits: [{ unit_number: 2 }, { unit_number: 3 }],
    revertedBySeqs: revert.seqs,
  });
  expect(await getRevertState(...target, revert.seqs[0])).toMatchObject({
    revertsSeq: seqs[0],
    hasFacts: false,
  });
  expect(listCommonFields(await listEntryFacts(...target, seqs[0]))).toEqual(['valid_from']);
  expect(await getRevertState(...target, 1)).toBeNull();
});

test('the correction form sends only what was edited, so an untouched time keeps its seconds', async () => {
  const scenario = await createUnitScenario();
  scenario.clock.advanceMinutes(0.5);
  const unit = await scenario.checkInTestUnit({ vehicle: 'LF 20' });
  const items = await listEntryFacts(scenario.context.database, scenario.deploymentId, unit.seqs[0]);
  const values = createFactFormValues(items, scenario.clock.getNow(), 'en');
  const saveForm = (edits) =>
    scenario.executeCommand('correctFacts', toFactCorrectionInput(items, { ...values, ...edits }, values));

  expect((await saveForm({})).seqs).toEqual([]);
  await saveForm({ strength: '0 1 5' });
  expect(await scenario.getUnit(unit.id)).toMatchObject({ crew: 5, checked_in_at: unit.checked_in_at });
});

test('a time without a date has two interpretations only if the recorded time is on another day', () => {
  const input = { text: '0930', typedAt: toTestTime('12:00'), direction: 'past' };
  const recordedTime = '2025-03-11T10:00:00+01:00';

  expect(listDayChoices(input, recordedTime)).toEqual(['2025-03-11T09:30:00+01:00', toTestTime('09:30')]);
  expect(listDayChoices({ ...input, text: '2025-03-14 09:30' }, recordedTime)).toEqual([]);
  expect(listDayChoices({ ...input, text: '2130' }, '2025-03-13T22:00:00+01:00')).toEqual([]);
  expect(listDayChoices(input, toTestTime('10:00'))).toEqual([]);
});
