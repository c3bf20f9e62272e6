import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createSourceDevice } from '../../../test/support/backup-devices';
import { createBackupBytes } from '../../../test/support/test-backups';
import { writeExportFile } from './write-export-file';

test('hourly backups and exports leave only the latest files of each type in the cache', async () => {
  const { context, ports, clock, dataDirectory } = await createSourceDevice();
  for (let index = 0; index < 10; index++) {
    const request = {
      name: `${index}.csv`,
      mimeType: 'text/csv',
      chunks: ['a'],
      beforeClose: async () => undefined,
    };
    await writeExportFile(ports.fileStore, request);
    await writeExportFile(ports.fileStore, request);
    await createBackupBytes(context);
    clock.advanceMinutes(60);
  }
  expect(readdirSync(path.join(dataDirectory, 'exports')).sort()).toEqual([
    '2025-03-14_2000_Backup.brm',
    '2025-03-14_2100_Backup.brm',
    ...[3, 4, 5, 6, 7, 8, 9].map((index) => `${index}.csv`),
  ]);
});
