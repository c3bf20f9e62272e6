import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { TcpConnection, TcpListener } from '../../src/core/ports/tcp-listener';

function toConnection(socket: Socket): TcpConnection {
  socket.on('error', () => socket.destroy());
  return {
    remoteAddress: socket.remoteAddress ?? '',
    localAddress: socket.localAddress ?? '',
    onData: (listener) => void socket.on('data', listener),
    onClose: (listener) => void socket.once('close', listener),
    end(bytes) {
      if (socket.writable) socket.end(bytes);
    },
    destroy: () => void socket.destroy(),
  };
}

export function createNodeTcpListener(host: string): TcpListener {
  return {
    async listen({ port, onConnection, onFailure }) {
      const sockets = new Set<Socket>();
      const server = createServer({ allowHalfOpen: true }, (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
        onConnection(toConnection(socket));
      });

      function closeServer(): Promise<void> {
        for (const socket of sockets) socket.destroy();
        return new Promise((resolve) => server.close(() => resolve()));
      }

      await once(server.listen(port, host), 'listening');
      server.once('error', () => void closeServer().then(onFailure));
      return { port: (server.address() as AddressInfo).port, close: closeServer };
    },
  };
}
