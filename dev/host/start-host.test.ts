import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTestPorts } from '../../test/support/test-context';
import { createRelayedSqlDriver } from '../browser/relayed-sql-driver';
import { createRelayedTcpListener } from '../browser/relayed-tcp-listener';
import { createRpcPeer } from '../rpc/rpc-peer';
import { HOST_SOCKET_PATH, SUPERSEDED_CLOSE_CODE } from '../rpc/rpc-protocol';
import { startHost } from './start-host';
import { createProxySource, createStaticSource } from './web-app-source';

async function startTestHost(webAppSource) {
  const { ports, dataDirectory } = createTestPorts();
  const exportDirectory = path.join(dataDirectory, 'export');
  mkdirSync(exportDirectory);
  writeFileSync(path.join(exportDirectory, 'index.html'), 'page');
  writeFileSync(path.join(dataDirectory, 'private.txt'), 'private');
  const host = await startHost({
    port: 0,
    ports,
    webAppSource: webAppSource ?? createStaticSource(exportDirectory),
  });
  onTestFinished(host.close);
  return host;
}

async function connectPage(host, headers = { origin: host.url }) {
  const webSocket = new WebSocket(host.url + HOST_SOCKET_PATH, { headers });
  const peer = createRpcPeer((frame) => webSocket.send(frame));
  const tcpListener = createRelayedTcpListener(peer.remote);
  webSocket.binaryType = 'arraybuffer';
  webSocket.on('message', (frame) => peer.receiveFrame(frame, tcpListener));
  await once(webSocket, 'open');
  return {
    webSocket,
    tcpListener,
    database: await createRelayedSqlDriver(peer.remote).openConnection('test.db'),
  };
}

test.each([
  ['another website', { origin: 'http://other.test' }],
  ['another local port', { origin: 'http://localhost:1' }],
  ['a rebound host name', { origin: 'http://other.test', host: 'other.test' }],
  ['no origin', {}],
])('refuses a WebSocket from %s', async (_, headers) => {
  await expect(connectPage(await startTestHost(), headers)).rejects.toThrow('403');
});

test.each([
  ['a reload', ({ webSocket }) => webSocket.terminate(), 1006],
  ['a second tab', () => undefined, SUPERSEDED_CLOSE_CODE],
])('%s rolls back the open transaction and frees the LAN port', async (_, leavePage, expectedCloseCode) => {
  const host = await startTestHost();
  const firstPage = await connectPage(host);
  const { port } = await firstPage.tcpListener.listen({ port: 0 });
  for (const sql of [
    'CREATE TABLE items (id)',
    'INSERT INTO items VALUES (1)',
    'BEGIN',
    'DELETE FROM items',
  ]) {
    await firstPage.database.executeQuery(sql, []);
  }
  const closePromise = once(firstPage.webSocket, 'close');
  leavePage(firstPage);

  const { database, tcpListener } = await connectPage(host);
  await database.executeQuery('INSERT INTO items VALUES (?)', [2]);
  expect(await database.executeQuery('SELECT id FROM items', [])).toEqual([{ id: 1 }, { id: 2 }]);
  expect(await tcpListener.listen({ port })).toMatchObject({ port });
  expect((await closePromise)[0]).toBe(expectedCloseCode);
});

test('relays bytes in both directions, and errors with their message', async () => {
  const { tcpListener, database } = await connectPage(await startTestHost());
  const { port } = await tcpListener.listen({
    port: 0,
    onConnection: (connection) => connection.onData((bytes) => connection.end(bytes.toReversed())),
  });
  const socket = connect(port, '127.0.0.1');
  socket.write(Uint8Array.of(0, 0xc3, 0xff));
  expect([...(await buffer(socket))]).toEqual([0xff, 0xc3, 0]);
  await expect(tcpListener.listen({ port })).rejects.toThrow('EADDRINUSE');
  await expect(database.executeQuery('SELECT * FROM missing', [])).rejects.toThrow('no such table');
});

test('serves the page for a route through the proxy, and no file outside the export', async () => {
  const proxyHost = await startTestHost(createProxySource((await startTestHost()).url));
  const requestPath = async (urlPath) => (await once(get(proxyHost.url, { path: urlPath }), 'response'))[0];
  expect(await text(await requestPath('/unit/7'))).toBe('page');
  expect((await requestPath('/../private.txt')).statusCode).toBe(404);
});

test('the proxy discards the response to a request that the browser has aborted', async () => {
  const devServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void devServer.close());
  await once(devServer, 'listening');
  const source = createProxySource(`http://127.0.0.1:${devServer.address().port}`);
  const handleRequest = vi.spyOn(source, 'handleRequest');
  const request = get((await startTestHost(source)).url).on('error', () => undefined);
  const [, upstreamResponse] = await once(devServer, 'request');
  request.destroy();
  await once(handleRequest.mock.calls[0][1], 'close');

  upstreamResponse.write('bundle');

  await expect.poll(() => upstreamResponse.destroyed).toBe(true);
});
