import TcpSocket from 'react-native-tcp-socket';
import type { TcpConnection, TcpListener } from '../core/ports/tcp-listener';

/** Tracks the state itself: the socket's own flags stay open after a close, and a write then crashes Android. */
function toConnection(socket: TcpSocket.Socket): TcpConnection {
  const closeListeners: (() => void)[] = [];
  let state: 'open' | 'ending' | 'closed' = 'open';

  function markClosed(): void {
    state = 'closed';
    for (const listener of closeListeners.splice(0)) queueMicrotask(listener);
  }

  socket.on('close', markClosed).on('error', markClosed);
  return {
    remoteAddress: socket.remoteAddress ?? '',
    localAddress: socket.localAddress ?? '',
    onData: (listener) => void socket.on('data', (bytes) => listener(bytes as Uint8Array)),
    onClose: (listener) => void closeListeners.push(listener),
    end(bytes) {
      if (state !== 'open') return;
      state = 'ending';
      // Only `end` with data waits for the write on Android.
      socket.end(bytes);
    },
    destroy() {
      if (state === 'closed') return;
      socket.destroy();
      markClosed();
    },
  };
}

export const tcpListener: TcpListener = {
  async listen({ port, onConnection, onFailure }) {
    const connections = new Set<TcpConnection>();
    let isClosed = false;

    function destroyConnections(): void {
      isClosed = true;
      for (const connection of connections) connection.destroy();
    }

    const server = TcpSocket.createServer({ allowHalfOpen: true }, (socket) => {
      // A socket that was accepted just before `close` is reported after it.
      if (isClosed) return void socket.destroy();
      const connection = toConnection(socket);
      connections.add(connection);
      connection.onClose(() => connections.delete(connection));
      onConnection(connection);
    });
    await new Promise<void>((resolve, reject) => {
      server.once('error', reject).listen({ port, host: '0.0.0.0' }, resolve);
    });

    // The module closes a failed server itself, and a second `close` crashes Android.
    server.once('error', () => {
      if (isClosed) return;
      destroyConnections();
      onFailure();
    });
    return {
      port: server.address()?.port ?? port,
      async close() {
        if (isClosed) return;
        destroyConnections();
        server.close();
      },
    };
  },
};
