import { cpSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { createNodeTcpListener } from '../../dev/host/node-tcp-listener';
import { generatedAssets } from '../../generated/assets';
import { createApplication } from '../../src/create-application';
import { resolveAsSameUnit } from '../../src/web/terminal/resolve-as-same-unit';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';
import { createTestBrowser } from '../support/test-browser';
import { createTestPorts } from '../support/test-context';
import { TEST_PIN } from '../support/test-device';
import { bindUnitScenario, toTestTime } from '../support/unit-scenario';

// Written by 0.2.0: a phone whose server was running with the station PIN 4711, and a terminal with three queued
// check-ins. One was refused as a duplicate, one was applied without a confirmation, and one was never sent.
const FIXTURE_DIRECTORY = 'test/fixtures/running-server';
const terminal = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/terminal.json`, 'utf8'));
const EXPECTED_UNITS = [
  { callsign: 'Florian 1/44', checked_in_at: toTestTime('12:00') },
  { crew: 2, checked_in_at: toTestTime('12:02') },
  { crew: 3, checked_in_at: toTestTime('12:03'), contact_name: 'Mara Test', notes: 'Needs diesel' },
];

/** Listens on a free port in place of the stored one. */
async function startUpdatedPhone() {
  const requestedPorts = [];
  const tcpListener = {
    listen(options) {
      requestedPorts.push(options.port);
      return createNodeTcpListener('127.0.0.1').listen({ ...options, port: 0 });
    },
  };
  const { ports, clock, dataDirectory } = createTestPorts({
    tcpListener,
    cryptoProvider: lowCostCryptoProvider,
  });
  cpSync(`${FIXTURE_DIRECTORY}/phone`, dataDirectory, { recursive: true });
  clock.advanceMinutes(10);
  const { lock, share } = createApplication(ports, generatedAssets);
  onTestFinished(() => share.stopSharing().then(lock.lock));
  await lock.start();
  await lock.unlockWithPin(TEST_PIN);
  const getSession = () => share.getState().session;
  await expect.poll(() => getSession()?.isListening).toBe(true);
  const { deploymentId, port } = getSession();
  const scenario = bindUnitScenario({ context: lock.getState().context, deploymentId, clock });
  return { ...scenario, requestedPorts, getSession, getOrigin: () => `http://127.0.0.1:${port}` };
}

test.each(['browser storage', 'file'])(
  'the server of 0.2.0 resumes, and receives each check-in from its %s once @req:lan-terminal',
  async (source) => {
    const phone = await startUpdatedPhone();
    expect(phone.requestedPorts).toEqual([terminal.port]);
    expect(phone.getSession().tokens).toMatchObject(terminal.tokens);
    const browser = createTestBrowser(phone);
    if (source !== 'file') Object.assign(browser.localStorage, terminal.localStorage);
    const gate = await browser.openConnectedTab();
    expect(gate.getState().pinPrompt).toMatchObject({ reason: 'required' });
    gate.submitPin('4711');
    if (source === 'file') gate.importEntries(readFileSync(`${FIXTURE_DIRECTORY}/queue-file.json`, 'utf8'));
    await gate.synchronize();

    expect(gate.getState().entries).toMatchObject([{ refusal: { code: 'duplicate_unit' } }]);
    const [[entry], view] = [gate.getState().entries, gate.getView()];
    resolveAsSameUnit(
      { client: gate, view, language: 'en' },
      entry,
      view.findUnit(entry.refusal.parameters.unit_id),
    );
    await gate.synchronize();
    expect(gate.getState().entries).toEqual([]);
    expect((await phone.listUnits()).units).toMatchObject(EXPECTED_UNITS);
  },
);
