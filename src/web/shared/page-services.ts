import { LINK_KEY_PARAMETER, TOKEN_PARAMETER } from '../../domain/lan/lan-api';
import { resolveLanguage, type Language } from '../../domain/language';
import { createApiClient, type SendRequest } from './api-client';
import { createJsonStorage, type JsonStorage } from './json-storage';
import { createServerClock, type ServerClock } from './server-clock';

export interface PageServices {
  token: string;
  /** Read on each use, because opening a link that differs only in its fragment does not reload the page. */
  getLinkKey: () => string | null;
  getLanguage: () => Language;
  sendRequest: SendRequest;
  /** Shared by the tabs of one address. */
  deviceStorage: JsonStorage;
  /** Survives a reload and ends with the tab. */
  tabStorage: JsonStorage;
  clock: ServerClock;
}

/** Only a station keeps its clock on the device, where queued entries depend on the last sample. */
export function createPageServices(clockScope: 'device' | 'tab'): PageServices {
  const token = new URLSearchParams(location.search).get(TOKEN_PARAMETER) ?? '';
  const deviceStorage = createJsonStorage(() => localStorage);
  const tabStorage = createJsonStorage(() => sessionStorage);
  return {
    token,
    getLinkKey: () => new URLSearchParams(location.hash.slice(1)).get(LINK_KEY_PARAMETER),
    getLanguage: () => resolveLanguage(document.documentElement.lang),
    sendRequest: createApiClient(location.origin, token, deviceStorage),
    deviceStorage,
    tabStorage,
    clock: createServerClock(clockScope === 'device' ? deviceStorage : tabStorage, {
      getWallMs: () => Date.now(),
      getMonotonicMs: () => performance.now(),
    }),
  };
}
