import { expect, onTestFinished, test, vi } from 'vitest';
import { fakeDeviceControls } from '../../dev/fakes/fake-device-controls';
import { createNodeTcpListener } from '../../dev/host/node-tcp-listener';
import { generatedAssets } from '../../generated/assets';
import { archiveDeployment, createDeployment } from '../../test/support/commands';
import { TEST_PIN } from '../../test/support/test-device';
import { startTestServer } from '../../test/support/test-server';
import { listActivityRecords } from '../core/activity/activity-records';
import { writeDeploymentState } from '../core/deployments/deployment-state';
import { defineDeviceValue } from '../core/device-values/device-values';
import { saveDeviceValue } from '../core/device-values/save-device-value';
import { createApplication } from '../create-application';
import { buildPageUrl, listUnsyncedStations } from '../domain/share/share-state';

async function occupyPort(port) {
  const server = await createNodeTcpListener('127.0.0.1').listen({
    port,
    onConnection: vi.fn(),
    onFailure: vi.fn(),
  });
  onTestFinished(server.close);
  return server;
}

/** Returns a second, locked application on the same files. */
async function restartApp({ ports, lock, getSession }) {
  await lock.lock();
  await expect.poll(() => getSession()?.isListening).toBeFalsy();
  const application = createApplication(ports, generatedAssets);
  onTestFinished(application.lock.lock);
  await application.lock.start();
  return application;
}

test('a lock and the background stop the server, which returns with the same port and tokens @req:lan-lifecycle', async () => {
  const setKeepAwake = vi.fn();
  const server = await startTestServer({ deviceControls: { ...fakeDeviceControls, setKeepAwake } });
  const url = server.getPageUrl('dashboard');
  const interruptions = [
    [server.lockPhone, server.unlockPhone],
    [() => server.setVisibility('background'), () => server.setVisibility('foreground')],
  ];
  for (const [interruptApp, resumeApp] of interruptions) {
    await interruptApp();
    await server.waitForListening(false);
    await expect(fetch(url)).rejects.toThrow();
    await resumeApp();
    await server.waitForListening(true);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  }
  expect(setKeepAwake.mock.calls.flat()).toEqual([true, false, true, false, true]);
  expect(await listActivityRecords(server.getContext().database)).toMatchObject([
    { type: 'server_start', deployment_id: server.deploymentId, detail: { port: server.getSession().port } },
  ]);
});

test('a request after the idle deadline locks the app, unless kiosk mode is on @req:lan-lifecycle', async () => {
  const { share, lock, clock, postCheckIn, unlockPhone, listUnits } = await startTestServer();
  clock.advanceMinutes(5);
  await postCheckIn().catch(() => undefined);
  expect(lock.getState().status).toBe('locked');
  await unlockPhone();
  expect(await listUnits()).toEqual([]);

  await share.setKioskEnabled(true);
  clock.advanceMinutes(5);
  expect((await postCheckIn()).status).toBe(201);
  expect(lock.getState().status).toBe('kiosk');
  await share.stopSharing();
  expect(lock.getState().status).toBe('locked');
});

test('tokens change on request and with the shared deployment, but not with the selected one', async () => {
  const { share, getSession, getContext, deploymentId, sendRequest, postCheckIn, listUnits, clock } =
    await startTestServer();
  const { tokens, port } = getSession();
  const otherDeployment = await createDeployment(getContext(), { name: 'Storm' });
  await postCheckIn();
  expect([(await listUnits()).length, (await listUnits(otherDeployment.id)).length]).toEqual([1, 0]);
  await share.stopSharing();
  await share.startSharing(deploymentId, port);
  expect(getSession().tokens).toEqual(tokens);

  for (const changeTokens of [share.rotateTokens, () => share.startSharing(otherDeployment.id, port)]) {
    const previousTokens = Object.values(getSession().tokens);
    await changeTokens();
    clock.advanceMinutes(1);
    for (const token of previousTokens) expect((await sendRequest('/api/state', { token })).status).toBe(401);
  }
  expect((await sendRequest('/api/state')).json).toMatchObject({
    deployment: { name: 'Storm' },
    unit_count: 0,
  });
});

test('a transferred or archived deployment stays readable and refuses check-ins', async () => {
  const { getContext, deploymentId, sendRequest, postCheckIn } = await startTestServer();
  const setTransferredAt = (transferred_at) =>
    getContext().runTransaction(['deployment_states'], (transaction) =>
      writeDeploymentState(transaction, deploymentId, { transferred_at }),
    );
  const getStatuses = async () => [
    (await sendRequest('/api/state')).json.deployment.status,
    (await sendRequest('/api/terminal-config')).json.deployment.status,
    (await postCheckIn()).status,
  ];
  await setTransferredAt('2025-03-14T12:00:00+01:00');
  expect(await getStatuses()).toEqual(['transferred', 'transferred', 423]);
  await setTransferredAt(null);
  expect(await getStatuses()).toEqual(['active', 'active', 201]);
  await archiveDeployment(getContext(), deploymentId, {});
  expect(await getStatuses()).toEqual(['archived', 'archived', 423]);
});

test('a disconnected station causes a notification, and a warning until its queue is empty', async () => {
  const { share, ports, deploymentId, getSession, sendRequest, lockPhone, unlockPhone } =
    await startTestServer();
  const getNotification = () => ports.notificationScheduler.notificationsById.get('stations-disconnected');
  const listWarnings = () => listUnsyncedStations(share.getState(), deploymentId);
  const sendHeartbeat = (queueLength) =>
    sendRequest(`/api/terminal-config?station_name=North&queue_length=${queueLength}`);
  await sendRequest('/api/state');
  expect(getSession().clientCount).toBe(1);
  await lockPhone();
  expect(getNotification()).toBeUndefined();

  await unlockPhone();
  await sendHeartbeat(0);
  await lockPhone();
  expect(getNotification()).toMatchObject({ title: 'A station has no connection', triggerAt: null });
  await unlockPhone();
  expect(getNotification()).toBeUndefined();
  expect(listWarnings()).toMatchObject([
    { stationName: 'North', disconnectedAt: '2025-03-14T12:00:00+01:00' },
  ]);
  await sendHeartbeat(2);
  expect(listWarnings()).toMatchObject([{ isConnected: true, queueLength: 2 }]);
  await sendHeartbeat(0);
  expect(listWarnings()).toEqual([]);
});

test('after a restart of the app and an unlock, the server has the same links and station PIN @req:lan-lifecycle', async () => {
  const server = await startTestServer();
  await server.share.setStationPin('4711');
  await server.share.setAddress('172.20.10.1');
  const { share, lock } = await restartApp(server);
  await expect(server.sendRequest('/api/state')).rejects.toThrow();

  await lock.unlockWithPin(TEST_PIN);
  await expect.poll(() => share.getState().session?.isListening).toBe(true);
  expect(buildPageUrl('terminal', share.getState().session)).toBe(server.getPageUrl('terminal'));
  expect((await server.postCheckIn()).status).toBe(401);
  expect((await server.postCheckIn({}, { 'X-Station-Pin': '4711' })).status).toBe(201);
  expect(await listActivityRecords(lock.getState().context.database, ['server_start'])).toHaveLength(2);
});

test('a session that 0.2.0 stored resumes with its tokens, and gains a desk token and link keys @req:lan-lifecycle', async () => {
  const server = await startTestServer();
  const tokens = { viewer: 'a'.repeat(32), terminal: 'b'.repeat(32) };
  await saveDeviceValue(server.getContext(), defineDeviceValue('share_tokens'), {
    deploymentId: server.deploymentId,
    tokens,
  });
  const { share, lock } = await restartApp(server);
  await lock.unlockWithPin(TEST_PIN);
  await expect.poll(() => share.getState().session?.isListening).toBe(true);
  const secret = expect.stringMatching(/^[0-9a-f]{32}$/);
  expect(share.getState().session).toMatchObject({
    tokens: { ...tokens, desk: secret },
    linkKeys: { terminal: secret, desk: secret },
  });
  expect((await server.sendRequest('/api/terminal-config', { token: tokens.terminal })).status).toBe(200);
});

test('a port that is in use after a restart of the app is reported', async () => {
  const server = await startTestServer();
  const { share, lock } = await restartApp(server);
  await occupyPort(server.getSession().port);
  await lock.unlockWithPin(TEST_PIN);
  await expect.poll(() => share.getState().session?.error?.code).toBe('port_unavailable');
});

test.for([
  ['a stop', ({ share }) => share.stopSharing()],
  ['archiving', ({ getContext, deploymentId }) => archiveDeployment(getContext(), deploymentId, {})],
])(
  'after %s and a restart of the app the server is off, and the warning remains until it is dismissed @req:lan-lifecycle',
  async ([, endSharing]) => {
    const server = await startTestServer();
    await server.sendRequest('/api/terminal-config', { headers: { 'X-Terminal-Id': 'terminal-1' } });
    await endSharing(server);
    const { share, lock } = await restartApp(server);
    await lock.unlockWithPin(TEST_PIN);
    await expect.poll(share.getState).toMatchObject({
      session: null,
      stations: [{ deploymentId: server.deploymentId, isConnected: false }],
    });
    share.dismissStation('terminal-1');
    expect(share.getState().stations).toEqual([]);
  },
);

test('opening another database ends the session', async () => {
  const { lock, share, sendRequest, lockPhone } = await startTestServer();
  await sendRequest('/api/terminal-config');
  await lockPhone();
  await lock.createNewDatabase(TEST_PIN);
  await expect.poll(share.getState).toEqual({ session: null, stations: [] });
});

test('a port in use fails a start, and a restart is retried until the port is free', async () => {
  const { share, lock, deploymentId, getSession, lockPhone, waitForListening } = await startTestServer();
  const { port } = getSession();
  await lockPhone();
  const otherServer = await occupyPort(port);
  await lock.unlockWithPin(TEST_PIN);
  await expect.poll(() => getSession().error?.code).toBe('port_unavailable');
  await otherServer.close();
  await waitForListening(true);

  await share.stopSharing();
  await occupyPort(port);
  await expect(share.startSharing(deploymentId, port)).rejects.toMatchObject({
    code: 'port_unavailable',
    parameters: { port },
  });
  expect(getSession()).toBeNull();
});

test('a denied local network permission fails the start', async () => {
  const { share, ports, deploymentId } = await startTestServer();
  ports.localNetwork.requestPermission = async () => false;
  await expect(share.startSharing(deploymentId, 0)).rejects.toMatchObject({ code: 'local_network_denied' });
});

test('on a hotspot the address is typed, or learned from the first client', async () => {
  const localNetwork = { requestPermission: async () => true, getAddress: async () => null };
  const { share, getSession, sendRequest } = await startTestServer({ localNetwork });
  expect(getSession().address).toBeNull();
  for (const text of ['172.20.10.1', ' 172,20,10,1 ', 'http://172.020.010.001/']) {
    await share.setAddress(text);
    expect(getSession().address).toBe('172.20.10.1');
  }
  await expect(share.setAddress('172.20.10')).rejects.toMatchObject({
    fields: { address: { code: 'address_invalid' } },
  });
  await share.setAddress('');
  await sendRequest('/api/state');
  expect(getSession().address).toBe('127.0.0.1');
});
