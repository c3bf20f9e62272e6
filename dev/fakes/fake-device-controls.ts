import type { DeviceControls } from '../../src/core/ports/device-controls';

export const fakeDeviceControls: DeviceControls = {
  setKeepAwake: () => undefined,
  protectScreen: () => undefined,
  isTimeZoneOutdated: () => false,
  setColorScheme: () => undefined,
  setNavigationBarScheme: () => undefined,
  openSystemSettings: () => undefined,
  openDialer: () => undefined,
  playHaptic: () => undefined,
};
