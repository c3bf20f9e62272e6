import { expect, test } from 'vitest';
import { startTestServer } from '../../test/support/test-server';

async function collectStatuses(requestCount, sendNextRequest) {
  const statuses = [];
  while (statuses.length < requestCount) statuses.push((await sendNextRequest()).status);
  return statuses;
}

test('acceptance 10: no token gives 401, and five wrong station PINs give 429 @req:acceptance-10 @req:lan-authentication', async () => {
  const { share, clock, sendRequest, postCheckIn, listUnits } = await startTestServer();
  await share.setStationPin('4711');
  expect((await sendRequest('/api/state', { token: null })).status).toBe(401);

  expect(await collectStatuses(5, () => postCheckIn({}, { 'X-Station-Pin': '0000' }))).toEqual([
    401, 401, 401, 401, 429,
  ]);
  const blockedResponse = await postCheckIn({}, { 'X-Station-Pin': '4711' });
  expect([blockedResponse.status, blockedResponse.headers.get('Retry-After')]).toEqual([429, '60']);
  clock.advanceMinutes(0.99);
  expect((await sendRequest('/api/state')).status).toBe(429);
  expect((await sendRequest('/favicon.ico', { token: null })).status).toBe(429);
  expect(await listUnits()).toEqual([]);

  clock.advanceMinutes(0.01);
  expect((await postCheckIn({}, { 'X-Station-Pin': '4711' })).status).toBe(201);
});

test('each route requires its token @req:lan-authentication', async () => {
  const { getSession, sendRequest } = await startTestServer();
  const { viewer, terminal, desk } = getSession().tokens;
  const expectedStatusesByRequest = {
    'GET /': [401, 200, 200, 200],
    'GET /api/state': [401, 200, 200, 200],
    'GET /api/units': [401, 200, 200, 200],
    'GET /terminal': [401, 403, 200, 200],
    'GET /desk': [401, 403, 403, 200],
    'GET /api/terminal-config': [401, 403, 200, 200],
    'POST /api/checkin': [401, 403, 400, 400],
    'HEAD /': [401, 200, 200, 200],
    'DELETE /api/state': [401, 405, 405, 405],
    'GET /constructor': [401, 404, 404, 404],
  };
  for (const [requestLine, expectedStatuses] of Object.entries(expectedStatusesByRequest)) {
    const [method, path] = requestLine.split(' ');
    const responses = await Promise.all(
      ['', viewer, terminal, desk].map((token) => sendRequest(`${path}?t=${token}`, { method, token: null })),
    );
    expect(
      responses.map(({ status }) => status),
      requestLine,
    ).toEqual(expectedStatuses);
  }
});

test('a missing credential is not counted, a success resets nothing, and failures expire', async () => {
  const { share, clock, sendRequest } = await startTestServer();
  await share.setStationPin('4711');
  const sendWrongToken = () => sendRequest('/api/state', { token: 'outdated' });
  expect(await collectStatuses(6, () => sendRequest('/favicon.ico', { token: null }))).not.toContain(429);
  expect(await collectStatuses(6, () => sendRequest('/api/terminal-config'))).toEqual(Array(6).fill(401));

  await collectStatuses(4, sendWrongToken);
  clock.advanceMinutes(1);
  expect(await collectStatuses(4, sendWrongToken)).not.toContain(429);
  expect((await sendRequest('/api/state')).status).toBe(200);
  expect((await sendWrongToken()).status).toBe(429);
});

test('parallel wrong PINs are all counted, and a block survives a lock', async () => {
  const { share, postCheckIn, sendRequest, lockPhone, unlockPhone } = await startTestServer();
  await share.setStationPin('4711');
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => postCheckIn({}, { 'X-Station-Pin': '0000' })),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(4);
  await lockPhone();
  await unlockPhone();
  expect((await sendRequest('/api/state')).status).toBe(429);
});

test('the station PIN is validated, stored as a hash, and can be removed', async () => {
  const { share, getContext, sendRequest } = await startTestServer();
  await expect(share.setStationPin('12a')).rejects.toMatchObject({
    fields: { stationPin: { code: 'station_pin_format' } },
  });
  await share.setStationPin(' 907153862441 ');
  const rows = await getContext().database.selectFrom('device_values').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('907153862441');
  expect(
    (await sendRequest('/api/terminal-config', { headers: { 'X-Station-Pin': '907153862441' } })).status,
  ).toBe(200);
  await share.setStationPin(null);
  expect((await sendRequest('/api/terminal-config')).status).toBe(200);
});
