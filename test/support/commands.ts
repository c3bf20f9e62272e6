import { runCommandTransaction } from '../../src/core/commands/command-transaction';
import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { getDeployment } from '../../src/core/deployments/deployment-queries';
import { selectStoredEntries } from '../../src/core/hash-chain/stored-entries';
import { listMealPlans } from '../../src/core/meals/meal-queries';
import { getTask } from '../../src/core/tasks/task-queries';
import { getUnit } from '../../src/core/units/get-unit';
import { KEEP_START_CONFIRMATION } from '../../src/domain/time/deployment-start';

// Shorthands for `executeCommand` with positional ids. Those that create or edit an entity return it with `seqs`.
// A last argument holds the request's options, such as `confirmations`. A time before the start is confirmed,
// and without `confirmations` an edit is a correction.

const readUnit = (reader, deploymentId, receipt, input) =>
  getUnit(reader, deploymentId, input.unit_id ?? receipt.entity_ids[0]);
const readTask = (reader, deploymentId, receipt, input) =>
  getTask(reader, deploymentId, input.task_id ?? receipt.entity_ids[0]);
const readEntry = (reader, deploymentId, { seqs }) =>
  selectStoredEntries(reader, deploymentId).where('entry.seq', '=', seqs.at(-1)).executeTakeFirst();

function defineShorthand(commandName, { idKey, readEntity } = {}) {
  return async (context, deploymentId, ...commandArguments) => {
    const idInput = idKey ? { [idKey]: commandArguments.shift() } : {};
    const input = { ...commandArguments[0], ...idInput };
    const receipt = await createCommandExecutor(context, deploymentId)(commandName, input, {
      ...commandArguments[1],
      confirmations: [
        KEEP_START_CONFIRMATION,
        ...(commandArguments[1]?.confirmations ?? ['edit_mode:correction']),
      ],
    });
    if (!readEntity || (receipt.seqs.length === 0 && !idKey)) return receipt;
    const entity = await readEntity(context.database, deploymentId, receipt, input);
    // Not enumerable, so that the entity equals one that is read later.
    return Object.defineProperty(entity, 'seqs', { value: receipt.seqs });
  };
}

export async function createDeployment(context, input) {
  const { entity_ids } = await createCommandExecutor(context)('createDeployment', input);
  return getDeployment(context.database, entity_ids[0]);
}
export async function createSuccessorDeployment(context, predecessor_id, input, options) {
  const executeCommand = createCommandExecutor(context);
  const { entity_ids } = await executeCommand(
    'createSuccessorDeployment',
    { ...input, predecessor_id },
    options,
  );
  return getDeployment(context.database, entity_ids[0]);
}
export const updateDeployment = defineShorthand('updateDeployment');
export const archiveDeployment = defineShorthand('archiveDeployment', { readEntity: getDeployment });
export const handOverShift = (context, writer_id) =>
  createCommandExecutor(context)('handOverShift', { writer_id });
export const resumeDeployment = (context, deployment_id) =>
  createCommandExecutor(context)('resumeDeployment', { deployment_id });

const defineListShorthand = (commandName, listKey) => async (context, deploymentId, items, progress) =>
  (await createCommandExecutor(context, deploymentId)(commandName, { [listKey]: items }, { progress }))
    .entity_ids;
export const announceUnit = defineShorthand('announceUnit');
export const announceUnits = defineListShorthand('announceUnits', 'units');
export const cancelAnnouncements = defineListShorthand('cancelAnnouncements', 'announced_unit_ids');

export const checkInUnit = defineShorthand('checkInUnit', { readEntity: readUnit });

export const changeUnitStatus = defineShorthand('changeUnitStatus');
export const setRestPeriod = defineShorthand('setRestPeriod');
export const checkOutUnits = defineShorthand('checkOutUnits');
export const voidUnit = defineShorthand('voidUnit', { idKey: 'unit_id' });
export const updateUnit = defineShorthand('updateUnit', { idKey: 'unit_id', readEntity: readUnit });
export const splitUnit = defineShorthand('splitUnit', {
  idKey: 'unit_id',
  readEntity: async (reader, deploymentId, { entity_ids }) => ({
    newUnit: await getUnit(reader, deploymentId, entity_ids[1]),
  }),
});
export const revertEntries = (context, deploymentId, { seqs }) =>
  createCommandExecutor(context, deploymentId)('revertEntries', { seqs });

export const createTask = defineShorthand('createTask', { readEntity: readTask });
export const updateTask = defineShorthand('updateTask', { idKey: 'task_id', readEntity: readTask });
export const assignUnits = defineShorthand('assignUnits', { idKey: 'task_id' });
export const releaseUnits = defineShorthand('releaseUnits', { idKey: 'task_id' });
export const completeTask = defineShorthand('completeTask', { idKey: 'task_id' });
export const cancelTask = defineShorthand('cancelTask', { idKey: 'task_id' });

export const addLogEntry = defineShorthand('addLogEntry', { readEntity: readEntry });
export const correctLogEntry = defineShorthand('correctLogEntry', {
  idKey: 'original_seq',
  readEntity: readEntry,
});
export const fileSituationReport = defineShorthand('fileSituationReport', { readEntity: readEntry });

export const saveMealPlan = defineShorthand('saveMealPlan', {
  readEntity: async (reader, deploymentId, { entity_ids }) =>
    (await listMealPlans(reader, deploymentId)).find(({ id }) => id === entity_ids[0]),
});
export const saveForecast = defineShorthand('saveForecast', { idKey: 'periods' });
export const removeForecast = defineShorthand('removeForecast');

/** Runs `handler` as the body of a command that `COMMANDS` does not have. */
export function runInCommandScope(context, deploymentId, handler) {
  return runCommandTransaction(context, {}, async ({ openScope }) =>
    handler((await openScope(deploymentId)).scope),
  );
}
