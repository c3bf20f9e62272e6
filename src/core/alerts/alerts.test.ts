import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addLogEntry,
  archiveDeployment,
  changeUnitStatus,
  correctLogEntry,
  createDeployment,
  fileSituationReport,
} from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { listActiveAlerts } from '../../domain/alerts/active-alerts';
import { formatTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { updateSettings } from '../settings/settings';
import { listDeadlines } from './list-deadlines';
import { getNotificationStatus, requestNotificationPermission } from './notification-permission';
import { getSnoozes, snoozeAlert } from './snooze-alert';
import { startAlerts } from './start-alerts';

async function createAlertEnvironment() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, ports } = environment;
  const scheduler = ports.notificationScheduler;
  const stopAlerts = startAlerts(context);
  onTestFinished(stopAlerts);
  return {
    ...environment,
    scheduler,
    stopAlerts,
    async listTriggerTimes(kind) {
      await context.waitUntilIdle();
      return [...scheduler.notificationsById.values()]
        .filter(({ id }) => id.includes(kind))
        .sort((first, second) => first.triggerAt - second.triggerAt)
        .map(({ triggerAt }) => formatTime(toTimestamp(triggerAt)));
    },
    async listAlerts() {
      return listActiveAlerts(
        await listDeadlines(context.database, clock.getNow()),
        await getSnoozes(context.database),
        clock.getNow(),
      );
    },
    async deployUnit(input) {
      const unit = await environment.checkInTestUnit(input);
      await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'deployed' });
      return unit;
    },
  };
}

describe('notifications', () => {
  test('@req:notifications @req:situation-report repeat, and follow a report and the interval but no correction', async () => {
    const { context, deploymentId, clock, listTriggerTimes } = await createAlertEnvironment();
    expect((await listTriggerTimes('report')).slice(0, 5)).toEqual([
      '13:00',
      '13:05',
      '13:15',
      '14:00',
      '15:00',
    ]);
    clock.advanceMinutes(20);
    await fileSituationReport(context, deploymentId);
    clock.advanceMinutes(5);
    await correctLogEntry(context, deploymentId, 2, { text: 'Wrong recipient' });
    expect((await listTriggerTimes('report'))[0]).toBe('13:20');
    await updateSettings(context, { report_interval_min: 10 });
    expect((await listTriggerTimes('report')).slice(0, 4)).toEqual(['12:30', '12:35', '12:40', '12:50']);
  });

  test('@req:notifications warn of the deployment time without any typed text, until the unit returns', async () => {
    const { context, deploymentId, scheduler, deployUnit, listTriggerTimes } = await createAlertEnvironment();
    const unit = await deployUnit({ callsign: 'Florian 1', contact_name: 'Mara Test' });
    expect((await listTriggerTimes('deployment_time')).slice(0, 2)).toEqual(['16:00', '17:00']);
    expect(JSON.stringify([...scheduler.notificationsById])).not.toMatch(/Florian|Mara|Alex|Flood/);
    await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'resting' });
    expect(await listTriggerTimes('deployment_time')).toEqual([]);
  });

  test('@req:notifications stay scheduled after a lock, including those of a command that was still running', async () => {
    const { context, deploymentId, clock, stopAlerts, listTriggerTimes } = await createAlertEnvironment();
    await context.waitUntilIdle();
    clock.advanceMinutes(20);
    const pendingCommand = fileSituationReport(context, deploymentId);
    stopAlerts();
    await Promise.all([pendingCommand, context.close()]);
    expect((await listTriggerTimes('report'))[0]).toBe('13:20');
  });

  test('stay below the iOS limit of 64, nearest first', async () => {
    const { context, clock, scheduler, deployUnit, listTriggerTimes } = await createAlertEnvironment();
    for (let index = 0; index < 35; index++) {
      await deployUnit();
      clock.advanceMinutes(1);
    }
    await createDeployment(context, { name: 'Storm' });
    expect((await listTriggerTimes('deployment_time')).slice(0, 2)).toEqual(['16:00', '16:01']);
    expect(await listTriggerTimes('report')).toEqual(expect.arrayContaining(['13:00', '13:35']));
    expect(scheduler.notificationsById.size).toBe(60);
  });

  test('an unrelated change schedules nothing, and archiving cancels only the alerts', async () => {
    const { context, deploymentId, scheduler } = await createAlertEnvironment();
    await scheduler.scheduleNotification({ id: 'other', title: '', body: '', triggerAt: null });
    await context.waitUntilIdle();
    const scheduleSpy = vi.spyOn(scheduler, 'scheduleNotification');
    await addLogEntry(context, deploymentId, { text: 'Road closed' });
    await archiveDeployment(context, deploymentId, {});
    await context.waitUntilIdle();
    expect(scheduleSpy).not.toHaveBeenCalled();
    expect(await scheduler.listScheduledIds()).toEqual(['other']);
  });

  test('are scheduled once the permission is granted, and after a failure of the scheduler', async () => {
    const { context, deploymentId, scheduler, listTriggerTimes } = await createAlertEnvironment();
    const permission = { isGranted: false, isExact: false };
    scheduler.getPermission = async () => ({ ...permission });
    scheduler.requestPermission = async () => void (permission.isGranted = true);
    scheduler.requestExactAlarms = async () => void (permission.isExact = true);
    await addLogEntry(context, deploymentId, { text: 'Road closed' });
    expect(await listTriggerTimes('report')).toEqual([]);

    vi.spyOn(scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('Scheduling failed'));
    await requestNotificationPermission(context);
    await context.waitUntilIdle();
    expect(await getNotificationStatus(context)).toEqual({
      isGranted: true,
      isExact: false,
      isOfferAnswered: false,
    });
    await requestNotificationPermission(context);
    expect(await getNotificationStatus(context)).toEqual({
      isGranted: true,
      isExact: true,
      isOfferAnswered: true,
    });
    expect(await listTriggerTimes('report')).toHaveLength(30);
  });
});

describe('in-app alerts', () => {
  test('@req:situation-report the report alert returns after each snooze until a report is filed', async () => {
    const { context, deploymentId, clock, listAlerts } = await createAlertEnvironment();
    clock.advanceMinutes(59);
    expect(await listAlerts()).toEqual([]);
    clock.advanceMinutes(1);
    const [alert] = await listAlerts();
    await snoozeAlert(context, alert.key);
    clock.advanceMinutes(4);
    expect(await listAlerts()).toEqual([]);
    clock.advanceMinutes(1);
    expect(await listAlerts()).toMatchObject([{ kind: 'report' }]);
    await fileSituationReport(context, deploymentId);
    expect(await listAlerts()).toEqual([]);
  });

  test('a snoozed deployment-time alert returns when another unit reaches the limit', async () => {
    const { context, clock, deployUnit, listAlerts } = await createAlertEnvironment();
    await updateSettings(context, { deploy_warn_min: 30 });
    await deployUnit();
    clock.advanceMinutes(10);
    await deployUnit();
    clock.advanceMinutes(20);
    await snoozeAlert(context, (await listAlerts())[0].key);
    expect(await listAlerts()).toEqual([]);
    clock.advanceMinutes(10);
    expect(await listAlerts()).toMatchObject([{ kind: 'deployment_time', dueCount: 2 }]);
  });
});
