import { generatedAssets } from '../../generated/assets';
import { anonymiseDeployment } from '../../src/core/anonymisation/anonymise-deployment';
import { createBackup } from '../../src/core/backup/create-backup';
import { previewRestore } from '../../src/core/backup/preview-restore';
import { openBackup } from '../../src/core/backup/read-backup';
import { restoreBackup } from '../../src/core/backup/restore-backup';
import { openContext } from '../../src/core/context';
import { runExport } from '../../src/core/exports/run-export';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { createApplication } from '../../src/create-application';
import { parseUnitList } from '../../src/domain/announced-units/parse-unit-list';
import { formatGridReference } from '../../src/domain/location/grid-reference';
import { decodeEebReport } from '../../src/domain/scanning/decode-eeb-report';
import { createDeploymentExport } from '../../src/reports/deployment-exports';
import { vectors } from '../fixtures/eeb-vectors.json';
import {
  addLogEntry,
  announceUnits,
  archiveDeployment,
  createDeployment,
  createTask,
  fileSituationReport,
} from '../support/commands';

const PASSWORD = 'Hochwasser-Übung 2025';

async function queryLanServer(share, deploymentId, { sendRequest, lanPort }) {
  await share.startSharing(deploymentId, lanPort);
  const { port, tokens } = share.getState().session;
  const requestTarget = (target, body = '') =>
    sendRequest(
      port,
      `${target}?t=${tokens.terminal} HTTP/1.1\r\nContent-Length: ${new TextEncoder().encode(body).length}\r\n\r\n${body}`,
    );
  const checkInBody = {
    org: 'THW',
    callsign: 'Heros Köln',
    leaders: 1,
    subleaders: 1,
    crew: 7,
    contact_name: 'Mara Test',
  };
  return {
    checkIn: await requestTarget('POST /api/checkin', JSON.stringify(checkInBody)),
    units: await requestTarget('GET /api/units'),
    state: await requestTarget('GET /api/state'),
    page: await requestTarget('GET /terminal'),
  };
}

async function importUnitLists(context, deploymentId, { readBytes }) {
  const callsigns = [];
  for (const fileName of ['units.xlsx', 'units.csv']) {
    const { units } = await parseUnitList(readBytes(fileName), fileName);
    await announceUnits(context, deploymentId, units);
    callsigns.push(...units.map(({ callsign }) => callsign));
  }
  return callsigns;
}

async function exportReports(context, deploymentId, { readBytes }) {
  const textsByKind = {};
  for (const kind of [
    'logbook_pdf',
    'force_report_pdf',
    'force_overview_pdf',
    'ics_211_pdf',
    'workbook_xlsx',
    'units_csv',
    'logbook_json',
  ]) {
    const { uri } = await runExport(context, createDeploymentExport(kind, deploymentId, { language: 'de' }));
    textsByKind[kind] = new TextDecoder(kind.endsWith('csv') ? 'utf-16le' : 'utf-8').decode(readBytes(uri));
  }
  return textsByKind;
}

async function restoreIntoNewDatabase(context, deploymentId, { ports, openPickedFile }) {
  const file = await openPickedFile(
    (await createBackup(context, { password: PASSWORD, confirmation: PASSWORD })).uri,
  );
  const newContext = await openContext(ports, { fileName: 'restored.db', keyHex: '5a'.repeat(32) });
  const backup = await openBackup(ports.cryptoProvider, file, PASSWORD);
  await restoreBackup(newContext, await previewRestore(newContext, backup));
  return verifyChain(newContext, deploymentId).finally(() =>
    Promise.all([newContext.close(), file.release()]),
  );
}

/** One deployment from setup to anonymisation, through every library that the framework-free code uses. */
export async function runScenario(environment) {
  const { lock, share } = createApplication(environment.ports, generatedAssets);
  await lock.start();
  await lock.setUpPin('482915');
  const { context } = lock.getState();
  await createProfile(context, { name: 'Alex Example' });
  const { id: deploymentId } = await createDeployment(context, { name: 'Überflutung' });

  const responses = await queryLanServer(share, deploymentId, environment);
  const unitId = JSON.parse(responses.checkIn.split('\r\n\r\n')[1]).id;
  await createTask(context, deploymentId, { title: 'Fill sandbags', unit_ids: [unitId] });
  await addLogEntry(context, deploymentId, { subject: 'Call', text: 'Mara Test reports a leak' });
  await fileSituationReport(context, deploymentId);
  const importedCallsigns = await importUnitLists(context, deploymentId, environment);
  await archiveDeployment(context, deploymentId);

  const results = {
    globalTypes: [
      typeof Buffer,
      typeof crypto,
      typeof WebAssembly,
      typeof [].toSorted,
      typeof Intl.PluralRules,
    ],
    responses,
    importedCallsigns,
    decodedReports: vectors.map(({ qr_texts }) => decodeEebReport(qr_texts)),
    gridReference: formatGridReference({ lat: 50.3356, lon: 6.9475 }),
    exportTexts: await exportReports(context, deploymentId, environment),
    restoredChain: await restoreIntoNewDatabase(context, deploymentId, environment),
    anonymisation: await anonymiseDeployment(context, deploymentId),
  };
  await lock.lock();
  return results;
}
