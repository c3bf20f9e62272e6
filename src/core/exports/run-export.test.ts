import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { exportFile, readCsvRows } from '../../../test/support/export-files';
import {
  createTestDeployment,
  executeRawSql,
  openTestContext,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { correctLogEntry } from '../logbook/entry-commands';

test.each(['log_entries_by_id', 'log_entries_by_corrected_entry', 'deployment_states'])(
  'an unreadable page of %s does not block or change a logbook export',
  async (name) => {
    const environment = await createTestDeployment();
    const { context, ports, deploymentId, dataDirectory } = environment;
    await correctLogEntry(context, deploymentId, 1, { text: 'Wrong name' });
    const { bytes: expectedBytes } = await exportFile(environment, 'logbook_csv');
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

    expect(readCsvRows(bytes)).toMatchObject(readCsvRows(expectedBytes));
  },
);
