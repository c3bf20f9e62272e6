import { defineDeviceValue, type DeviceValue } from '../device-values/device-values';

/** True from the logging of a transfer until its file has been written. */
export function getIsFilePendingValue(deploymentId: string): DeviceValue<true> {
  return defineDeviceValue(`is_transfer_file_pending.${deploymentId}`);
}
