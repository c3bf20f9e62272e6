import { TOKEN_PARAMETER } from '../../domain/lan/lan-api';
import { createApiClient, type SendRequest } from './api-client';
import { createJsonStorage, type JsonStorage } from './json-storage';
import { createServerClock, type ServerClock } from './server-clock';

export interface PageServices {
  token: string;
  sendRequest: SendRequest;
  /** Shared by the tabs of one address. */
  deviceStorage: JsonStorage;
  /** Survives a reload and ends with the tab. */
  tabStorage: JsonStorage;
  clock: ServerClock;
}

/** Only the terminal keeps its clock on the device, where queued entries depend on the last sample. */
export function createPageServices(clockScope: 'device' | 'tab'): PageServices {
  const token = new URLSearchParams(location.search).get(TOKEN_PARAMETER) ?? '';
  const deviceStorage = createJsonStorage(() => localStorage);
  const tabStorage = createJsonStorage(() => sessionStorage);
  return {
    token,
    sendRequest: createApiClient(location.origin, token, deviceStorage),
    deviceStorage,
    tabStorage,
    clock: createServerClock(clockScope === 'device' ? deviceStorage : tabStorage, {
      getWallMs: () => Date.now(),
      getMonotonicMs: () => performance.now(),
    }),
  };
}
