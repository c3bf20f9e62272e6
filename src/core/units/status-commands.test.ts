import { expect, test } from 'vitest';
import { buildFieldError, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { parseTimestamp } from '../../domain/time/parse-timestamp';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { getTimeInStatusMs } from '../../domain/units/unit-state';

test('a unit entered at 14:20 as arrived at 13:50 has waited 30 minutes @req:unit-status', async () => {
  const scenario = await createUnitScenario();
  scenario.setTime('14:20');
  const now = scenario.clock.getNow();
  const unit = await scenario.checkInTestUnit({ occurred_at: parseTimestamp('1350', now) });

  expect(getTimeInStatusMs(unit, now)).toBe(30 * MINUTE_MS);
  expect(await scenario.getLastEntry()).toMatchObject({
    occurred_at: toTestTime('13:50'),
    ts: toTestTime('14:20'),
  });
});

test('"rest until 0600", typed at 22:00, keeps the unit unavailable until morning @req:unit-status', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.setTime('22:00');
  await scenario.setRestPeriod({
    unit_ids,
    rest_until: parseTimestamp('0600', scenario.clock.getNow(), 'future'),
  });

  scenario.clock.setNow('2025-03-15T05:59:59+01:00');
  expect((await scenario.listUnits({ status: 'available' })).units).toEqual([]);
  scenario.clock.setNow('2025-03-15T06:00:00+01:00');
  expect((await scenario.listUnits({ status: 'available' })).units).toMatchObject([
    { status_since: toTestTime('12:00') },
  ]);
});

test('a batch keeps the timer of a unit that already has the status @req:unit-status @req:automatic-entries', async () => {
  const scenario = await createUnitScenario({ language: 'de' });
  const unit_ids = await scenario.checkInTestUnits(3);
  await scenario.changeUnitStatus({ unit_ids: [unit_ids[0]], status: 'deployed' });
  scenario.setTime('13:00');
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed', occurred_at: toTestTime('12:40') });

  expect(await Promise.all(unit_ids.map(scenario.getDeployedMinutes))).toEqual([60, 20, 20]);
  expect(await scenario.getLastEntry()).toMatchObject({
    subject: 'Statuswechsel: 2\u00a0Einheiten',
    text: '#2 Feuerwehr · In Ruhe → Im Einsatz\n#3 Feuerwehr · In Ruhe → Im Einsatz',
  });
  expect(await scenario.changeUnitStatus({ unit_ids, status: 'deployed' })).toEqual({
    seqs: [],
    entity_ids: [],
  });
});

test('refuses a time before the arrival, and sorts a typed time after a change in its minute', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.clock.setNow('2025-03-14T13:00:40+01:00');
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  scenario.setTime('14:00');
  const setRestingAt = (time) =>
    scenario.changeUnitStatus({ unit_ids, status: 'resting', occurred_at: toTestTime(time) });

  await expect(setRestingAt('11:59')).rejects.toMatchObject(
    buildFieldError('occurred_at', 'time_before_arrival'),
  );
  await setRestingAt('13:00');
  expect(await scenario.getUnit(unit_ids[0])).toMatchObject({ status_since: '2025-03-14T13:00:40+01:00' });
});

test('after a clock that ran ahead is corrected, timers follow the new clock', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.clock.setNow('2030-01-01T00:00:00Z');
  await scenario.changeUnitStatus({ unit_ids, status: 'not_operational' });
  unit_ids.push((await scenario.checkInTestUnit()).id);
  scenario.setTime('13:00');
  await scenario.changeUnitStatus(
    { unit_ids, status: 'deployed' },
    { confirmations: ['unit_not_operational'] },
  );
  scenario.setTime('17:00');

  expect(await scenario.listStatusStarts(unit_ids[0])).toEqual(['12:00 resting', '13:00 deployed']);
  expect((await scenario.listUnits({ status: 'overdue' })).totalCount).toBe(2);
});

test('a clock that was reset to before the arrival blocks no command and erases no period', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  scenario.setTime('14:00');
  await scenario.changeUnitStatus({ unit_ids, status: 'resting' });
  scenario.clock.setNow('2000-01-01T00:00:00Z');
  await scenario.changeUnitStatus({ unit_ids, status: 'not_operational' });
  await scenario.checkOutUnits({ unit_ids });

  expect(await scenario.getDeployedMinutes(unit_ids[0])).toBe(120);
  expect(await scenario.getPersonHours(unit_ids[0])).toBe(18);
});
