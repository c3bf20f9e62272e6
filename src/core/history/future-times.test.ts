import { expect, test } from 'vitest';
import { readForceTotals } from '../../../test/support/export-files';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { listActiveAlerts } from '../../domain/alerts/active-alerts';
import { listDeadlines } from '../alerts/list-deadlines';
import { findLastReport } from '../situation-reports/find-last-report';
import { listFutureEntries } from './future-times';

/** After a check-in at 12:00, the clock is a year ahead for a second one, its task and a report. It then reads 12:00 again. */
async function createClockFault() {
  const scenario = await createUnitScenario();
  const { context, deploymentId, clock } = scenario;
  const [firstId] = await scenario.checkInTestUnits(1);
  clock.setNow('2026-03-14T12:00:00+01:00');
  const task = await scenario.createTask({ title: 'Dike', unit_ids: await scenario.checkInTestUnits(1) });
  await scenario.executeCommand('fileSituationReport', {});
  scenario.setTime('12:00');
  await scenario.assignUnits(task.id, { unit_ids: [firstId] });
  return {
    ...scenario,
    firstId,
    task,
    listFutureEntries: () => listFutureEntries(context.database, deploymentId, clock.getNow()),
  };
}

test('times in the future suppress no alert', async () => {
  const { context, clock, setTime } = await createClockFault();
  setTime('16:00');
  expect(
    listActiveAlerts(await listDeadlines(context.database, clock.getNow()), {}, clock.getNow()),
  ).toMatchObject([{ kind: 'report' }, { kind: 'deployment_time', dueCount: 2 }]);
});

test('times in the future move no other unit, and archiving waits until they are re-dated', async () => {
  const scenario = await createClockFault();
  scenario.setTime('13:00');
  await scenario.completeTask(scenario.task.id);
  scenario.setTime('14:00');
  expect(await scenario.getDeployedMinutes(scenario.firstId)).toBe(60);
  await expect(scenario.executeCommand('archiveDeployment', {})).rejects.toMatchObject({
    code: 'future_times_exist',
    parameters: { seq: 3 },
  });

  const times = (await scenario.listFutureEntries()).map(({ seq, suggestedTime }) => ({
    seq,
    occurred_at: suggestedTime,
  }));
  expect(times.map(({ seq }) => seq)).toEqual([3, 4, 5, 7]);
  await scenario.executeCommand('redateEntries', { times });
  expect(await scenario.listFutureEntries()).toEqual([]);
  expect(await findLastReport(scenario.context.database, scenario.deploymentId)).toMatchObject({
    occurred_at: toTestTime('12:00'),
  });
  expect(await scenario.getTask(scenario.task.id)).toMatchObject({
    created_at: toTestTime('12:00'),
    done_at: toTestTime('13:00'),
  });
  await scenario.executeCommand('archiveDeployment', {});
  expect((await readForceTotals(scenario)).personMin).toBe(36 * 60);
});

test('re-dating can be reverted and repeated with other times', async () => {
  const scenario = await createClockFault();
  scenario.setTime('14:00');
  const redateEntries = async (time) =>
    scenario.executeCommand('redateEntries', {
      times: (await scenario.listFutureEntries()).map(({ seq }) => ({ seq, occurred_at: toTestTime(time) })),
    });
  const getReportTime = async () =>
    (await findLastReport(scenario.context.database, scenario.deploymentId)).occurred_at;
  await scenario.revertEntries(await redateEntries('11:00'));
  expect(await getReportTime()).toBe('2026-03-14T12:00:00+01:00');
  await expect(scenario.executeCommand('archiveDeployment', {})).rejects.toMatchObject({
    code: 'future_times_exist',
  });
  await redateEntries('12:00');
  expect(await getReportTime()).toBe(toTestTime('12:00'));
  await scenario.executeCommand('archiveDeployment', {});
  expect(await scenario.getTask(scenario.task.id)).toMatchObject({ created_at: toTestTime('12:00') });
  expect((await readForceTotals(scenario)).personMin).toBe(36 * 60);
});

test('archiving requires a confirmation for an arrival that a clock a year behind recorded', async () => {
  const scenario = await createUnitScenario();
  scenario.clock.setNow('2024-03-14T12:00:00+01:00');
  const { id } = await scenario.checkInTestUnit();
  scenario.setTime('14:00');
  await expect(scenario.executeCommand('archiveDeployment', {})).rejects.toMatchObject({
    parameters: { reason: 'arrival_before_start', unit_number: 1 },
  });
  await scenario.updateUnit(id, { checked_in_at: toTestTime('12:00') });
  await scenario.executeCommand('archiveDeployment', {});
  expect((await readForceTotals(scenario)).personMin).toBe(18 * 60);
});
