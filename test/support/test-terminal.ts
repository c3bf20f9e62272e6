import { createApiClient } from '../../src/web/shared/api-client';
import { createJsonStorage } from '../../src/web/shared/json-storage';
import { createServerClock } from '../../src/web/shared/server-clock';
import { createTerminalClient } from '../../src/web/terminal/queue/terminal-client';
import { CHECK_IN_INPUT } from './core-access';

/** Web Storage, whose items are its own properties. */
class FakeStorage {
  #isFull = false;
  setFull(isFull) {
    this.#isFull = isFull;
  }
  getItem(key) {
    return this[key] ?? null;
  }
  setItem(key, value) {
    if (this.#isFull) throw new DOMException('Storage is full', 'QuotaExceededError');
    this[key] = value;
  }
  removeItem(key) {
    delete this[key];
  }
}

/** A browser whose wall clock is three days ahead of the phone's, and which otherwise runs with it. */
export function createTestBrowser(server) {
  const localStorage = new FakeStorage();
  const clockOffsets = { wallMs: 3 * 86_400_000, monotonicMs: 0 };
  const getPhoneMs = () => server.clock.getNow().getTime();

  function openTab({
    origin = server.getOrigin(),
    token = server.getSession().tokens.terminal,
    getStorage = () => localStorage,
  } = {}) {
    const deviceStorage = createJsonStorage(getStorage);
    const sessionStorage = new FakeStorage();
    const client = createTerminalClient({
      token,
      deviceStorage,
      tabStorage: createJsonStorage(() => sessionStorage),
      sendRequest: createApiClient(origin, token, deviceStorage),
      clock: createServerClock(deviceStorage, {
        getWallMs: () => getPhoneMs() + clockOffsets.wallMs,
        getMonotonicMs: () => getPhoneMs() + clockOffsets.monotonicMs,
      }),
    });
    const enqueueUnit = (input) =>
      client.enqueueCheckIn(client.getState().config.deployment, { ...CHECK_IN_INPUT, ...input });
    return { ...client, enqueueUnit };
  }

  return {
    localStorage,
    openTab,
    async openConnectedTab(options) {
      const tab = openTab(options);
      await tab.synchronize();
      return tab;
    },
    shiftWallClock: (minuteCount) => void (clockOffsets.wallMs += minuteCount * 60_000),
    /** Time passes while the monotonic clock is paused. */
    suspendDevice(minuteCount) {
      server.clock.advanceMinutes(minuteCount);
      clockOffsets.monotonicMs -= minuteCount * 60_000;
    },
  };
}
