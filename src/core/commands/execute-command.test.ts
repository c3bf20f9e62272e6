import { expect, test } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import { archiveDeployment, createSuccessorDeployment } from '../../../test/support/commands';
import { CHECK_IN_INPUT } from '../../../test/support/core-access';
import { createBackupBytes, listEntries, restoreBytes } from '../../../test/support/test-backups';
import { START_TIME } from '../../../test/support/test-context';
import { createCommandExecutor } from './execute-command';

const COMMAND_ID = '0123456789abcdef'.repeat(2);

function checkInWithOptions({ context, deploymentId }, options) {
  return createCommandExecutor(context, deploymentId)('checkInUnit', CHECK_IN_INPUT, options);
}

test('a repeated command_id returns the first receipt, also on a device that restored the log', async () => {
  const source = await createSourceDevice();
  const receipt = await checkInWithOptions(source, { command_id: COMMAND_ID });
  expect(receipt).toEqual({ seqs: [5], entity_ids: [expect.any(String)] });
  const target = await createTargetDevice(source);
  await restoreBytes(target.context, await createBackupBytes(source.context));
  for (const device of [source, target]) {
    expect(await checkInWithOptions(device, { command_id: COMMAND_ID })).toEqual(receipt);
    expect(await listEntries(device.context, device.deploymentId)).toHaveLength(5);
  }
});

test('a command_id that is not 32 hex digits is refused', async () => {
  await expect(
    checkInWithOptions(await createSourceDevice(), { command_id: 'Mara Test' }),
  ).rejects.toMatchObject({ fields: { command_id: { code: 'value_invalid' } } });
});

test('a stated writer signs the entries of the command, and not the pending entry of a restore', async () => {
  const source = await createSourceDevice();
  const target = await createTargetDevice(source);
  await restoreBytes(target.context, await createBackupBytes(source.context));
  const writer = { id: 'station-1', name: 'Jo Gate', role: 'North gate' };
  expect((await checkInWithOptions(target, { writer })).seqs).toEqual([6]);
  expect((await listEntries(target.context, target.deploymentId)).slice(4)).toMatchObject([
    { writer_name: 'Kim Spare', writer_number: 2 },
    { writer_name: 'Jo Gate', writer_role: 'North gate', writer_number: 3 },
  ]);
});

test('a command requires a confirmation until confirmations has one of its answers', async () => {
  const { context, deploymentId, clock } = await createSourceDevice();
  await archiveDeployment(context, deploymentId);
  clock.setNow('2025-03-20T08:00:00+01:00');
  const createSuccessor = (confirmations) =>
    createSuccessorDeployment(
      context,
      deploymentId,
      { name: 'Next', includes_units: true },
      { confirmations },
    );
  for (const confirmations of [[], ['successor_gap']])
    await expect(createSuccessor(confirmations)).rejects.toMatchObject({
      code: 'confirmation_required',
      parameters: { reason: 'successor_gap' },
    });
  expect((await createSuccessor(['successor_gap:start_now'])).started_at).toBe('2025-03-20T08:00:00+01:00');
  expect((await createSuccessor(['successor_gap:start_at_end'])).started_at).toBe(START_TIME);
});
