import { EventEmitter } from 'node:events';

// The Android half of react-native-tcp-socket, beneath the package's real JavaScript. Events are asynchronous.

const events = new EventEmitter().setMaxListeners(0);
const portsByServerId = new Map();
const clientsBySocketId = new Map();
let lastSocketId = 0;

const scheduleEvent = (eventName, event) => setImmediate(() => events.emit(eventName, event));

/** The calls that would have thrown on a native thread, which kills the app. */
export const crashes = [];

export class NativeEventEmitter {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }
}

function closeSocket(id) {
  const client = clientsBySocketId.get(id);
  if (!clientsBySocketId.delete(id)) return;
  client.isClosed = true;
  scheduleEvent('close', { id });
}

export const TcpSockets = {
  listen(id, { port, host }) {
    if ([...portsByServerId.values()].includes(port))
      return scheduleEvent('error', { id, error: 'bind failed' });
    portsByServerId.set(id, port);
    scheduleEvent('listening', { id, connection: { localAddress: host, localPort: port } });
  },
  close(id) {
    if (!portsByServerId.delete(id)) crashes.push(`close: no server with id ${id}`);
  },
  write(id, base64, msgId) {
    const client = clientsBySocketId.get(id);
    if (!client) return crashes.push(`write: no socket with id ${id}`);
    if (client.isStalled) return;
    setImmediate(() => {
      if (client.isClosed || client.isReset) return scheduleEvent('error', { id, error: 'Broken pipe' });
      client.receivedText += Buffer.from(base64, 'base64').toString();
      scheduleEvent('written', { id, msgId });
    });
  },
  // `end` closes at once, ahead of queued writes.
  end: closeSocket,
  destroy: closeSocket,
};

const findServerId = (port) => [...portsByServerId].find(([, boundPort]) => boundPort === port)[0];

export function failServer(port) {
  scheduleEvent('error', { id: findServerId(port), error: 'accept failed' });
}

/** Set `isReset` or `isStalled` on the result for a peer that has reset or does not read; neither emits an event. */
export function connectClient(port) {
  const id = --lastSocketId;
  const client = {
    receivedText: '',
    isClosed: false,
    sendBytes: (bytes) => scheduleEvent('data', { id, data: Buffer.from(bytes).toString('base64') }),
    shutDownOutput: () => scheduleEvent('end', { id }),
    closeNatively: () => closeSocket(id),
  };
  clientsBySocketId.set(id, client);
  const connection = { remoteAddress: '192.168.1.20', localAddress: '192.168.1.10' };
  scheduleEvent('connection', { id: findServerId(port), info: { id, connection } });
  return client;
}
