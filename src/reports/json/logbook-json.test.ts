import { spawnSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { addLogEntry, archiveDeployment } from '../../../test/support/commands';
import { exportLog } from '../../../test/support/export-files';
import {
  createTestDeployment,
  executeRawSql,
  openTestContext,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { formatShortHash } from '../../domain/log/short-hash';
import { verifyLogFile } from './verify-log-file';

/** Five entries: creation, check-in, message, checkout and archiving. */
async function createArchive() {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  await environment.checkInTestUnit({ contact_name: 'Mara Test' });
  await addLogEntry(context, deploymentId, { text: 'Brücke gesperrt' });
  return { ...environment, archive: await archiveDeployment(context, deploymentId) };
}

test('each alteration of logbook.json is reported with its seq @req:hash-chain @req:tamper-detection', async () => {
  const environment = await createArchive();
  const log = await exportLog(environment);
  function listFailures(alterLog, expectedHash) {
    const copy = structuredClone(log);
    alterLog(copy);
    const { failures } = verifyLogFile(copy, environment.ports.cryptoProvider.computeSha256, expectedHash);
    return failures.map(({ seq, cause }) => `${seq} ${cause}`);
  }

  expect(log).toMatchObject({ master_hash: environment.archive.master_hash, chain_break: null });
  expect(listFailures(() => undefined, log.master_hash)).toEqual([]);
  expect(listFailures(({ entries }) => (entries[2].content.text = 'Brücke frei'))).toEqual(['3 content']);
  expect(listFailures(({ entries }) => (entries[1].personal_data.writer_name = 'X'))).toEqual([
    '2 personal_data',
  ]);
  expect(listFailures(({ entries }) => (entries[3].content.remark = 'added'))).toEqual(['4 malformed_entry']);
  expect(listFailures(({ entries }) => entries.splice(1, 1))).toEqual(['2 link']);
  expect(listFailures(({ entries }) => entries.splice(0))).toEqual(['1 link']);
  expect(listFailures(({ entries }) => entries.pop())).toEqual(['5 master_hash']);
  expect(listFailures((copy) => (copy.master_hash = null))).toEqual(['5 master_hash']);
  expect(listFailures((copy) => (copy.chain_break = { seq: 2, cause: 'row' }))).toEqual(['2 row']);
  const truncateLog = (copy) => Object.assign(copy, { master_hash: null, entries: copy.entries.slice(0, 3) });
  expect(listFailures(truncateLog, log.master_hash)).toEqual(['3 expected_hash']);
  expect(listFailures(truncateLog, log.entries[1].hash.slice(0, 20))).toEqual([]);
  expect(listFailures(truncateLog, log.entries[3].hash.slice(0, 20))).toEqual(['3 expected_hash']);
});

test('the export of a broken log holds every stored entry and the break', async () => {
  const environment = await createArchive();
  await executeRawSql(environment.ports, 'UPDATE log_entries SET seq = -1 WHERE seq = 2');

  const log = await exportLog(environment);

  expect(log.chain_break).toEqual({ seq: 2, cause: 'link' });
  expect(log.entries.map(({ header }) => header.seq)).toEqual([-1, 1, 3, 4, 5]);
});

test('an unreadable database page excludes only its own entries', async () => {
  const { context, ports, deploymentId, dataDirectory } = await createTestDeployment();
  const databasePath = path.join(dataDirectory, TEST_CREDENTIALS.fileName);
  const addLongEntry = () => addLogEntry(context, deploymentId, { text: 'x'.repeat(10_000) });
  await addLongEntry();
  // The first page that the next entry allocates holds a part of its text.
  const pageOffset = statSync(databasePath).size;
  await addLongEntry();
  await addLongEntry();
  await context.close();
  const fileBytes = readFileSync(databasePath);
  fileBytes[pageOffset + 100] ^= 1;
  writeFileSync(databasePath, fileBytes);

  const log = await exportLog({ context: await openTestContext(ports), deploymentId });

  expect(log.chain_break.cause).toBe('unreadable_page');
  expect(log.entries.map(({ header }) => header.seq)).toEqual([1, 2, 4]);
});

test('verify-log exits with 0 only for an intact file, also with a BOM and other indentation', async () => {
  const environment = await createArchive();
  const log = await exportLog(environment);
  const json = JSON.stringify(log, null, '\t');
  function runVerifyLog(text, ...options) {
    const filePath = path.join(environment.dataDirectory, 'logbook.json');
    writeFileSync(filePath, text);
    const { status, stdout, stderr } = spawnSync(process.execPath, [
      '--import',
      'tsx',
      'scripts/verify-log.ts',
      filePath,
      ...options,
    ]);
    return `${status} ${stdout}${stderr}`;
  }

  expect(runVerifyLog(`\ufeff${json.replaceAll('\n', '\r\n')}`)).toMatch(/^0 INTACT: seq 1 to 5/);
  expect(runVerifyLog(json, '--expected-hash', formatShortHash(log.entries[2].hash).toUpperCase())).toMatch(
    /^0 INTACT.*that of seq 3, so it covers no later entry/s,
  );
  expect(runVerifyLog(json.replace('gesperrt', 'frei'))).toMatch(/^1 BROKEN at seq 3 \(content\)/);
  expect(runVerifyLog(json.slice(0, -10))).toMatch(/^2 .*Cannot read/s);
});
