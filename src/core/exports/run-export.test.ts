import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { correctLogEntry } from '../../../test/support/commands';
import { exportFile, readCsvRows } from '../../../test/support/export-files';
import {
  createTestDeployment,
  executeRawSql,
  openTestContext,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { verifyChain } from '../hash-chain/verify-chain';

test.each([
  ['log_entries_by_id', 'intact'],
  ['log_entries_by_corrected_entry', 'intact'],
  ['deployment_states', 'broken'],
])(
  'an unreadable page of %s does not block a logbook export, which reports the chain as %s',
  async (name, expectedResult) => {
    const { context, ports, deploymentId, dataDirectory } = await createTestDeployment();
    await correctLogEntry(context, deploymentId, 1, { text: 'Wrong name' });
    await verifyChain(context, deploymentId);
    await context.close();
    const [{ rootpage }] = await executeRawSql(ports, 'SELECT rootpage FROM sqlite_master WHERE name = ?', [
      name,
    ]);
    const databasePath = path.join(dataDirectory, TEST_CREDENTIALS.fileName);
    const fileBytes = readFileSync(databasePath);
    fileBytes[(rootpage - 1) * 4096 + 100] ^= 1;
    writeFileSync(databasePath, fileBytes);

    const { bytes } = await exportFile(
      { context: await openTestContext(ports), deploymentId },
      'logbook_csv',
    );

    expect(readCsvRows(bytes)).toMatchObject([
      { 'Corrected by no.': '2' },
      { Text: 'Wrong name', Verification: expect.stringContaining(expectedResult) },
    ]);
  },
);
