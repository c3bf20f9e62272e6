import type { TcpListener, TcpListenOptions } from '../../src/core/ports/tcp-listener';
import { createEventEmitter, type EventEmitter } from '../../src/domain/event-emitter';
import type { PageMethods, TcpMethods } from '../rpc/rpc-protocol';

interface SocketEvents {
  data: EventEmitter<Uint8Array>;
  close: EventEmitter<void>;
}

/** Listens on a real socket of the host, which reports its events through the `PageMethods`. */
export function createRelayedTcpListener(
  host: TcpMethods,
): TcpListener & PageMethods & { isListening: () => boolean } {
  const optionsByServerId = new Map<number, TcpListenOptions>();
  const eventsBySocketId = new Map<number, SocketEvents>();
  let nextServerId = 0;
  return {
    isListening: () => optionsByServerId.size > 0,
    async listen(options) {
      const serverId = nextServerId++;
      const port = await host.startServer(serverId, options.port);
      optionsByServerId.set(serverId, options);
      return {
        port,
        close() {
          optionsByServerId.delete(serverId);
          return host.closeServer(serverId);
        },
      };
    },
    handleSocketOpen(serverId, socketId, remoteAddress, localAddress) {
      const events: SocketEvents = { data: createEventEmitter(), close: createEventEmitter() };
      eventsBySocketId.set(socketId, events);
      optionsByServerId.get(serverId)?.onConnection({
        remoteAddress,
        localAddress,
        onData: events.data.subscribe,
        onClose: events.close.subscribe,
        end: (bytes) => void host.endSocket(socketId, bytes),
        destroy: () => void host.destroySocket(socketId),
      });
    },
    handleSocketData: (socketId, bytes) => eventsBySocketId.get(socketId)?.data.emit(bytes),
    handleSocketClose(socketId) {
      eventsBySocketId.get(socketId)?.close.emit();
      eventsBySocketId.delete(socketId);
    },
    handleServerFailure(serverId) {
      optionsByServerId.get(serverId)?.onFailure();
      optionsByServerId.delete(serverId);
    },
  };
}
