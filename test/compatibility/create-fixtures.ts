import { copyFileSync, existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createNodePorts } from '../../dev/host/node-ports';
import { anonymiseDeployment } from '../../src/core/anonymisation/anonymise-deployment';
import { createBackup } from '../../src/core/backup/create-backup';
import { ENTITY_TABLES } from '../../src/core/database/entity-rows';
import { runExport } from '../../src/core/exports/run-export';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { updateSettings } from '../../src/core/settings/settings';
import { createDeploymentExport } from '../../src/reports/deployment-exports';
import { chooseBackupStation, createBackupStation } from '../support/backup-station';
import {
  addLogEntry,
  announceUnits,
  archiveDeployment,
  checkInUnit,
  correctLogEntry,
  createDeployment,
  createTask,
  fileSituationReport,
  handOverShift,
  saveMealPlan,
} from '../support/commands';
import { FIXTURE_PASSWORD, FIXTURE_PIN } from './fixture-credentials';
import { readStayMinutes } from './read-stay-minutes';
import { seedUnitFacts } from './seed-unit-facts';

/** Writes every entity type and every kind of entry. */
async function seedDeployment(context, name, nextWriter) {
  const { id } = await createDeployment(context, { name, location_lat: 50.5436, location_lon: 7.2475 });
  await announceUnits(context, id, [{ org: 'THW', callsign: 'Heros 22/51', contact_name: 'Jo Muster' }]);
  const unit = await checkInUnit(context, id, {
    org: 'Feuerwehr',
    callsign: 'Florian Löhndorf 1',
    vehicle: 'LF 20',
    plate: 'AW-FL 112',
    leaders: 1,
    subleaders: 1,
    crew: 7,
    contact_name: 'Mara Test',
    contact_phone: '+49 171 3920001',
    notes: 'Größere Pumpe nötig 🚒',
  });
  await checkInUnit(context, id, {
    org: 'Deichwacht',
    leaders: 0,
    subleaders: 0,
    crew: 4,
    idempotency_key: 'terminal-1',
  });
  context.ports.clock.advanceMinutes(45);
  await createTask(context, id, { title: 'Pump out the cellar', priority: 'high', unit_ids: [unit.id] });
  await saveMealPlan(context, id, { persons: 13, dishes: [{ dish_id: 'pea_stew', serving_count: 1 }] });
  const { seq } = await addLogEntry(context, id, {
    subject: 'Fuel',
    text: 'Mara Test asks for 40 l',
    sender: 'Mara Test',
    medium: 'Radio',
  });
  await correctLogEntry(context, id, seq, { subject: 'Fuel', text: 'Mara Test asks for 400 l' });
  await handOverShift(context, nextWriter.id);
  await fileSituationReport(context, id);
  context.ports.clock.advanceMinutes(15);
  return id;
}

async function formatExpectedRows({ database }) {
  const lines = [];
  for (const table of [...ENTITY_TABLES, 'writer_profiles', 'organizations', 'settings'])
    for (const columns of await database.selectFrom(table).selectAll().execute())
      lines.push(JSON.stringify({ table, columns }));
  return `[\n${lines.join(',\n')}\n]\n`;
}

async function createFixtures(outputDirectory) {
  if (!outputDirectory || existsSync(outputDirectory))
    throw new Error(`outputDirectory must be a path that does not exist, received "${outputDirectory}"`);
  const ports = {
    ...createNodePorts(path.join(outputDirectory, 'device')),
    clock: createFakeClock('2025-03-14T12:00:00+01:00'),
  };
  const lock = createLockController(ports);
  await lock.start();
  await lock.setUpPin(FIXTURE_PIN);
  const { context } = lock.getState();
  await updateSettings(context, { deploy_warn_min: 180 });
  const firstWriter = await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  const secondWriter = await createProfile(context, { name: 'Kim Beispiel' });

  const anonymisedId = await seedDeployment(context, 'Storm', secondWriter);
  // The fake clock passes the idle timeout.
  await seedUnitFacts(context, anonymisedId, lock.recordUserActivity);
  await archiveDeployment(context, anonymisedId, {});
  await anonymiseDeployment(context, anonymisedId);
  const activeId = await seedDeployment(context, 'Flood', firstWriter);
  await seedUnitFacts(context, activeId, lock.recordUserActivity);

  // The station's file gets one segment before the last entry and one after it.
  const phone = { context, deploymentId: activeId };
  const station = createBackupStation(phone);
  await chooseBackupStation(phone, FIXTURE_PASSWORD);
  await station.synchronize();
  await addLogEntry(context, activeId, { text: 'Level falling' });
  await updateSettings(context, { report_interval_min: 30 });
  await station.synchronize();
  writeFileSync(path.join(outputDirectory, 'station.brm'), await station.readFileBytes());

  const filesByName = {
    'backup.brm': await createBackup(context, null),
    'logbook.json': await runExport(
      context,
      createDeploymentExport('logbook_json', activeId, { language: 'en' }),
    ),
    'anonymised-logbook.json': await runExport(
      context,
      createDeploymentExport('logbook_json', anonymisedId, { language: 'en' }),
    ),
  };
  for (const [name, { uri }] of Object.entries(filesByName))
    copyFileSync(uri, path.join(outputDirectory, name));
  writeFileSync(path.join(outputDirectory, 'expected-rows.json'), await formatExpectedRows(context));
  writeFileSync(
    path.join(outputDirectory, 'expected-minutes.json'),
    JSON.stringify(await readStayMinutes(context), null, 2),
  );
  await lock.lock();
  await ports.fileStore.deleteCachedFiles();
}

void createFixtures(process.argv[2]);
