import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CHECK_IN_INPUT } from '../../../test/support/core-access';
import { startTestServer } from '../../../test/support/test-server';

function installFakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'], shouldClearNativeTimers: true });
  onTestFinished(() => vi.useRealTimers());
}

test('a request that arrives byte by byte keeps its umlauts', async () => {
  const { openSocket, getSession, listUnits } = await startTestServer();
  const body = JSON.stringify({ ...CHECK_IN_INPUT, callsign: 'Florian Müllenbach' });
  const head = `POST /api/checkin?t=${getSession().tokens.terminal} HTTP/1.1\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n`;
  const { socket, responsePromise } = await openSocket();
  for (const byte of Buffer.from(head + body)) {
    socket.write(Uint8Array.of(byte));
    await setImmediate();
  }
  expect(await responsePromise).toMatch(/^HTTP\/1.1 201 /);
  expect(await listUnits()).toMatchObject([{ callsign: 'Florian Müllenbach' }]);
});

test('malformed and oversized requests get one answer each, while others are served', async () => {
  const { openSocket, getSession, sendRequest } = await startTestServer();
  const postLine = `POST /api/checkin?t=${getSession().tokens.terminal} HTTP/1.1\r\n`;
  const getLine = `GET /api/state?t=${getSession().tokens.viewer} HTTP/1.1\r\n`;
  const cases = [
    [400, 'not HTTP\r\n\r\n'],
    [400, `${postLine}Content-Length: -1\r\n\r\n`],
    [400, `${postLine}Content-Length: 1\r\nContent-Length: 2\r\n\r\n{}`],
    [401, 'GET /?t=%E0%A4%A HTTP/1.1\r\n\r\n'],
    [411, `${postLine}Transfer-Encoding: chunked\r\n\r\n2\r\n{}\r\n0\r\n\r\n`],
    [413, `${postLine}Content-Length: 99999999999\r\n\r\n`],
    [431, `${getLine}Cookie: ${'a'.repeat(9000)}\r\n\r\n`],
    [431, `GET /${'a'.repeat(9000)}`],
    [200, `${getLine}\r\n${getLine}\r\ntrailing bytes\r\n`],
  ];
  for (const [expectedStatus, requestText] of cases) {
    const { socket, responsePromise } = await openSocket();
    socket.write(requestText);
    expect((await responsePromise).match(/HTTP\/1.1 \d+/g)).toEqual([`HTTP/1.1 ${expectedStatus}`]);
    expect((await sendRequest('/api/state')).status).toBe(200);
  }
});

test('a stalled connection is closed after 10 s, while others are served', async () => {
  const { openSocket, getSession, postCheckIn, listUnits } = await startTestServer();
  installFakeTimers();
  const connections = [await openSocket(), await openSocket()];
  connections[1].socket.write(
    `POST /api/checkin?t=${getSession().tokens.terminal} HTTP/1.1\r\nContent-Length: 90\r\n\r\n{"org"`,
  );
  expect((await postCheckIn()).status).toBe(201);
  vi.advanceTimersByTime(10_000);
  expect(await Promise.all(connections.map(({ responsePromise }) => responsePromise))).toEqual(['', '']);
  expect(await listUnits()).toHaveLength(1);
});

test('the 65th connection is refused with the limit, unless a stalled one can be evicted', async () => {
  const { openSocket, postCheckIn } = await startTestServer();
  installFakeTimers();
  const connections = [];
  while (connections.length < 65) connections.push(await openSocket());
  expect(await connections[64].responsePromise).toMatch(/^HTTP\/1.1 503 .*at most 64 connections/s);
  vi.advanceTimersByTime(1000);
  expect((await postCheckIn()).status).toBe(201);
  expect(await connections[0].responsePromise).toBe('');
});
