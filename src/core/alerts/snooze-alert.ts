import type { SnoozeTimes } from '../../domain/alerts/active-alerts';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';

const snoozeTimesValue = defineDeviceValue<SnoozeTimes>('alert_snooze_times');

export async function getSnoozeTimes(reader: DatabaseReader): Promise<SnoozeTimes> {
  return (await snoozeTimesValue.read(reader)) ?? {};
}

/** Stored, so that unlocking does not bring a postponed alert back early. */
export function snoozeAlert(context: CoreContext, alertKey: string): Promise<void> {
  return context.runTransaction(['device_values'], async (transaction) => {
    const nowMs = context.ports.clock.getNow().getTime();
    await snoozeTimesValue.write(transaction, { ...(await getSnoozeTimes(transaction)), [alertKey]: nowMs });
  });
}
