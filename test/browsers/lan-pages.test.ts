import { beforeEach, describe, expect, test } from 'vitest';
import { setBackupPassword } from '../../src/core/backup/backup-password';
import { startLiveBackup } from '../../src/core/live-backup/live-backup-commands';
import { listLogEntries } from '../../src/core/logbook/entry-queries';
import { NEW_PASSWORD_INPUT, previewBytes } from '../support/test-backups';
import { startTestServer } from '../support/test-server';
import { KEYS, openBrowserPage } from './browser-page';
import { startFirefoxSession } from './firefox-session';
import { startWebKitSession } from './webkit-session';

/** Runs in the page. Neither protocol can read a download, so this keeps its content instead. */
function interceptDownload() {
  URL.createObjectURL = (blob) => {
    window.downloadedBlob = blob;
    return '';
  };
  HTMLAnchorElement.prototype.click = () => undefined;
}

describe.each([
  ['Firefox', startFirefoxSession],
  ['WebKit', startWebKitSession],
])('%s', (_, startSession) => {
  let page, phone;

  beforeEach(async () => {
    phone = await startTestServer();
    page = await openBrowserPage(startSession);
  });

  async function openStation(pageName) {
    await page.loadUrl(phone.getPageUrl(pageName));
    await page.fillField('Your name', 'robin');
    await page.clickElement('Continue');
    await page.waitForText('The phone has every entry.');
  }

  /** The document that queued a command ends before the phone returns, so only the stored queue can deliver it. */
  async function reloadAfterOutage(pageName) {
    await page.waitForText('Waiting to be sent (1)');
    await page.loadUrl('about:blank');
    await phone.unlockPhone();
    await page.loadUrl(phone.getPageUrl(pageName));
  }

  async function startOutage() {
    await phone.lockPhone();
    await page.waitForText('No connection to the phone');
  }

  test('the board shows a change and fits the screen', async () => {
    await page.loadUrl(phone.getPageUrl('dashboard'));
    await page.waitForText('No units are present.');
    await phone.checkInTestUnit({ callsign: 'Florian 1/44', vehicle: 'LF 20' });
    await page.waitForText('Florian 1/44');
    await page.waitForText('1\u00a0Engine');
    await page.pollPage(() => document.documentElement.scrollHeight - innerHeight).toBe(0);
  });

  test('the gate sends an encrypted command, and a queued one after a reload', async () => {
    async function checkInUnit(callsign) {
      await page.fillField('Callsign', callsign);
      await page.fillField('Strength', '0/1/5');
      await page.clickElement('Check in');
    }
    await openStation('terminal');
    await checkInUnit('florian 1');
    await page.waitForText('#1 florian 1 checked in');
    await startOutage();
    await checkInUnit('heros 2');
    await reloadAfterOutage('terminal');
    await page.waitForText('Check-in: heros 2 (#2)');
    expect(await phone.listUnits()).toMatchObject([
      { callsign: 'florian 1' },
      { callsign: 'heros 2', crew: 5 },
    ]);
  });

  test('the desk logs from the keyboard, and keeps a queued entry and a draft across a reload', async () => {
    const waitForFocus = (name) =>
      page.pollPage(() => [document.activeElement.name, document.activeElement.value]).toEqual([name, '']);
    await phone.checkInTestUnit({ callsign: 'Heros 22/51' });
    await openStation('desk');
    await page.waitForText('Heros 22/51');
    await waitForFocus('sender');
    await page.typeText('her');
    await page.pollPage(() => document.querySelector('[role=option]')?.textContent).toBe('Heros 22/51');
    await page.typeText(`${KEYS.arrowDown}${KEYS.enter}command${KEYS.enter}bridge closed`);
    await page.pressKeys(KEYS.control, KEYS.enter);
    await page.waitForText('Entry no. 3 saved');
    await startOutage();
    await page.fillField('Text', 'bridge open');
    await page.pressKeys(KEYS.control, KEYS.enter);
    await waitForFocus('sender');
    await page.fillField('Text', 'unfinished');
    await reloadAfterOutage('desk');
    await page.waitForText('No. 4');
    await page.pollPage(() => document.querySelector('textarea').value).toBe('unfinished');
    const { items } = await listLogEntries(phone.getContext().database, phone.deploymentId, {
      kind: 'manual',
    });
    expect(items).toMatchObject([
      { text: 'bridge open' },
      { sender: 'Heros 22/51', recipient: 'command', text: 'bridge closed', writer_name: 'robin' },
    ]);
  });

  test('the backup in IndexedDB survives a reload, and is saved without the phone', async () => {
    await setBackupPassword(phone.getContext(), NEW_PASSWORD_INPUT);
    await openStation('desk');
    await expect.poll(() => phone.share.getState().stations, { timeout: 60_000 }).toHaveLength(1);
    const [{ id }] = phone.share.getState().stations;
    await startLiveBackup(phone.getContext(), phone.deploymentId, { id, name: null });
    await page.waitForText('Up to date, up to entry 1');
    await page.loadUrl('about:blank');
    await phone.checkInTestUnit();
    await page.loadUrl(phone.getPageUrl('desk'));
    await page.waitForText('Up to date, up to entry 2');
    await startOutage();
    await page.waitForText('As of ');
    await page.evaluateFunction(interceptDownload);
    await page.clickElement('Save backup');
    await page.pollPage(() => window.downloadedBlob?.size ?? 0).toBeGreaterThan(0);
    const bytes = await page.evaluateFunction(async () => [
      ...new Uint8Array(await window.downloadedBlob.arrayBuffer()),
    ]);
    await phone.unlockPhone();
    expect((await previewBytes(phone.getContext(), Uint8Array.from(bytes))).plans).toMatchObject([
      { outcome: 'equal' },
    ]);
  });
});
