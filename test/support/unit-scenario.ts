import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { getTask, listTasks } from '../../src/core/tasks/task-queries';
import { getForceSummary } from '../../src/core/units/get-force-summary';
import { getUnit } from '../../src/core/units/get-unit';
import { listUnits } from '../../src/core/units/list-units';
import { getUnitHistory } from '../../src/core/units/unit-history-queries';
import { formatTime } from '../../src/domain/time/format-time';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamp';
import { getDeployedDurationMs, getPeriodDurationMs } from '../../src/domain/units/period-durations';
import { getStrengthTotal } from '../../src/domain/units/strength';
import {
  assignUnits,
  cancelTask,
  changeUnitStatus,
  checkOutUnits,
  completeTask,
  createTask,
  releaseUnits,
  revertEntries,
  setRestPeriod,
  splitUnit,
  updateTask,
  updateUnit,
  voidUnit,
} from './commands';
import { createTestDeployment, START_TIME } from './test-context';

const UNIT_COMMANDS = {
  changeUnitStatus,
  setRestPeriod,
  checkOutUnits,
  voidUnit,
  splitUnit,
  updateUnit,
  revertEntries,
};
const TASK_COMMANDS = { createTask, updateTask, assignUnits, releaseUnits, completeTask, cancelTask };

/** The timestamp of `time`, such as `14:20`, on the day on which the test clock starts at 12:00. */
export function toTestTime(time) {
  return START_TIME.replace('12:00', time);
}

function bindArguments(functions, ...leadingArguments) {
  return Object.fromEntries(
    Object.entries(functions).map(([name, run]) => [name, run.bind(null, ...leadingArguments)]),
  );
}

export async function createUnitScenario(options) {
  return bindUnitScenario(await createTestDeployment(options));
}

/** `environment`, with the unit and task functions bound to its deployment. */
export function bindUnitScenario(environment) {
  const { context, deploymentId, clock } = environment;
  const { database } = context;
  const readHistory = (unitId) => getUnitHistory(database, deploymentId, unitId);
  return {
    ...environment,
    ...bindArguments({ ...UNIT_COMMANDS, ...TASK_COMMANDS, verifyChain }, context, deploymentId),
    ...bindArguments({ getUnit, getUnitHistory, getTask, listTasks }, database, deploymentId),
    executeCommand: createCommandExecutor(context, deploymentId),
    setTime: (time) => clock.setNow(toTestTime(time)),
    listUnits: (filter) => listUnits(database, deploymentId, clock.getNow(), filter),
    getForceSummary: () => getForceSummary(database, deploymentId, clock.getNow()),
    getLastEntry: () =>
      database.selectFrom('log_entries').selectAll().orderBy('seq', 'desc').executeTakeFirst(),
    async checkInTestUnits(unitCount) {
      const unitIds = [];
      while (unitIds.length < unitCount) unitIds.push((await environment.checkInTestUnit()).id);
      return unitIds;
    },
    /** Example: `['12:00 resting', '12:30 deployed']`. */
    async listStatusStarts(unitId) {
      return (await readHistory(unitId)).statusPeriods.map(
        ({ start, status }) => `${formatTime(start)} ${status}`,
      );
    },
    async getDeployedMinutes(unitId) {
      return getDeployedDurationMs(await readHistory(unitId), { now: clock.getNow() }) / MINUTE_MS;
    },
    async getPersonHours(unitId) {
      const { strengthPeriods } = await readHistory(unitId);
      const getPersonMs = (period) =>
        getStrengthTotal(period.strength) * getPeriodDurationMs(period, { now: clock.getNow() });
      return strengthPeriods.reduce((sum, period) => sum + getPersonMs(period), 0) / HOUR_MS;
    },
  };
}

/** What an `invalid_input` error with `code` on `field` matches. */
export function buildFieldError(field, code) {
  return { code: 'invalid_input', fields: { [field]: { code } } };
}
