import { expect, test } from 'vitest';
import { createTestPorts, openTestContext } from '../../../test/support/test-context';
import { getSettings, updateSettings } from './settings';

test('an updated setting survives reopening, and the others keep their defaults @req:settings', async () => {
  const { ports } = createTestPorts();
  const context = await openTestContext(ports);
  await updateSettings(context, { idle_min: ' 15 ' });
  await context.close();
  expect(await getSettings((await openTestContext(ports)).database)).toMatchObject({
    idle_min: 15,
    report_interval_min: 60,
    deploy_warn_min: 240,
    server_port: 8080,
  });
});

test('deploy_warn_min accepts whole numbers from 30 to 1440 only @req:deployment-warning', async () => {
  const context = await openTestContext(createTestPorts().ports);
  for (const value of [30, 1440]) {
    await updateSettings(context, { deploy_warn_min: value });
    expect((await getSettings(context.database)).deploy_warn_min).toBe(value);
  }
  for (const value of [29, 1441, 30.5, '', '4h']) {
    await expect(updateSettings(context, { deploy_warn_min: value })).rejects.toHaveProperty(
      'fields.deploy_warn_min',
    );
  }
  expect((await getSettings(context.database)).deploy_warn_min).toBe(1440);
});
