import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import { createBackupBytes, previewBytes, restoreBytes } from '../../../test/support/test-backups';
import { executeRawSql, START_TIME } from '../../../test/support/test-context';
import { formatError } from '../../i18n/errors/format-error';
import { writeDeploymentState } from '../deployments/deployment-state';
import { handOverShift } from '../handover/hand-over';
import { addLogEntry } from '../logbook/entry-commands';
import { createProfile } from '../profiles/profile-commands';
import { createTask } from '../tasks/task-commands';
import { archiveDeployment } from './archive-deployment';

const WRITE_PATHS = ['runCommand', 'runCreationCommand', 'runDeviceCommand', 'runLogRewrite'];

/** The commands that an archived deployment does not refuse, each with the reason. */
const EXEMPT_COMMANDS = {
  anonymiseDeployment: 'is the one permitted change',
  restoreBackup: 'adds only entries that verify, and none verifies after the archive entry',
  createDeployment: 'writes a new deployment',
  createSuccessorDeployment: 'writes a new deployment',
  handOverShift: 'skips archived deployments',
};

function callsAnyFunction(source, functionNames) {
  return new RegExp(`\\b(${functionNames.join('|')})\\s*[(<]`).test(source);
}

/** The exported declarations that reach a write path, directly or through others in their file. */
function listCommandNames(source) {
  const declarations = source.split(/^(?=(?:export )?(?:async )?(?:function|const|class)\b)/m).slice(1);
  const writingNames = new Set(WRITE_PATHS);
  const commandNames = [];
  for (let previousSize = 0; previousSize < writingNames.size;) {
    previousSize = writingNames.size;
    for (const declaration of declarations) {
      const [, name] = /(?:function\*?|const|class) \W*(\w+)/.exec(declaration);
      if (writingNames.has(name) || !callsAnyFunction(declaration, [...writingNames])) continue;
      writingNames.add(name);
      if (declaration.startsWith('export')) commandNames.push(name);
    }
  }
  return commandNames;
}

function findModulePathsByCommandName() {
  const modulePaths = readdirSync('src', { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.resolve('src', fileName));
  return new Map(
    modulePaths.flatMap((modulePath) =>
      listCommandNames(readFileSync(modulePath, 'utf8')).map((name) => [name, modulePath]),
    ),
  );
}

/** The arguments that follow `context` and `deploymentId`, or a function that returns all of them. */
function buildArgumentsByCommandName({ unitId, taskId, backup } = {}) {
  const selection = { unit_ids: [unitId] };
  const strength = { leaders: 0, subleaders: 0, crew: 1 };
  const password = 'correct horse battery';
  return {
    addLogEntry: [{ subject: 'Addendum' }],
    announceUnits: [[{ org: 'THW' }]],
    archiveDeployment: [],
    assignUnits: [taskId, selection],
    cancelAnnouncements: ['all'],
    cancelTask: [taskId],
    changeUnitStatus: [{ ...selection, status: 'deployed' }],
    checkInUnit: [{ org: 'THW', ...strength }],
    checkOutUnits: [selection],
    completeTask: [taskId],
    correctLogEntry: [1, { subject: 'Correction' }],
    createTask: [{ title: 'Sandbags' }],
    fileSituationReport: [],
    mergeExtraEntries: (context, deploymentId) => [context, backup, { deploymentId, seqs: new Set([5]) }],
    releaseUnits: [taskId, selection],
    removeForecast: [],
    restoreAnnouncements: [[]],
    resumeDeployment: [],
    saveForecast: [[{ condition: 'rain', temperature: '8', wind_speed: '25', precip_prob: '80' }]],
    saveMealPlan: [{ persons: 9, dishes: [{ dish_id: 'pea_stew', serving_count: 1 }] }],
    setRestPeriod: [{ ...selection, rest_until: null }],
    splitUnit: [unitId, strength],
    transferDeployment: [{ password, confirmation: password }],
    undoChange: [{ seqs: [3] }],
    updateDeployment: [{ name: 'Renamed' }],
    updateTask: [taskId, { title: 'Renamed' }],
    updateUnit: [unitId, { crew: 3 }],
    voidUnit: [unitId],
  };
}

/** A backup with a fifth entry that `device` does not have. */
async function createDivergingBackup(device) {
  const { context, deploymentId } = await createTargetDevice(device);
  await restoreBytes(context, await createBackupBytes(device.context));
  await addLogEntry(context, deploymentId, { text: 'Written on the second device' });
  return createBackupBytes(context);
}

test('the seal test covers every command in the source @req:sealed-archive', () => {
  const coveredNames = Object.keys({ ...buildArgumentsByCommandName(), ...EXEMPT_COMMANDS });
  expect([...findModulePathsByCommandName().keys()].sort()).toEqual(coveredNames.sort());
});

test('every command fails with "Deployment sealed" and changes nothing @req:sealed-archive', async () => {
  const device = await createSourceDevice();
  const { context, ports, deploymentId, checkInTestUnit } = device;
  const backupBytes = await createDivergingBackup(device);
  const unit = await checkInTestUnit();
  const task = await createTask(context, deploymentId, { title: 'Levee', unit_ids: [unit.id] });
  await archiveDeployment(context, deploymentId);
  const tables = ['log_entries', 'deployments', 'units', 'announced_units', 'tasks', 'meal_plans'];
  const readTables = () => Promise.all(tables.map((table) => executeRawSql(ports, `SELECT * FROM ${table}`)));
  const expectedTables = await readTables();

  const { backup } = await previewBytes(context, backupBytes);
  const modulePaths = findModulePathsByCommandName();
  for (const [name, values] of Object.entries(
    buildArgumentsByCommandName({ unitId: unit.id, taskId: task.id, backup }),
  )) {
    const { [name]: executeCommand } = await import(modulePaths.get(name));
    const commandArguments = Array.isArray(values)
      ? [context, deploymentId, ...values]
      : values(context, deploymentId);
    // `resumeDeployment` does nothing unless the deployment is transferred.
    const transferred_at = name === 'resumeDeployment' ? START_TIME : null;
    await context.runTransaction([], (transaction) =>
      writeDeploymentState(transaction, deploymentId, { transferred_at }),
    );
    const outcome = await executeCommand(...commandArguments).then(
      () => 'succeeded',
      (error) => (error.code === 'deployment_sealed' ? formatError(error, 'en') : String(error)),
    );
    expect.soft(outcome, name).toBe('Deployment sealed');
  }
  await handOverShift(context, (await createProfile(context, { name: 'Next Writer' })).id);

  expect(await readTables()).toEqual(expectedTables);
});
