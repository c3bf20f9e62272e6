import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { readActiveCredentials } from '../src/core/lock/database-files';
import { CHECK_IN_INPUT } from '../test/support/core-access';
import { createTestPorts, executeRawSql } from '../test/support/test-context';

function spawnServer(dataDirectory) {
  const options = ['--port', '0', '--data-directory', dataDirectory, '--station-pin', '4711'];
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start-server.ts', ...options], {
    env: { ...process.env, LAN_HOST: '' },
  });
  onTestFinished(() => child.kill());
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output))
    child[streamName].on('data', (chunk) => (output[streamName] += chunk));
  return { child, output, closePromise: once(child, 'close') };
}

test('dev:server prints one JSON line, serves check-ins, and exits with status 1 on a broken chain', async () => {
  const { ports, dataDirectory } = createTestPorts();
  const { child, output, closePromise } = spawnServer(dataDirectory);
  await Promise.race([once(child.stdout, 'data'), closePromise]);
  const checkInUrl = JSON.parse(output.stdout).terminal_url.replace('/terminal', '/api/checkin');
  const request = { method: 'POST', body: JSON.stringify(CHECK_IN_INPUT) };
  expect((await fetch(checkInUrl, request)).status).toBe(401);
  expect((await fetch(checkInUrl, { ...request, headers: { 'X-Station-Pin': '4711' } })).status).toBe(201);
  child.kill();
  await closePromise;
  expect(output.stdout).toMatch(/^{"dashboard_url":"\S+","terminal_url":"\S+","desk_url":"\S+"}\n$/);

  await executeRawSql(
    ports,
    "UPDATE log_entries SET text = 'Altered' WHERE seq = 2",
    [],
    await readActiveCredentials(ports, '123456'),
  );
  const secondRun = spawnServer(dataDirectory);
  expect(await secondRun.closePromise).toEqual([1, null]);
  expect(secondRun.output).toEqual({ stdout: '', stderr: expect.stringContaining('seq=2') });
});
