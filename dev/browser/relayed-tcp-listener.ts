import type { TcpListener, TcpListenOptions } from '../../src/core/ports/tcp-listener';
import { createEventEmitter, type EventEmitter } from '../../src/domain/event-emitter';
import type { PageMethods, TcpMethods } from '../rpc/rpc-protocol';

interface SocketEvents {
  data: EventEmitter<Uint8Array>;
  close: EventEmitter<void>;
}

/** Listens on a real socket of the host, which reports its events through the `PageMethods`. */
export function createRelayedTcpListener(host: TcpMethods): TcpListener & PageMethods {
  const optionsByServerId: TcpListenOptions[] = [];
  const eventsBySocketId = new Map<number, SocketEvents>();
  return {
    async listen(options) {
      const serverId = optionsByServerId.push(options) - 1;
      return {
        port: await host.startServer(serverId, options.port),
        close: () => host.closeServer(serverId),
      };
    },
    handleSocketOpen(serverId, socketId, remoteAddress, localAddress) {
      const events: SocketEvents = { data: createEventEmitter(), close: createEventEmitter() };
      eventsBySocketId.set(socketId, events);
      optionsByServerId[serverId]?.onConnection({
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
    handleServerFailure: (serverId) => optionsByServerId[serverId]?.onFailure(),
  };
}
