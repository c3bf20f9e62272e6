import { Mutex } from 'async-mutex';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Ports } from '../../src/core/ports/ports';
import { HOST_SOCKET_PATH, SUPERSEDED_CLOSE_CODE } from '../rpc/rpc-protocol';
import { startPageSession, type PageSession } from './page-session';
import type { WebAppSource } from './web-app-source';

interface HostOptions {
  /** 0 selects a free port. */
  port: number;
  ports: Ports;
  webAppSource: WebAppSource;
}

export interface Host {
  readonly url: string;
  close(): Promise<void>;
}

/** Any website can open a WebSocket to loopback, and DNS rebinding can make its origin match `Host`. */
function isOwnOrigin({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host) && origin === `http://${host}`;
}

/** Serves the app on loopback, and `ports` to one page at a time: a new page supersedes the previous one. */
export async function startHost({ port, ports, webAppSource }: HostOptions): Promise<Host> {
  const server = createServer(webAppSource.handleRequest);
  const webSocketServer = new WebSocketServer({ noServer: true });
  const sockets = new Set<Socket>();
  const sessionMutex = new Mutex();
  let session: PageSession | undefined;

  function acceptPage(webSocket: WebSocket): void {
    webSocket.pause();
    void sessionMutex.runExclusive(async () => {
      await session?.close(SUPERSEDED_CLOSE_CODE);
      session = startPageSession(webSocket, ports);
      webSocket.resume();
    });
  }

  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).once('close', () => sockets.delete(socket));
  });
  server.on('upgrade', (request, socket, head) => {
    if (request.url !== HOST_SOCKET_PATH) webAppSource.handleUpgrade(request, socket);
    else if (isOwnOrigin(request)) webSocketServer.handleUpgrade(request, socket, head, acceptPage);
    else socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      const closePromise = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await sessionMutex.runExclusive(() => session?.close());
      await closePromise;
    },
  };
}
