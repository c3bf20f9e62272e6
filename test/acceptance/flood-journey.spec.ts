import { logFileSchema } from '../../src/reports/json/log-file';
import { verifyLogFile } from '../../src/reports/json/verify-log-file';
import { pickFile } from '../support/browser-actions';
import { lockAndUnlockAt, lockByIdleTimeoutAt, setUpDevice, unlockDevice } from '../support/device-steps';
import { expect, scanQrCode, signIn, test } from '../support/lan-fixture';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';
import { createStablePort } from '../support/test-phone';
import {
  acknowledgeAndConfirm,
  downloadWithButton,
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  pressButtons,
} from '../support/ui-steps';

const PASSWORD = 'Sandsack-Pegel-7';
const PERSONAL_DATA_PATTERN = /Jörg|Müller|Ayşe|Demir|Łukasz|Nowak|Mara Test|Brandt|Okonkwo|0171 3920012/;

test.use({ locale: 'de' });

async function startDeployment(page) {
  await fillFields(page, { Name: 'Jörg Müller' });
  await pressButton(page, 'Weiter');
  await fillFields(page, { Einsatzname: 'Hochwasser Ahr', Koordinaten: '50,3356 6,9475' });
  await pressButton(page, 'Einsatz beginnen');
}

async function checkInConvoy(page) {
  await pressButtons(page, 'Einheit anmelden', 'Weitere Angaben');
  await fillFields(page, {
    Heimatstandort: 'Sinzig',
    Verband: 'Zug Süd',
    Ansprechperson: 'Mara Test',
    Telefon: '0171 3920012',
  });
  for (const number of [1, 2, 3, 4]) {
    await pressButton(page, 'LF 20');
    await fillFields(page, { Kennzeichen: `AW-FW ${number}`, Funkrufname: `Florian Sinzig ${number}` });
    await pressButton(page, 'Speichern und nächste');
    await expect(getText(page, `Florian Sinzig ${number} angemeldet`)).toBeVisible();
  }
  await pressButton(page, 'Zurück');
}

async function requestRescueUnit(page) {
  await pressButtons(page, 'Anforderung', /^Benötigte Art/);
  await page.getByRole('searchbox').last().fill('GKW');
  await pressButton(page, /^Technische Hilfe/);
  await fillFields(page, { Titel: 'Deichwache stellen' });
  await pressButton(page, 'Anforderung speichern');
}

async function checkInAtTerminal(page, openLanPage) {
  await pressButton(page, 'Stationen');
  await fillFields(page, { Port: String(createStablePort()) });
  await pressButton(page, 'Server starten');
  await pressButton(page, 'Sperren und pausieren');
  const terminal = await openLanPage(await scanQrCode(page, 'Einfahrt'));
  await pressButton(page, 'Zurück');
  await signIn(terminal, { stationName: 'Einfahrt Nord' });
  await fillFields(terminal, { Fahrzeug: 'GKW', Funkrufname: 'Heros 22/51' });
  await getText(terminal, 'Weitere Angaben').click();
  await fillFields(terminal, { Ansprechperson: 'Uwe Brandt' });
  await pressButton(terminal, 'Speichern und nächste');
  await expect(getText(terminal, '#5 Heros 22/51 angemeldet')).toBeVisible();

  await expect(page.getByTestId('alert-bar')).toHaveText(/Passende Einheit verfügbar.*Deichwache/);

  await lockByIdleTimeoutAt(page, '06:30');
  await expect(getText(terminal, 'Keine Verbindung zum Telefon')).toBeVisible();
  await fillFields(terminal, { Fahrzeug: 'RTW', Funkrufname: 'Rotkreuz 83/1' });
  await pressButton(terminal, 'Anmelden');
  await expect(getText(terminal, 'Noch nicht gesendet (1)').first()).toBeVisible();
  await unlockDevice(page);
  await expect(page.getByTestId('total-strength')).toHaveText('0/7/40/47');
  await expect(getText(page, 'Deutsches Rotes Kreuz')).toBeVisible();
  return terminal;
}

async function dispatchFormation(page) {
  await openTab(page, 'Einheiten');
  await pressButtons(page, 'Mehrere Einheiten auswählen', 'Verband', /^Zug Süd/);
  await expect(getButton(page, /4 ausgewählt/)).toBeVisible();
  await pressButton(page, 'Auftrag');
  await fillFields(page, { Titel: 'Keller bei Okonkwo auspumpen' });
  await pressButton(page, 'Auftrag erteilen');
  await openTab(page, 'Tagebuch');
  await pressButton(page, 'Neuer Eintrag');
  await fillFields(page, { Text: 'Brandt meldet Pegel 5,75 m. Rückruf an Mara Test, 0171 3920012.' });
  await pressButton(page, 'Eintrag speichern');
  await expect(getButton(page, /Pegel 5,75 m/)).toBeVisible();
}

async function handOverShift(page, name) {
  await pressButtons(page, /^Verfasser:/, 'Profil hinzufügen');
  await fillFields(page, { Name: name });
  await pressButtons(page, 'Speichern', `${name} Übergeben`);
  await expect(getButton(page, /^Sicherung erstellen/)).toBeVisible();
}

async function completeTaskFromBriefing(page) {
  await expect(getText(page, '4 Ablösungen überfällig')).toBeVisible();
  await pressButton(page, /^Offene Aufträge: 2/);
  await pressButtons(page, /^Keller bei Okonkwo/, 'Abschließen', 'Auftrag abschließen');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Zurück');
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
  await expect(getButton(page, /^Deichwache stellen/)).toBeVisible();
}

async function createTransferFile(page) {
  await openTab(page, 'Mehr');
  await pressButton(page, 'An anderes Gerät übergeben');
  await fillFields(page, { Passwort: PASSWORD, 'Passwort wiederholen': PASSWORD });
  await pressButton(page, 'Einsatz übergeben');
  const file = await downloadWithButton(page, 'Übergeben');
  await expect(getText(page, 'Diese Kopie ist schreibgeschützt.')).toBeVisible();
  return file;
}

async function receiveTransferFile(page, file) {
  await pickFile(page, file, () => pressButton(page, 'Datei wählen'));
  await fillFields(page, { Passwort: PASSWORD });
  await pressButtons(page, 'Öffnen', 'Übernehmen', 'Profil wählen', 'Łukasz Nowak Auswählen');
  await expect(getButton(page, /^Offene Aufträge: 1 Deichwache stellen/)).toBeVisible();
  await pressButton(page, 'Zur Übersicht');
  await expect(page.getByTestId('total-strength')).toHaveText(['0/7/40/47']);
}

/** Returns the master hash. */
async function archiveDeployment(page) {
  await openTab(page, 'Mehr');
  await pressButtons(page, 'Einsatz archivieren', 'Archivieren');
  await acknowledgeAndConfirm(page, 'Archivieren und versiegeln');
  return getText(page, /^[0-9a-f]{64}$/).textContent();
}

async function anonymiseDeployment(page) {
  await pressButton(page, 'Anonymisieren');
  await fillFields(page, { 'Weiterer Name oder Begriff': 'Okonkwo' });
  await pressButton(page, 'Begriff hinzufügen');
  await expect(page.getByRole('checkbox', { name: /^Okonkwo/ })).toBeChecked();
  // A lock must not drop the added term.
  await lockAndUnlockAt(page, '23:10');
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Einsatz anonymisieren');
  await acknowledgeAndConfirm(page, 'Anonymisieren');
  await expect(getText(page, 'Prüfung bestanden.')).toBeVisible();
  await pressButton(page, 'Fertig');
}

test('a flood day on two devices ends in a verified logbook without names @req:anonymisation @req:lan-terminal', async ({
  app,
  page,
  secondApp,
  openLanPage,
}) => {
  test.slow();
  await setUpDevice(app, '06:00', 'Einrichten');
  await startDeployment(page);
  await checkInConvoy(page);
  await requestRescueUnit(page);
  const terminal = await checkInAtTerminal(page, openLanPage);
  await dispatchFormation(page);

  await lockAndUnlockAt(page, '14:00');
  await handOverShift(page, 'Ayşe Demir');
  await completeTaskFromBriefing(page);

  await lockAndUnlockAt(page, '22:00');
  await handOverShift(page, 'Łukasz Nowak');
  await pressButton(page, 'Zur Übersicht');
  const transferFile = await createTransferFile(page);
  await expect(getText(terminal, 'an ein anderes Telefon übergeben')).toBeVisible();

  const secondPage = secondApp.page;
  await setUpDevice(secondApp, '23:00', 'Sicherung wiederherstellen');
  await receiveTransferFile(secondPage, transferFile);
  const masterHash = await archiveDeployment(secondPage);
  await anonymiseDeployment(secondPage);
  await pressButtons(secondPage, 'Exporte', /^Prüfbares Tagebuch/);
  const json = (await downloadWithButton(secondPage, 'Erstellen und teilen')).buffer.toString();

  const logFile = logFileSchema.parse(JSON.parse(json));
  expect(verifyLogFile(logFile, lowCostCryptoProvider.computeSha256, masterHash)).toMatchObject({
    failures: [],
    isAnonymised: true,
  });
  expect(json).not.toMatch(PERSONAL_DATA_PATTERN);
  for (const text of ['Florian Sinzig 4', 'Einfahrt Nord', 'Pegel 5,75 m', 'Von anderem Gerät übernommen'])
    expect(json).toContain(text);
  const headers = logFile.entries.map(({ header }) => header);
  expect(headers.filter(({ kind }) => kind === 'handover')).toMatchObject([
    { writer_number: 1 },
    // Writer 2 is the gate's operator.
    { writer_number: 3 },
  ]);
  expect(headers.at(-1).writer_number).toBe(4);
});
