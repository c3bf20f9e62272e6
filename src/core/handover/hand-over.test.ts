import { expect, test } from 'vitest';
import { archiveDeployment, createDeployment, handOverShift } from '../../../test/support/commands';
import {
  createTestDeployment,
  createTestPorts,
  executeRawSql,
  openTestContext,
} from '../../../test/support/test-context';
import { formatShortHash } from '../../domain/log/short-hash';
import { listLogEntries } from '../logbook/entry-queries';
import { createProfile } from '../profiles/profile-commands';
import { getActiveWriter } from '../profiles/profile-queries';

const NEXT_WRITER = { name: 'Kim Sample', role: 'Night shift' };

async function listHandovers(context, deploymentId) {
  return (await listLogEntries(context.database, deploymentId, { kind: 'handover' })).items;
}

test('@req:handover names both writers and the head hash, once for a double tap', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const nextWriter = await createProfile(context, NEXT_WRITER);
  expect(
    await Promise.all([handOverShift(context, nextWriter.id), handOverShift(context, nextWriter.id)]),
  ).toMatchObject([{ seqs: [2] }, { seqs: [] }]);

  const [handover, firstEntry] = (await listLogEntries(context.database, deploymentId)).items;
  expect(handover).toMatchObject({
    kind: 'handover',
    writer_name: 'Alex Example',
    text: `From Alex Example (Leader) to Kim Sample (Night shift) · Logbook up to no. 1, hash ${formatShortHash(firstEntry.hash)}`,
  });
  expect(await getActiveWriter(context.database)).toEqual(nextWriter);
});

test('@req:handover is logged in every writable deployment and skips an archived one', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const second = await createDeployment(context, { name: 'Storm' });
  const archived = await createDeployment(context, { name: 'Exercise' });
  await archiveDeployment(context, archived.id, {});
  await handOverShift(context, (await createProfile(context, NEXT_WRITER)).id);

  expect(await listHandovers(context, deploymentId)).toHaveLength(1);
  expect(await listHandovers(context, second.id)).toHaveLength(1);
  expect(await listHandovers(context, archived.id)).toHaveLength(0);
});

test('a failed write leaves the writer and every log as they were', async () => {
  const { context, ports, deploymentId, writer } = await createTestDeployment();
  const [firstId, lastId] = [deploymentId, (await createDeployment(context, { name: 'Storm' })).id].sort();
  const nextWriter = await createProfile(context, NEXT_WRITER);
  await executeRawSql(
    ports,
    `CREATE TRIGGER fail_insert BEFORE INSERT ON log_entries WHEN NEW.deployment_id = '${lastId}'
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await expect(handOverShift(context, nextWriter.id)).rejects.toThrow();
  expect(await getActiveWriter(context.database)).toEqual(writer);
  expect(await listHandovers(context, firstId)).toHaveLength(0);
});

test('without a deployment it only switches the writer', async () => {
  const context = await openTestContext(createTestPorts().ports);
  await createProfile(context, { name: 'Alex Example' });
  const nextWriter = await createProfile(context, NEXT_WRITER);
  expect(await handOverShift(context, nextWriter.id)).toMatchObject({ seqs: [] });
  expect(await getActiveWriter(context.database)).toEqual(nextWriter);
});
