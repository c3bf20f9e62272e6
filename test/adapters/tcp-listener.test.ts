import { setImmediate as waitForEvents } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { tcpListener } from '../../src/adapters/tcp-listener';
import { connectClient, crashes, failServer } from './fakes/android-tcp-module';

// The package mixes ESM and CommonJS, which only a bundler accepts.
vi.mock('react-native-tcp-socket', async () => {
  const { buildSync } = await import('esbuild');
  const { NativeEventEmitter, TcpSockets } = await import('./fakes/android-tcp-module');
  const { outputFiles } = buildSync({
    entryPoints: ['react-native-tcp-socket'],
    external: ['react-native'],
    bundle: true,
    format: 'cjs',
    write: false,
    logLevel: 'error',
  });
  const module = {};
  new Function('module', 'require', outputFiles[0].text)(module, () => ({
    NativeEventEmitter,
    NativeModules: { TcpSockets },
  }));
  return { default: module.exports };
});

const PORT = 8080;
const RESPONSE = new TextEncoder().encode('Grüße');
let server, onConnection, onFailure;

async function acceptClient() {
  const client = connectClient(PORT);
  await waitForEvents();
  const [connection] = onConnection.mock.lastCall;
  const onClose = vi.fn();
  connection.onClose(onClose);
  return { client, connection, onClose, closePromise: new Promise((resolve) => connection.onClose(resolve)) };
}

beforeEach(async () => {
  [onConnection, onFailure] = [vi.fn(), vi.fn()];
  server = await tcpListener.listen({ port: PORT, onConnection, onFailure });
});

afterEach(async () => {
  await server.close();
  await waitForEvents();
  expect(crashes.splice(0)).toEqual([]);
});

test('passes on bytes that split a character, and answers a peer that has shut down its output', async () => {
  const { client, connection, closePromise } = await acceptClient();
  const chunks = [];
  connection.onData((bytes) => chunks.push(bytes));
  client.sendBytes([0x4d, 0xc3]);
  client.sendBytes([0xbc]);
  client.shutDownOutput();
  await waitForEvents();
  connection.end(RESPONSE);
  connection.end(RESPONSE);
  await closePromise;
  expect(Buffer.concat(chunks).toString()).toBe('Mü');
  expect(connection).toMatchObject({ remoteAddress: '192.168.1.20', localAddress: '192.168.1.10' });
  expect(client).toMatchObject({ receivedText: 'Grüße', isClosed: true });
});

test.each([
  ['the platform has closed', ({ client }) => client.closeNatively()],
  ['the app has destroyed', ({ connection }) => connection.destroy()],
])('does not write to a socket that %s, and reports the close once', async (_, closeSocket) => {
  const { client, connection, onClose, closePromise } = await acceptClient();
  closeSocket({ client, connection });
  await closePromise;
  connection.end(RESPONSE);
  connection.destroy();
  await waitForEvents();
  expect(client).toMatchObject({ receivedText: '', isClosed: true });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes a connection whose write fails after a silent reset', async () => {
  const { client, connection, closePromise } = await acceptClient();
  client.isReset = true;
  connection.end(RESPONSE);
  await closePromise;
  expect(client.isClosed).toBe(true);
});

test('destroys a connection whose response is stalled', async () => {
  const { client, connection } = await acceptClient();
  client.isStalled = true;
  connection.end(RESPONSE);
  connection.destroy();
  expect(client.isClosed).toBe(true);
});

test('closing twice destroys open and just accepted sockets, and frees the port', async () => {
  const { client } = await acceptClient();
  const lateClient = connectClient(PORT);
  await Promise.all([server.close(), server.close()]);
  await waitForEvents();
  expect([client.isClosed, lateClient.isClosed]).toEqual([true, true]);
  expect(onConnection).toHaveBeenCalledTimes(1);
  server = await tcpListener.listen({ port: PORT, onConnection, onFailure });
  expect(server.port).toBe(PORT);
});

test('rejects a port in use without reporting a failure', async () => {
  await expect(tcpListener.listen({ port: PORT, onConnection, onFailure })).rejects.toThrow('bind failed');
  expect(onFailure).not.toHaveBeenCalled();
});

test('reports a failed server, and does not close it a second time', async () => {
  const { client, closePromise } = await acceptClient();
  failServer(PORT);
  await closePromise;
  await server.close();
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(client.isClosed).toBe(true);
});
