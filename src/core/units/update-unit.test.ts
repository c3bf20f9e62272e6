import { expect, test } from 'vitest';
import { runInCommandScope } from '../../../test/support/commands';
import { buildFieldError, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { toUnitDetailsInput } from '../../domain/units/unit-schemas';

test('"Heros 22/15" edited to "Heros 22/51" stays one unit with its arrival @req:automatic-entries', async () => {
  const scenario = await createUnitScenario();
  const unit = await scenario.checkInTestUnit({
    org: 'THW',
    callsign: 'Heros 22/15',
    vehicle: 'GKW',
    crew: 5,
  });
  scenario.setTime('13:00');
  await scenario.updateUnit(unit.id, { callsign: 'Heros 22/51', crew: 8 });

  expect((await scenario.listUnits({ status: 'all' })).units).toEqual([
    { ...unit, callsign: 'Heros 22/51', crew: 8 },
  ]);
  expect((await scenario.getLastEntry()).text).toBe(
    'Callsign: Heros 22/15 → Heros 22/51 · Strength: 0/1/5/6 → 0/1/8/9 · applies retroactively from 2025-03-14 12:00',
  );
});

test('0/1/80 corrected to 0/1/8 after ten hours gives 90 person-hours and a peak of 9', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ crew: 80 });
  scenario.setTime('22:00');
  await scenario.updateUnit(id, { crew: 8, mode: 'correction' });

  expect(await scenario.getPersonHours(id)).toBe(90);
  expect((await scenario.getUnitHistory(id)).strengthPeriods).toMatchObject([
    { strength: { subleaders: 1, crew: 8 } },
  ]);
});

test('a change counts from its time, which can be corrected in both directions', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit();
  scenario.setTime('22:00');

  const { seqs } = await scenario.updateUnit(id, { crew: 4, occurred_at: toTestTime('16:00') });
  const correctChange = (time, values) =>
    scenario.executeCommand('correctFacts', {
      facts: [{ unit_id: id, seq: seqs[0], attribute: 'force' }],
      valid_from: toTestTime(time),
      ...values,
    });
  expect(await scenario.getPersonHours(id)).toBe(4 * 9 + 6 * 5);
  await scenario.updateUnit(id, { crew: 3 });
  expect(await scenario.getPersonHours(id)).toBe(4 * 9 + 6 * 4);
  await correctChange('20:00');
  expect(await scenario.getPersonHours(id)).toBe(8 * 9 + 2 * 4);
  await correctChange('21:00', { strength: { leaders: 0, subleaders: 1, crew: 1 } });
  expect(await scenario.getPersonHours(id)).toBe(9 * 9 + 1 * 2);
  await correctChange('12:00');
  expect(await scenario.getPersonHours(id)).toBe(10 * 2);
});

test('one edit can correct the arrival and the strength together', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ crew: 80 });
  await scenario.updateUnit(id, { crew: 8, checked_in_at: toTestTime('11:00') });
  const unit = await scenario.updateUnit(id, { checked_in_at: toTestTime('10:00') });

  expect(unit.status_since).toBe(toTestTime('10:00'));
  expect(await scenario.getPersonHours(id)).toBe(2 * 9);
});

test('an earlier arrival extends the state of the check-in, not a change made in the same second', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit();
  await scenario.changeUnitStatus({ unit_ids: [id], status: 'deployed' });
  await scenario.updateUnit(id, { crew: 2, mode: 'change' });
  scenario.setTime('13:00');
  await scenario.updateUnit(id, { checked_in_at: toTestTime('11:00') });

  expect(await scenario.listStatusStarts(id)).toEqual(['11:00 resting', '12:00 deployed']);
  expect(await scenario.getPersonHours(id)).toBe(9 + 3);
  await expect(scenario.updateUnit(id, { checked_in_at: toTestTime('12:30') })).rejects.toMatchObject(
    buildFieldError('checked_in_at', 'arrival_after_change'),
  );
});

test('the arrival and the departure can be corrected together', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit();
  scenario.setTime('18:00');
  await scenario.checkOutUnits({ unit_ids: [id] });

  await expect(scenario.updateUnit(id, { checked_out_at: toTestTime('11:00') })).rejects.toMatchObject(
    buildFieldError('checked_out_at', 'time_before_arrival'),
  );
  await scenario.updateUnit(id, { checked_in_at: toTestTime('09:00'), checked_out_at: toTestTime('11:00') });
  expect(await scenario.getPersonHours(id)).toBe(18);
});

test('another strength is neither a correction nor a change until the user confirms the mode', async () => {
  const scenario = await createUnitScenario();
  const [unit_id] = await scenario.checkInTestUnits(1);
  scenario.setTime('14:00');
  await expect(scenario.executeCommand('updateUnit', { unit_id, crew: 4 })).rejects.toMatchObject({
    parameters: { reason: 'edit_mode' },
  });
  await scenario.updateUnit(unit_id, { crew: 4 }, { confirmations: ['edit_mode:change'] });
  expect(await scenario.getPersonHours(unit_id)).toBe(18);
});

test('an edit that began before a split keeps the split, or conflicts with it', async () => {
  const scenario = await createUnitScenario();
  const { id, seqs } = await scenario.checkInTestUnit({ crew: 21 });
  const options = { base_seq: seqs[0] };
  const split = await scenario.splitUnit(id, { leaders: 0, subleaders: 0, crew: 8 });

  expect(await scenario.updateUnit(id, { plate: 'AW-1' }, options)).toMatchObject({ crew: 13 });
  await expect(scenario.updateUnit(id, { crew: 20 }, options)).rejects.toMatchObject({
    code: 'edit_conflict',
    parameters: { seq: split.seqs[0], stored_value: '0/1/13/14', edited_value: '0/1/20/21' },
  });

  const answerConflict = (answer) =>
    scenario.updateUnit(
      id,
      { crew: 20, notes: 'Pump', mode: 'change' },
      { ...options, confirmations: [`edit_conflict.strength:${answer}`] },
    );
  expect(await answerConflict('keep_stored')).toMatchObject({ crew: 13, notes: 'Pump' });
  expect(await answerConflict('overwrite')).toMatchObject({ crew: 20 });
});

test('stored values that input rules would now change or reject are not modified', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit();
  const type = 'x'.repeat(250);
  const field_values = {
    contact_phone: '\u202a0171 1234567\u202c',
    vehicles: [{ type, plate: '', is_trailer: false }],
  };
  const event = { type: 'unit_corrected', changes: [{ entity_type: 'unit', entity_id: id, field_values }] };
  await runInCommandScope(scenario.context, scenario.deploymentId, (scope) =>
    scope.appendLogEntry({ subject: 'Edit', text: '', event }),
  );

  const input = { ...toUnitDetailsInput(await scenario.getUnit(id)), callsign: 'Florian 1' };
  await scenario.updateUnit(id, input);
  expect((await scenario.getLastEntry()).text).toBe('Callsign: – → Florian 1');
  expect((await scenario.updateUnit(id, { ...input, plate: 'AW-1' })).vehicles).toMatchObject([
    { type, plate: 'AW-1' },
  ]);
});

test('names a changed personal field without its values, and logs no unchanged unit', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ contact_name: 'Mara Test' });
  await scenario.updateUnit(id, { contact_name: 'Jonas Probe', notes: 'Ask Jonas' });
  const entry = await scenario.getLastEntry();

  expect(entry.text).toBe('Contact changed · Notes changed');
  expect(JSON.stringify(entry)).not.toMatch(/Mara|Jonas/);
  await scenario.updateUnit(id, { contact_name: ' Jonas  Probe ' });
  expect(await scenario.getLastEntry()).toEqual(entry);
});

test('an unchanged organization keeps its recorded name after a renaming', async () => {
  const scenario = await createUnitScenario();
  const { id, org_id } = await scenario.checkInTestUnit({ org: 'Water Board' });
  await scenario.context.runTransaction([], (transaction) =>
    transaction.updateTable('organizations').set({ name: 'Dike Board' }).execute(),
  );

  expect(await scenario.updateUnit(id, { org: 'Water Board', crew: 2 })).toMatchObject({
    org_id,
    org_name: 'Water Board',
  });
  expect(await scenario.updateUnit(id, { org: 'Dike Board' })).toMatchObject({
    org_id,
    org_name: 'Dike Board',
  });
});

test('requires a confirmation for a new duplicate once @req:duplicate-check', async () => {
  const scenario = await createUnitScenario();
  await scenario.checkInTestUnit({ plate: 'ABC123' });
  const { id } = await scenario.checkInTestUnit({ plate: 'XYZ9' });

  await expect(scenario.updateUnit(id, { plate: 'abc-123' })).rejects.toMatchObject({
    code: 'duplicate_unit',
  });
  await scenario.updateUnit(id, { plate: 'abc-123', confirm_duplicate: true });
  expect(await scenario.updateUnit(id, { callsign: 'Florian 2' })).toMatchObject({ callsign: 'Florian 2' });
});

test('two stays of one unit cannot overlap, which would count its hours twice', async () => {
  const scenario = await createUnitScenario();
  const { id: previousUnitId } = await scenario.checkInTestUnit();
  scenario.setTime('18:00');
  await scenario.checkOutUnits({ unit_ids: [previousUnitId], occurred_at: toTestTime('14:00') });
  const checkInAgainAt = (time) =>
    scenario.checkInTestUnit({ occurred_at: toTestTime(time), previous_unit_id: previousUnitId });

  await expect(checkInAgainAt('13:00')).rejects.toMatchObject(
    buildFieldError('occurred_at', 'stays_overlap'),
  );
  const { id } = await checkInAgainAt('15:00');
  await expect(scenario.updateUnit(id, { checked_in_at: toTestTime('13:59') })).rejects.toMatchObject(
    buildFieldError('checked_in_at', 'stays_overlap'),
  );
  await expect(
    scenario.updateUnit(previousUnitId, { checked_out_at: toTestTime('15:01') }),
  ).rejects.toMatchObject(buildFieldError('checked_out_at', 'stays_overlap'));
  await scenario.updateUnit(previousUnitId, { checked_out_at: toTestTime('15:00') });
  expect((await scenario.getPersonHours(previousUnitId)) + (await scenario.getPersonHours(id))).toBe(6 * 9);
});
