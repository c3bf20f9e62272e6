import { expect, test } from 'vitest';
import { createDeployment, updateDeployment } from '../../../test/support/commands';
import {
  createTestDeployment,
  createTestPorts,
  openTestContext,
  START_TIME,
} from '../../../test/support/test-context';
import { createDeploymentFormValues, toDeploymentInput } from '../../domain/deployments/deployment-form';
import { verifyChain } from '../hash-chain/verify-chain';
import { selectDeployment } from './deployment-commands';
import { getDeployment } from './deployment-queries';
import { getDeploymentSelection, listDeploymentOverviews } from './get-selection';

async function listEntryTexts(context, deploymentId) {
  const rows = await context.database
    .selectFrom('log_entries')
    .select('text')
    .where('deployment_id', '=', deploymentId)
    .orderBy('seq')
    .execute();
  return rows.map(({ text }) => text);
}

test('a new deployment is selected and listed first, and another can be selected @req:deployments', async () => {
  const { context, clock, deploymentId } = await createTestDeployment();
  clock.advanceMinutes(5);
  const storm = await createDeployment(context, {
    name: ' Storm ',
    address: 'Market square',
    is_exercise: true,
  });
  expect(storm).toMatchObject({
    name: 'Storm',
    status: 'active',
    address: 'Market square',
    is_exercise: true,
  });
  expect(Date.parse(storm.started_at)).toBe(clock.getNow().getTime());
  expect(await getDeploymentSelection(context.database)).toMatchObject({
    deployment: storm,
    isReadOnly: false,
  });
  expect((await listDeploymentOverviews(context.database)).map(({ deployment }) => deployment.name)).toEqual([
    'Storm',
    'Flood',
  ]);

  await selectDeployment(context, deploymentId);
  expect((await getDeploymentSelection(context.database)).deployment.name).toBe('Flood');
});

test('a deployment needs a name and a writer', async () => {
  const { context } = await createTestDeployment();
  await expect(createDeployment(context, { name: ' ' })).rejects.toMatchObject({
    fields: { name: { code: 'value_required' } },
  });
  const emptyContext = await openTestContext(createTestPorts().ports);
  await expect(createDeployment(emptyContext, { name: 'Flood' })).rejects.toMatchObject({
    code: 'writer_required',
  });
});

test('the edit form logs changed fields as old → new, keeps the start time, and logs nothing when unchanged', async () => {
  const { context, clock, deploymentId } = await createTestDeployment();
  const submitForm = async (editedValues) => {
    const values = createDeploymentFormValues(await getDeployment(context.database, deploymentId), '');
    await updateDeployment(context, deploymentId, toDeploymentInput({ ...values, ...editedValues }));
  };
  clock.advanceMinutes(30);
  await submitForm({ name: 'Ahr flood', coordinates: '50.3356, 6.9475' });
  await submitForm({});

  const deployment = await getDeployment(context.database, deploymentId);
  expect(deployment).toMatchObject({ name: 'Ahr flood', location_lat: 50.3356, location_lon: 6.9475 });
  expect(Date.parse(deployment.started_at)).toBe(Date.parse(START_TIME));
  expect(await listEntryTexts(context, deploymentId)).toEqual([
    expect.stringContaining('Flood'),
    expect.stringContaining('Flood → Ahr flood'),
  ]);
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('an edit preserves stored values that the current input rules would reject or change', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const storedValues = { name: '\u200B', address: '\u202AAm Markt 1\u202C' };
  await context.runStatement('deployments', (database) =>
    database.updateTable('deployments').set(storedValues),
  );
  await updateDeployment(context, deploymentId, { ...storedValues, incident_number: '17' });
  expect(await getDeployment(context.database, deploymentId)).toMatchObject({
    ...storedValues,
    incident_number: '17',
  });
});
