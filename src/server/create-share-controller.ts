import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { recordActivity } from '../core/activity/activity-records';
import type { CoreContext } from '../core/context';
import type { LockController } from '../core/lock/lock-controller';
import { runWhileOpen } from '../core/lock/run-while-open';
import type { Ports } from '../core/ports/ports';
import { createShareSecrets, saveKioskEnabled, saveStationPin } from '../core/share/share-settings';
import { loadResumableSession, saveStoredSession } from '../core/share/stored-session';
import { AppError } from '../domain/errors/app-error';
import { createEventEmitter } from '../domain/event-emitter';
import { parseInput } from '../domain/input/parse-input';
import type { LanPages } from '../domain/lan/lan-pages';
import { serverAddressSchema } from '../domain/share/share-schemas';
import type { ShareState } from '../domain/share/share-state';
import { loadClientRegistry, type ClientRegistry } from './client-registry';
import { createRateLimiter } from './rate-limiter';
import type { ShareController } from './share-controller';
import { createShareSession, type ShareSession } from './share-session';

export type { ShareController };

/** How often a session refreshes its clients and the phone's address, and retries a failed restart. */
const REFRESH_INTERVAL_MS = 2000;

function recordServerStart(context: CoreContext, session: ShareSession): Promise<void> {
  const { deploymentId, port } = session.getState();
  return recordActivity(context, { type: 'server_start', deployment_id: deploymentId, detail: { port } });
}

export function createShareController(
  ports: Ports,
  lock: LockController,
  lanPages: LanPages,
): ShareController {
  const mutex = new Mutex();
  const changes = createEventEmitter();
  const services = { ports, lock, lanPages, rateLimiter: createRateLimiter(ports.clock) };
  let state: ShareState = { session: null, stations: [] };
  let openContext: CoreContext | null = null;
  let isInForeground = true;
  let clients: ClientRegistry | null = null;
  let session: ShareSession | null = null;
  let manualAddress: string | null = null;
  let detectedAddress: string | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState(): void {
    const address = manualAddress ?? detectedAddress ?? clients?.getConfirmedAddress() ?? null;
    const nextState = {
      session: session && { ...session.getState(), address },
      stations: clients?.listStations() ?? [],
    };
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    changes.emit();
  }

  function getOpenContext(): CoreContext {
    if (!openContext) throw new AppError('app_locked', 'Sharing requires an open database');
    return openContext;
  }

  async function endSession(): Promise<void> {
    if (!session) return;
    await session.suspend();
    session = null;
    lock.setKioskEnabled(false);
  }

  async function stopSession(): Promise<void> {
    // In this order, because ending a session in kiosk mode closes the database.
    try {
      if (session && openContext) await saveStoredSession(openContext, null);
    } finally {
      await endSession();
    }
  }

  async function storeSession(): Promise<void> {
    if (!session) return;
    const { deploymentId, port } = session.getState();
    await saveStoredSession(getOpenContext(), { deploymentId, port, manualAddress });
  }

  /** A session and its stations belong to one database file. Both are loaded when that file is first opened. */
  async function resolveClients(context: CoreContext): Promise<ClientRegistry> {
    if (clients?.fileName === context.fileName) return clients;
    await endSession();
    const loadedClients = await loadClientRegistry(getOpenContext, publishState);
    const storedSession = await loadResumableSession(context);
    if (storedSession) {
      const { deploymentId, port } = storedSession;
      session = await createShareSession(context, {
        ...services,
        deploymentId,
        port,
        clients: loadedClients,
      });
      manualAddress = storedSession.manualAddress;
      // A full disk must not keep the dashboards offline.
      await recordServerStart(context, session).catch(() => undefined);
    }
    clients = loadedClients;
    return clients;
  }

  /** The server listens exactly while a session exists, the database is open and the app is in the foreground. */
  async function reconcileSession(): Promise<void> {
    clearTimeout(refreshTimer);
    if (openContext) await resolveClients(openContext);
    if (!session) return;
    if (!openContext || !isInForeground) return session.suspend();
    refreshTimer = setTimeout(() => scheduleOperation(), REFRESH_INTERVAL_MS);
    await session.resume(openContext);
    detectedAddress = await ports.localNetwork.getAddress().catch(() => null);
  }

  function runOperation(operation?: () => unknown): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await operation?.();
      } finally {
        await reconcileSession().finally(publishState);
      }
    });
  }

  /** Only a read from a database that is closing or damaged can fail here; the next unlock repeats it. */
  function scheduleOperation(operation?: () => unknown): void {
    runOperation(operation).catch(() => undefined);
  }

  function updateSettings(saveSettings: (context: CoreContext) => unknown): Promise<void> {
    return runOperation(async () => {
      await saveSettings(getOpenContext());
      await session?.reloadSettings(getOpenContext());
    });
  }

  async function startSession(deploymentId: string, port: number): Promise<void> {
    const context = getOpenContext();
    const options = { ...services, deploymentId, port, clients: await resolveClients(context) };
    await stopSession();
    const newSession = await createShareSession(context, options);
    await newSession.resume(context);
    const { error } = newSession.getState();
    if (error) throw error;
    session = newSession;
    await storeSession();
    await recordServerStart(context, session);
  }

  runWhileOpen(lock, (context) => {
    openContext = context;
    scheduleOperation();
    return () => {
      openContext = null;
      scheduleOperation(() => session?.suspend());
    };
  });
  ports.appStateSource.subscribe((visibility) => {
    isInForeground = visibility === 'foreground';
    // iOS breaks a listening socket in the background without an event, so it is never reused.
    scheduleOperation(() => visibility === 'background' && session?.suspend());
  });

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    async startSharing(deploymentId, port) {
      if (!(await ports.localNetwork.requestPermission())) {
        throw new AppError('local_network_denied', 'Local network permission is denied');
      }
      await runOperation(() => startSession(deploymentId, port));
    },
    stopSharing: () => runOperation(stopSession),
    rotateTokens: () =>
      updateSettings((context) => session && createShareSecrets(context, session.getState().deploymentId)),
    setStationPin: (stationPin) => updateSettings((context) => saveStationPin(context, stationPin)),
    setKioskEnabled: (isEnabled) => updateSettings((context) => saveKioskEnabled(context, isEnabled)),
    setAddress: (address) =>
      runOperation(() => {
        manualAddress = parseInput(z.object({ address: serverAddressSchema }), { address }).address;
        return storeSession();
      }),
    dismissStation: (stationId) => clients?.removeStation(stationId),
  };
}
