import { describe, expect, test } from 'vitest';
import { createTask } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { listActiveAlerts } from '../../domain/alerts/active-alerts';
import { planNotifications } from '../../domain/alerts/plan-notifications';
import { MINUTE_MS, toTimestamp } from '../../domain/time/timestamp';
import { createCommandExecutor } from '../commands/execute-command';
import { describeRequest } from '../situation-reports/dispatch-lines';
import { listOpenRequests } from '../tasks/pending-tasks';
import { listDueReliefs, listDueTasks } from './list-alert-subjects';
import { listDeadlines } from './list-deadlines';
import { getSnoozes, snoozeAlert } from './snooze-alert';

async function createEnvironment() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  return {
    ...environment,
    executeCommand: createCommandExecutor(context, deploymentId),
    addTask: (input) => createTask(context, deploymentId, { title: 'Pumps', ...input }),
    checkInVehicle: async (vehicle) => (await checkInTestUnit({ vehicle })).id,
    getTimeAfter: (minuteCount) => toTimestamp(clock.getNow().getTime() + minuteCount * MINUTE_MS),
    async listAlertKinds() {
      const deadlines = await listDeadlines(context.database, clock.getNow());
      const alerts = listActiveAlerts(deadlines, await getSnoozes(context.database), clock.getNow());
      return alerts.map(({ kind }) => kind).filter((kind) => kind !== 'report');
    },
  };
}

describe('task alerts', () => {
  test('a reservation alerts as a departure, then as a request until enough units were sent', async () => {
    const { clock, executeCommand, addTask, checkInVehicle, getTimeAfter, listAlertKinds } =
      await createEnvironment();
    const reserved_unit_ids = [await checkInVehicle('TSA')];
    const task = await addTask({ due_at: getTimeAfter(60), required_count: 2, reserved_unit_ids });
    clock.advanceMinutes(59);
    expect(await listAlertKinds()).toEqual([]);
    clock.advanceMinutes(1);
    expect(await listAlertKinds()).toEqual(['departure']);
    await executeCommand('dispatchUnits', { task_id: task.id });
    expect(await listAlertKinds()).toEqual(['request']);
    await executeCommand('assignUnits', { task_id: task.id, unit_ids: [await checkInVehicle('TSA')] });
    expect(await listAlertKinds()).toEqual([]);
    await executeCommand('releaseUnits', { task_id: task.id, unit_ids: reserved_unit_ids });
    expect(await listAlertKinds()).toEqual([]);
  });

  test('a request alerts once for each matching unit that checks in, returns or ends its rest', async () => {
    const { context, deploymentId, clock, executeCommand, addTask, checkInVehicle, listAlertKinds } =
      await createEnvironment();
    async function expectAndSnoozeMatch() {
      expect(await listAlertKinds()).toEqual(['request_match']);
      await snoozeAlert(context, `request_match:${deploymentId}`);
      clock.advanceMinutes(45);
      expect(await listAlertKinds()).toEqual([]);
    }
    const unit_ids = [await checkInVehicle('Bagger'), await checkInVehicle('Radlader')];
    const { id: task_id } = await addTask({ unit_ids });
    await addTask({ required_category: 'heavy_equipment', required_count: 3 });
    await checkInVehicle('LF 20');
    expect(await listAlertKinds()).toEqual([]);

    await checkInVehicle('Bagger');
    await expectAndSnoozeMatch();
    await executeCommand('releaseUnits', { task_id, unit_ids: [unit_ids[0]] });
    await expectAndSnoozeMatch();
    await executeCommand('releaseUnits', { task_id, unit_ids: [unit_ids[1]], rest_period_min: 30 });
    expect(await listAlertKinds()).toEqual([]);
    clock.advanceMinutes(30);
    await expectAndSnoozeMatch();
  });

  test('a request for a vehicle type matches and counts only that type, in any spelling', async () => {
    const {
      context,
      deploymentId,
      executeCommand,
      addTask,
      checkInTestUnit,
      checkInVehicle,
      listAlertKinds,
    } = await createEnvironment();
    const requirement = { required_category: 'heavy_equipment', required_count: 3 };
    const { id: task_id } = await addTask({ ...requirement, required_vehicle_type: 'Bagger' });
    await checkInVehicle('Gabelstapler');
    expect(await listAlertKinds()).toEqual([]);

    const additional_vehicles = [{ type: 'Kettenbagger' }, { type: 'Stapler' }];
    const unit = await checkInTestUnit({ vehicle: 'Radlader', additional_vehicles });
    expect(await listAlertKinds()).toEqual(['request_match']);
    await executeCommand('assignUnits', { task_id, unit_ids: [unit.id] });
    const [request] = await listOpenRequests(context.database, deploymentId);
    expect(describeRequest(request, 'de')).toMatch(/^2\s×\sBagger$/);
    await expect(addTask({ ...requirement, required_vehicle_type: 'Mara Test' })).rejects.toHaveProperty(
      'fields.required_vehicle_type',
    );
  });

  test('the lists hold exactly the units and tasks that an alert counts', async () => {
    const { context, deploymentId, clock, executeCommand, addTask, checkInVehicle, getTimeAfter } =
      await createEnvironment();
    const [dueId, relievedId] = [await checkInVehicle('GKW'), await checkInVehicle('GKW')];
    await addTask({ unit_ids: [dueId, relievedId], planned_end_at: getTimeAfter(20) });
    await addTask({ unit_ids: [await checkInVehicle('GKW')] });
    const dueTask = await addTask({ due_at: getTimeAfter(10) });
    await addTask({ due_at: getTimeAfter(40) });
    clock.advanceMinutes(30);
    await executeCommand('relieveUnit', {
      unit_id: relievedId,
      relief_unit_ids: [await checkInVehicle('GKW')],
    });

    const target = [context.database, deploymentId, clock.getNow()];
    expect(await listDueReliefs(...target)).toMatchObject([{ unit: { id: dueId } }]);
    expect(await listDueTasks(...target, 'request')).toMatchObject([{ task: { id: dueTask.id } }]);
  });

  test('due tasks get notifications within the limit of 60', async () => {
    const { context, clock, addTask, checkInVehicle, getTimeAfter } = await createEnvironment();
    await addTask({ unit_ids: [await checkInVehicle('TSA')] });
    await addTask({ due_at: getTimeAfter(900), reserved_unit_ids: [await checkInVehicle('TSA')] });
    for (let index = 1; index <= 20; index++) await addTask({ due_at: getTimeAfter(index) });

    const notifications = planNotifications(
      await listDeadlines(context.database, clock.getNow()),
      clock.getNow(),
    );
    expect(notifications).toHaveLength(60);
    expect(notifications).toContainEqual({ kind: 'request', triggerMs: Date.parse(getTimeAfter(1)) });
    expect(notifications).toContainEqual({ kind: 'departure', triggerMs: Date.parse(getTimeAfter(900)) });
  });
});
