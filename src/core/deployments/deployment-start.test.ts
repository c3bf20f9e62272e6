import { expect, test } from 'vitest';
import { createTestDeployment, START_TIME } from '../../../test/support/test-context';
import { KEEP_START_CONFIRMATION } from '../../domain/time/deployment-start';
import { describeConfirmation } from '../../i18n/confirmations/describe-confirmation';
import { createCommandExecutor } from '../commands/execute-command';
import { getChainHead } from '../hash-chain/stored-entries';
import { getDeployment } from './deployment-queries';

const YESTERDAY = '2025-03-13T12:04:00+01:00';
const LAST_YEAR = '2024-03-14T11:30:00+01:00';
const STATION_WRITER = { id: 'gate', name: 'Jo Gate', role: 'North gate' };

async function createScenario() {
  const { context, deploymentId } = await createTestDeployment();
  return { context, deploymentId, executeCommand: createCommandExecutor(context, deploymentId) };
}

test.each([
  ['2025-03-14T11:59:00+01:00', {}, 'saved', START_TIME],
  [YESTERDAY, {}, 'time_before_start', START_TIME],
  [YESTERDAY, { confirmations: [KEEP_START_CONFIRMATION] }, 'saved', START_TIME],
  [YESTERDAY, { confirmations: ['time_before_start:move_start'] }, 'saved', YESTERDAY],
  [LAST_YEAR, {}, 'time_long_before_start', START_TIME],
  [LAST_YEAR, { confirmations: [KEEP_START_CONFIRMATION] }, 'time_too_early', START_TIME],
  [LAST_YEAR, { confirmations: ['time_long_before_start:edit_time'] }, 'time_too_early', START_TIME],
  [LAST_YEAR, { confirmations: ['time_long_before_start:move_start'] }, 'saved', LAST_YEAR],
  [
    YESTERDAY,
    { writer: STATION_WRITER, confirmations: ['time_before_start:move_start'] },
    'station_time_before_start',
    START_TIME,
  ],
  [YESTERDAY, { writer: STATION_WRITER, confirmations: ['station_time_before_start'] }, 'saved', START_TIME],
  [LAST_YEAR, { writer: STATION_WRITER }, 'time_too_early', START_TIME],
])('an event at %s with %j gives %s', async (occurred_at, options, expectedOutcome, expectedStart) => {
  const { context, deploymentId, executeCommand } = await createScenario();
  const outcome = await executeCommand('addLogEntry', { text: 'Road closed', occurred_at }, options).then(
    () => 'saved',
    (error) => error.parameters.reason ?? error.fields.occurred_at.code,
  );
  expect(outcome).toBe(expectedOutcome);
  expect((await getDeployment(context.database, deploymentId)).started_at).toBe(expectedStart);
  expect((await getChainHead(context.database, deploymentId)).seq > 1).toBe(outcome === 'saved');
});

test('the question states the distance to the start', async () => {
  const { executeCommand } = await createScenario();
  const input = {
    org: 'THW',
    callsign: 'Heros 1',
    leaders: 0,
    subleaders: 1,
    crew: 8,
    occurred_at: LAST_YEAR,
  };
  const { parameters } = await executeCommand('checkInUnit', input).catch((error) => error);
  expect(describeConfirmation(parameters, 'de').message).toBe(
    '14.03.2024 11:30 liegt 365 Tage vor dem Einsatzbeginn (14.03.2025 12:00).',
  );
});

test('the current time needs no confirmation before a prepared deployment starts', async () => {
  const { executeCommand } = await createScenario();
  await executeCommand('updateDeployment', { started_at: '2025-03-15T08:00:00+01:00' });
  expect((await executeCommand('addLogEntry', { text: 'Setup', occurred_at: START_TIME })).seqs).toEqual([3]);
});

test('the receipt omits the entry that moves the start', async () => {
  const { executeCommand } = await createScenario();
  const options = { command_id: 'a'.repeat(32), confirmations: ['time_before_start:move_start'] };
  const addEntry = () => executeCommand('addLogEntry', { text: 'Alarm', occurred_at: YESTERDAY }, options);
  expect(await addEntry()).toEqual({ seqs: [2], entity_ids: [] });
  expect(await addEntry()).toEqual({ seqs: [2], entity_ids: [] });
});

test('last year as a start or as a planned time requires a confirmation', async () => {
  const { executeCommand } = await createScenario();
  for (const [commandName, input] of [
    ['announceUnit', { org: 'THW', callsign: 'Heros 1', expected_at: LAST_YEAR }],
    ['updateDeployment', { started_at: LAST_YEAR }],
    ['createDeployment', { name: 'Storm', started_at: LAST_YEAR }],
  ]) {
    await expect(executeCommand(commandName, input)).rejects.toMatchObject({
      parameters: { reason: 'time_long_past', day_count: 365 },
    });
    expect(
      (await executeCommand(commandName, input, { confirmations: ['time_long_past'] })).seqs,
    ).toHaveLength(1);
  }
});
