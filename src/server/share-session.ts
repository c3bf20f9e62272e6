import type { CoreContext } from '../core/context';
import type { LockController } from '../core/lock/lock-controller';
import type { Ports } from '../core/ports/ports';
import type { TcpServer } from '../core/ports/tcp-listener';
import { getShareSettings, resolveShareSecrets, type ShareSettings } from '../core/share/share-settings';
import { toAppError, type AppError } from '../domain/errors/app-error';
import type { LanPages } from '../domain/lan/lan-pages';
import type { ShareSessionState } from '../domain/share/share-state';
import { createAuthenticator, type Credentials } from './authenticator';
import type { ClientRegistry } from './client-registry';
import { cancelDisconnectionNotification, showDisconnectionNotification } from './disconnection-notification';
import type { RateLimiter } from './rate-limiter';
import { startLanServer } from './start-lan-server';

interface ShareSessionOptions {
  ports: Ports;
  lock: LockController;
  lanPages: LanPages;
  rateLimiter: RateLimiter;
  clients: ClientRegistry;
  deploymentId: string;
  port: number;
}

/** One shared deployment, whose server closes and reopens with the same port and tokens. Calls must not overlap. */
export interface ShareSession {
  getState(): Omit<ShareSessionState, 'address'>;
  /** Listens unless it already does. A failure is reported in the state. */
  resume(context: CoreContext): Promise<void>;
  suspend(): Promise<void>;
  reloadSettings(context: CoreContext): Promise<void>;
}

async function loadSettings(
  context: CoreContext,
  deploymentId: string,
): Promise<ShareSettings & Credentials> {
  return {
    ...(await getShareSettings(context.database)),
    ...(await resolveShareSecrets(context, deploymentId)),
  };
}

/** The new session is suspended. */
export async function createShareSession(
  initialContext: CoreContext,
  options: ShareSessionOptions,
): Promise<ShareSession> {
  const { ports, lock, clients, deploymentId } = options;
  let { port } = options;
  let settings = await loadSettings(initialContext, deploymentId);
  let server: TcpServer | null = null;
  let hasServerFailed = false;
  let error: AppError | null = null;
  const authenticateRequest = createAuthenticator(ports.cryptoProvider, options.rateLimiter, () => settings);

  async function openServer(context: CoreContext): Promise<void> {
    hasServerFailed = false;
    const onFailure = (): void => void (hasServerFailed = true);
    server = await startLanServer({ ...options, context, port, authenticateRequest, onFailure });
    port = server.port;
    error = null;
    ports.deviceControls.setKeepAwake(true);
    lock.setKioskEnabled(settings.isKioskEnabled);
    await cancelDisconnectionNotification(ports);
  }

  async function closeServer(): Promise<void> {
    if (!server) return;
    const closePromise = server.close();
    server = null;
    ports.deviceControls.setKeepAwake(false);
    // The OS can suspend a background app before the socket reports that it is closed.
    await Promise.all([closePromise, clients.disconnectAll() && showDisconnectionNotification(ports)]);
  }

  return {
    getState: () => ({
      deploymentId,
      port,
      tokens: settings.tokens,
      linkKeys: settings.linkKeys,
      isListening: server !== null,
      error,
      clientCount: clients.getClientCount(),
    }),
    async resume(context) {
      if (hasServerFailed) await closeServer();
      if (server) return;
      try {
        settings = await loadSettings(context, deploymentId);
        await openServer(context);
      } catch (cause) {
        error = toAppError(cause);
      }
    },
    suspend: closeServer,
    async reloadSettings(context) {
      settings = await loadSettings(context, deploymentId);
      lock.setKioskEnabled(settings.isKioskEnabled);
    },
  };
}
