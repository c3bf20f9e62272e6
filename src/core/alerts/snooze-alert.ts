import { listDueAlerts, type Snoozes } from '../../domain/alerts/active-alerts';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';
import { listDeadlines } from './list-deadlines';

const snoozesValue = defineDeviceValue<Snoozes>('alert_snoozes');

export async function getSnoozes(reader: DatabaseReader): Promise<Snoozes> {
  return (await snoozesValue.read(reader)) ?? {};
}

/** Persists the snooze of `alertKey`, so that an unlock does not reactivate the alert. */
export function snoozeAlert(context: CoreContext, alertKey: string): Promise<void> {
  return context.runTransaction(['device_values'], async (transaction) => {
    const now = context.ports.clock.getNow();
    const alert = listDueAlerts(await listDeadlines(transaction, now), now).find(
      ({ key }) => key === alertKey,
    );
    const snooze = { snoozedMs: now.getTime(), deadlineIds: alert?.deadlineIds ?? [] };
    await snoozesValue.write(transaction, { ...(await getSnoozes(transaction)), [alertKey]: snooze });
  });
}
