import { listGateTargets, searchGateUnits } from '../../src/domain/gate/search-gate-units';
import { createApiClient } from '../../src/web/shared/api-client';
import { createJsonStorage } from '../../src/web/shared/json-storage';
import { createServerClock } from '../../src/web/shared/server-clock';
import { createStationClient } from '../../src/web/station/station-client';
import { buildActionDraft, buildCheckInDraft } from '../../src/web/terminal/gate-commands';
import { createGateStore } from '../../src/web/terminal/gate-store';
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
    level = 'terminal',
    origin = server.getOrigin(),
    token = server.getSession().tokens[level],
    linkKey = server.getSession().linkKeys[level],
    names = { name: 'North gate', operator_name: 'Robin Test' },
    sessionStorage = new FakeStorage(),
    getStorage = () => localStorage,
  } = {}) {
    const deviceStorage = createJsonStorage(getStorage);
    const client = createStationClient(
      {
        token,
        getLinkKey: () => linkKey,
        getLanguage: () => 'en',
        deviceStorage,
        tabStorage: createJsonStorage(() => sessionStorage),
        sendRequest: createApiClient(origin, token, deviceStorage),
        clock: createServerClock(deviceStorage, {
          getWallMs: () => getPhoneMs() + clockOffsets.wallMs,
          getMonotonicMs: () => getPhoneMs() + clockOffsets.monotonicMs,
        }),
      },
      level,
    );
    client.setNames(names);
    if (level !== 'terminal') return client;
    const gateStore = createGateStore(client, deviceStorage);
    const getView = () => gateStore.getView(client.getState());
    const searchTargets = (query) => listGateTargets(getView(), searchGateUnits(getView(), query));
    return {
      ...client,
      sessionStorage,
      getView,
      searchTargets,
      enqueueUnit: (input) =>
        client.enqueueCommand(buildCheckInDraft(getView(), { ...CHECK_IN_INPUT, ...input }, 'en')),
      /** Taps the action of the first result. */
      enqueueAction: (query) =>
        client.enqueueCommand(buildActionDraft(getView(), searchTargets(query)[0], 'en')),
    };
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
    /** Changes the phone's clock while no time passes. */
    shiftPhoneClock(minuteCount) {
      server.clock.advanceMinutes(minuteCount);
      clockOffsets.wallMs -= minuteCount * 60_000;
      clockOffsets.monotonicMs -= minuteCount * 60_000;
    },
    /** Time passes while the monotonic clock is paused. */
    suspendDevice(minuteCount) {
      server.clock.advanceMinutes(minuteCount);
      clockOffsets.monotonicMs -= minuteCount * 60_000;
    },
  };
}
