import type { WebSocket } from 'ws';
import type { Ports } from '../../src/core/ports/ports';
import type { SqlConnection, SqlDriver } from '../../src/core/ports/sql-driver';
import type { TcpConnection, TcpListener, TcpServer } from '../../src/core/ports/tcp-listener';
import { createRpcPeer } from '../rpc/rpc-peer';
import type { HostMethods, PageMethods, SqlMethods, TcpMethods } from '../rpc/rpc-protocol';
import { createResourceRegistry, type ResourceRegistry } from './resource-registry';

export interface PageSession {
  /** Closes the page's databases, which rolls back open transactions, and its servers. Idempotent. */
  close(closeCode?: number): Promise<void>;
}

function createSqlMethods(driver: SqlDriver, connections: ResourceRegistry<SqlConnection>): SqlMethods {
  return {
    listDatabases: () => driver.listDatabases(),
    deleteDatabase: (fileName) => driver.deleteDatabase(fileName),
    async openConnection(connectionId, fileName) {
      await connections.addResource(connectionId, driver.openConnection(fileName));
    },
    executeQuery: async (connectionId, sql, parameters) =>
      (await connections.getResource(connectionId)).executeQuery(sql, parameters),
    closeConnection: connections.closeResource,
  };
}

function createTcpMethods(
  listener: TcpListener,
  servers: ResourceRegistry<TcpServer>,
  page: PageMethods,
): TcpMethods {
  const socketsById = new Map<number, TcpConnection>();
  let nextSocketId = 0;

  function relaySocket(serverId: number, socket: TcpConnection): void {
    const socketId = nextSocketId++;
    socketsById.set(socketId, socket);
    page.handleSocketOpen(serverId, socketId, socket.remoteAddress, socket.localAddress);
    socket.onData((bytes) => page.handleSocketData(socketId, bytes));
    socket.onClose(() => {
      socketsById.delete(socketId);
      page.handleSocketClose(socketId);
    });
  }

  return {
    async startServer(serverId, port) {
      const serverPromise = listener.listen({
        port,
        onConnection: (socket) => relaySocket(serverId, socket),
        onFailure: () => page.handleServerFailure(serverId),
      });
      return (await servers.addResource(serverId, serverPromise)).port;
    },
    closeServer: servers.closeResource,
    endSocket: async (socketId, bytes) => socketsById.get(socketId)?.end(bytes),
    destroySocket: async (socketId) => socketsById.get(socketId)?.destroy(),
  };
}

/** Serves `ports` to the page at the other end of `webSocket`. */
export function startPageSession(webSocket: WebSocket, ports: Ports): PageSession {
  const peer = createRpcPeer<PageMethods>((frame) => webSocket.send(frame));
  const connections = createResourceRegistry<SqlConnection>();
  const servers = createResourceRegistry<TcpServer>();
  const methods: HostMethods = {
    ...createSqlMethods(ports.sqlDriver, connections),
    ...createTcpMethods(ports.tcpListener, servers, peer.remote),
    ...ports.secureStore,
    ...ports.pdfPrinter,
    deriveScryptKey: ports.cryptoProvider.deriveScryptKey,
    getLanAddress: () => ports.localNetwork.getAddress(),
  };
  let closePromise: Promise<unknown> | undefined;

  async function closeSession(closeCode?: number): Promise<void> {
    webSocket.removeAllListeners('message').close(closeCode);
    await (closePromise ??= Promise.all([connections.closeAll(), servers.closeAll()]));
  }

  webSocket.binaryType = 'arraybuffer';
  webSocket.on('message', (frame: ArrayBuffer) => peer.receiveFrame(frame, methods));
  webSocket.on('error', () => void closeSession());
  webSocket.on('close', () => void closeSession());
  return { close: closeSession };
}
