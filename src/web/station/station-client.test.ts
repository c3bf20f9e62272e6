import { expect, test } from 'vitest';
import { createDeployment } from '../../../test/support/commands';
import { createTestBrowser } from '../../../test/support/test-browser';
import { startTestServer } from '../../../test/support/test-server';
import { encodeQueueFile } from './queue/queue-file';

async function startTerminal() {
  const server = await startTestServer();
  const browser = createTestBrowser(server);
  const listCallsigns = async (deploymentId) =>
    (await server.listUnits(deploymentId)).map(({ callsign }) => callsign);
  return { server, browser, tab: await browser.openConnectedTab(), listCallsigns };
}

test('two tabs, one opened while the phone is unreachable, deliver each entry once and in order @req:lan-terminal', async () => {
  const { server, browser, tab, listCallsigns } = await startTerminal();
  await server.lockPhone();
  const secondTab = await browser.openConnectedTab();
  expect(secondTab.getState().failure).toMatchObject({ status: 0 });
  const callsigns = ['Florian 1', 'Florian 2', 'Florian 3', 'Florian 4'];
  callsigns.forEach((callsign, index) =>
    [tab, secondTab][index % 2].enqueueUnit({ callsign, contact_name: 'Mara Test' }),
  );
  expect(JSON.stringify(browser.localStorage)).toContain('Mara Test');
  await server.unlockPhone();
  await Promise.all([tab.synchronize(), secondTab.synchronize()]);
  expect(await listCallsigns()).toEqual(callsigns);
  expect(JSON.stringify(browser.localStorage)).not.toMatch(/Mara Test/);
});

const EVENTS = {
  'waits 10 min': ({ server }) => server.clock.advanceMinutes(10),
  'sleeps 10 min': ({ browser }) => browser.suspendDevice(10),
  'is set forward': ({ browser }) => browser.shiftWallClock(180),
  'is set back': ({ browser }) => browser.shiftWallClock(-180),
  reloads: (terminal) => (terminal.tab = terminal.browser.openTab()),
  queues: ({ tab }) => tab.enqueueUnit(),
};

test.each([
  'waits 10 min, queues, waits 10 min, queues',
  'waits 10 min, queues, is set forward, waits 10 min, queues',
  'waits 10 min, queues, is set back, waits 10 min, queues',
  'sleeps 10 min, queues, sleeps 10 min, queues, sleeps 10 min',
  'sleeps 10 min, queues, is set forward, waits 10 min, queues',
  'waits 10 min, reloads, queues, waits 10 min, reloads, queues, reloads',
  'waits 10 min, queues, is set back, sleeps 10 min, reloads, queues',
])('arrival times stay correct if the terminal %s', async (scenario) => {
  const terminal = await startTerminal();
  await terminal.server.lockPhone();
  for (const eventName of [...scenario.split(', '), 'waits 10 min']) EVENTS[eventName](terminal);
  await terminal.server.unlockPhone();
  await terminal.tab.synchronize();
  expect(await terminal.server.listUnits()).toMatchObject([
    { checked_in_at: '2025-03-14T12:10:00+01:00' },
    { checked_in_at: '2025-03-14T12:20:00+01:00' },
  ]);
});

test.each([
  [-60, 'waits 10 min', '11:00'],
  [-60, 'sleeps 10 min', '11:00'],
  [60, 'waits 10 min', '13:00'],
])(
  "an entry keeps its age if the phone's clock changes by %i min and the terminal %s",
  async (minuteCount, eventName, expectedTime) => {
    const terminal = await startTerminal();
    const { server, browser, tab } = terminal;
    const desk = await browser.openConnectedTab({ level: 'desk' });
    tab.enqueueUnit();
    await server.lockPhone();
    EVENTS[eventName](terminal);
    browser.shiftPhoneClock(minuteCount);
    await server.unlockPhone();
    await desk.synchronize();
    await tab.synchronize();
    expect(await server.listUnits()).toMatchObject([
      { checked_in_at: `2025-03-14T${expectedTime}:00+01:00` },
    ]);
  },
);

test("a typed past time stays if the phone's clock changes, and a future time waits for the operator", async () => {
  const { server, browser, tab } = await startTerminal();
  const [pastId, futureId] = [tab.enqueueUnit(), tab.enqueueUnit()];
  tab.resubmitEntry(pastId, { timeMs: Date.parse('2025-03-14T12:00:00+01:00') });
  tab.resubmitEntry(futureId, { timeMs: Date.parse('2025-03-14T15:00:00+01:00') });
  await server.lockPhone();
  browser.shiftPhoneClock(60);
  await server.unlockPhone();
  await tab.synchronize();
  expect(tab.getState().entries).toMatchObject([
    { refusal: { fields: { occurred_at: { code: 'time_in_future' } } } },
  ]);
  tab.resubmitEntry(futureId);
  await tab.synchronize();
  expect(await server.listUnits()).toMatchObject([
    { checked_in_at: '2025-03-14T12:00:00+01:00' },
    { checked_in_at: '2025-03-14T13:00:00+01:00' },
  ]);
});

test('a duplicate and an invalid entry wait for the operator without blocking later entries', async () => {
  const { tab, listCallsigns } = await startTerminal();
  for (const input of [
    { callsign: 'A 1' },
    { callsign: 'A 1' },
    { callsign: 'B 2', crew: 1000 },
    { callsign: 'C 3' },
  ])
    tab.enqueueUnit(input);
  await tab.synchronize();
  await tab.synchronize();
  const [duplicateEntry, invalidEntry] = tab.getState().entries;
  expect([duplicateEntry.refusal.code, invalidEntry.refusal.code]).toEqual([
    'duplicate_unit',
    'invalid_input',
  ]);
  expect(await listCallsigns()).toEqual(['A 1', 'C 3']);
  tab.resubmitEntry(duplicateEntry.commandId, {
    input: { ...duplicateEntry.input, confirm_duplicate: true },
  });
  tab.resubmitEntry(invalidEntry.commandId, { input: { ...invalidEntry.input, crew: 10 } });
  await tab.synchronize();
  expect(await listCallsigns()).toEqual(['A 1', 'C 3', 'A 1', 'B 2']);
});

test('an entry is never delivered to another deployment', async () => {
  const { server, browser, tab, listCallsigns } = await startTerminal();
  const { port } = server.getSession();
  tab.enqueueUnit({ callsign: 'Florian 1' });
  const otherDeployment = await createDeployment(server.getContext(), { name: 'Storm' });
  await server.share.startSharing(otherDeployment.id, port);
  expect((await browser.openConnectedTab()).getState().entries).toHaveLength(1);
  await server.share.startSharing(server.deploymentId, port);
  await browser.openConnectedTab();
  expect([await listCallsigns(otherDeployment.id), await listCallsigns()]).toEqual([[], ['Florian 1']]);
});

test('tabs with an old token or PIN do not get a valid terminal rate-limited @req:lan-authentication', async () => {
  const { server, browser } = await startTerminal();
  const oldTabs = Array.from({ length: 6 }, () => browser.openTab());
  await server.share.rotateTokens();
  await server.share.setStationPin('4711');
  const tab = browser.openTab();
  tab.submitPin('0000');
  for (let round = 0; round < 6; round++) {
    for (const oldTab of oldTabs) expect(await oldTab.synchronize()).toMatchObject({ status: 401 });
    await tab.synchronize();
  }
  expect(tab.getState().pinPrompt).toEqual({ reason: 'incorrect', blockedUntilMs: 0 });
  tab.submitPin('4711');
  await tab.synchronize();
  expect(tab.getState()).toMatchObject({ pinPrompt: null, failure: null });
});

test('full storage keeps an entry in memory, reports that, and stores it once there is space', async () => {
  const { browser, tab, listCallsigns } = await startTerminal();
  browser.localStorage.setFull(true);
  tab.enqueueUnit({ callsign: 'Florian 1' });
  expect(tab.getState()).toMatchObject({
    isQueuePersisted: false,
    entries: [{ input: { callsign: 'Florian 1' } }],
  });
  browser.localStorage.setFull(false);
  expect(tab.getState().isQueuePersisted).toBe(true);
  await browser.openConnectedTab();
  expect(await listCallsigns()).toEqual(['Florian 1']);
});

test('a terminal works with storage disabled', async () => {
  const { server, browser, listCallsigns } = await startTerminal();
  await server.share.setStationPin('4711');
  const tab = browser.openTab({
    getStorage() {
      throw new DOMException('Access is denied', 'SecurityError');
    },
  });
  tab.submitPin('4711');
  await tab.synchronize();
  tab.enqueueUnit({ callsign: 'Florian 1' });
  expect(tab.getState().isQueuePersisted).toBe(false);
  await tab.synchronize();
  expect(await listCallsigns()).toEqual(['Florian 1']);
});

test('a saved queue moves to another address, and loading it again creates no duplicate', async () => {
  const { server, tab } = await startTerminal();
  tab.enqueueUnit({ notes: 'Needs diesel' });
  const fileText = encodeQueueFile(tab.getState().entries);
  server.clock.advanceMinutes(3);
  const otherTab = await createTestBrowser(server).openConnectedTab();
  expect([otherTab.importEntries(fileText), otherTab.importEntries(fileText)]).toEqual([1, 0]);
  await otherTab.synchronize();
  otherTab.importEntries(fileText);
  await Promise.all([otherTab.synchronize(), tab.synchronize()]);
  expect(await server.listUnits()).toMatchObject([
    { notes: 'Needs diesel', checked_in_at: '2025-03-14T12:00:00+01:00' },
  ]);
  for (const text of ['', '{}', fileText.replace('"version": 2', '"version": 3')]) {
    expect(() => otherTab.importEntries(text)).toThrow(
      expect.objectContaining({ code: 'queue_file_invalid' }),
    );
  }
});

test('five wrong PINs keep a station blocked, also after a reload, and no wrong PIN is sent twice @req:lan-authentication', async () => {
  const { server, browser, tab } = await startTerminal();
  await server.share.setStationPin('4711');
  await tab.synchronize();
  for (let index = 0; index < 5; index++) {
    expect(tab.getState().pinPrompt.blockedUntilMs).toBe(0);
    tab.submitPin('0000');
    await tab.synchronize();
    await tab.synchronize();
  }
  const blockedPrompt = { reason: 'incorrect', blockedUntilMs: server.clock.getNow().getTime() + 60_000 };
  const reloadedTab = browser.openTab({ sessionStorage: tab.sessionStorage });
  expect([tab, reloadedTab].map((client) => client.getState().pinPrompt)).toEqual([
    blockedPrompt,
    blockedPrompt,
  ]);
  await server.lockPhone();
  await tab.synchronize();
  expect(tab.getState().pinPrompt).not.toBeNull();

  server.clock.advanceMinutes(1);
  await server.unlockPhone();
  await tab.synchronize();
  // A resent PIN would make one of these four failures the fifth.
  for (let index = 0; index < 4; index++)
    expect((await server.postCheckIn({}, { 'X-Station-Pin': '0000' })).status).toBe(401);
  tab.submitPin('4711');
  await tab.synchronize();
  expect(tab.getState().pinPrompt).toBeNull();
});

test('a changed PIN is neither an outage nor a typing error, and a removed one unlocks the station', async () => {
  const { server, tab } = await startTerminal();
  await server.share.setStationPin('4711');
  tab.submitPin('4711');
  await tab.synchronize();
  await server.share.setStationPin('1234');
  await tab.synchronize();
  await tab.synchronize();
  expect(tab.getState()).toMatchObject({ failure: null, pinPrompt: { reason: 'changed' } });
  await server.share.setStationPin(null);
  await tab.synchronize();
  expect(tab.getState().pinPrompt).toBeNull();
});

test('a missing or wrong key keeps the queue until the link is scanned again', async () => {
  const { browser, tab, listCallsigns } = await startTerminal();
  tab.enqueueUnit({ callsign: 'Florian 1' });
  for (const linkKey of [null, 'outdated']) {
    const { failure, entries } = (await browser.openConnectedTab({ linkKey })).getState();
    expect([failure.error.code, entries]).toMatchObject(['link_key_invalid', [{ refusal: null }]]);
  }
  await browser.openConnectedTab();
  expect(await listCallsigns()).toEqual(['Florian 1']);
});

test("a gate does not send the desk's entries in the same browser, and an oversized entry blocks nothing", async () => {
  const { server, browser, tab } = await startTerminal();
  const desk = await browser.openConnectedTab({ level: 'desk' });
  for (const text of ['x'.repeat(70_000), 'Water is rising'])
    desk.enqueueCommand({
      commandName: 'addLogEntry',
      input: { subject: 'Gauge', text },
      label: 'Gauge',
      hasEventTime: true,
    });
  await tab.synchronize();
  expect(() =>
    createTestBrowser(server).openTab().importEntries(encodeQueueFile(desk.getState().entries)),
  ).toThrow('level');
  await desk.synchronize();
  expect(desk.getState()).toMatchObject({
    entries: [{ refusal: { code: 'body_too_large' } }],
    deliveries: [{ receipt: { seqs: [2] } }],
  });
});
