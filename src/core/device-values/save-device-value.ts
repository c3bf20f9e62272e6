import type { CoreContext } from '../context';
import type { DeviceValue } from './device-values';

/** Writes `value` in a separate transaction. */
export function saveDeviceValue<Value>(
  context: CoreContext,
  deviceValue: DeviceValue<Value>,
  value: Value | null,
): Promise<void> {
  return context.runTransaction(['device_values'], (transaction) => deviceValue.write(transaction, value));
}
