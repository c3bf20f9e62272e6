import type { CoreContext } from '../core/context';
import type { LockController } from '../core/lock/lock-controller';
import type { TcpServer } from '../core/ports/tcp-listener';
import { AppError } from '../domain/errors/app-error';
import type { LanPages } from '../domain/lan/lan-pages';
import type { Authenticator } from './authenticator';
import type { ClientRegistry } from './client-registry';
import { createConnectionHandler } from './http/connection-handler';
import { createRequestHandler } from './request-handler';
import { createResourceCache } from './resource-cache';

interface LanServerOptions {
  context: CoreContext;
  deploymentId: string;
  port: number;
  lock: LockController;
  lanPages: LanPages;
  clients: ClientRegistry;
  authenticateRequest: Authenticator;
  onFailure: () => void;
}

/** Serves one deployment of an open database. Throws `port_unavailable` if listening fails. */
export async function startLanServer({
  port,
  lock,
  onFailure,
  ...options
}: LanServerOptions): Promise<TcpServer> {
  const { context } = options;
  const cache = createResourceCache(context);
  const handleRequest = createRequestHandler({ ...options, cache });
  const onConnection = createConnectionHandler(async (request, addresses) => {
    lock.enforceDeadlines();
    const lockState = lock.getState();
    if (!('context' in lockState) || lockState.context !== context) {
      throw new AppError('app_locked', `Request arrived with lock status=${lockState.status}`);
    }
    return handleRequest(request, addresses);
  });

  const server = await context.ports.tcpListener.listen({ port, onConnection, onFailure }).catch((cause) => {
    throw new AppError('port_unavailable', `Cannot listen on port=${port}`, { parameters: { port }, cause });
  });
  const unsubscribe = context.changes.subscribe(cache.invalidateTables);
  return {
    port: server.port,
    close() {
      unsubscribe();
      return server.close();
    },
  };
}
