import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { archiveDeployment, correctLogEntry } from '../../test/support/commands';
import { exportFile, readCsvRows } from '../../test/support/export-files';
import { createTestDeployment } from '../../test/support/test-context';
import { listActivityRecords } from '../core/activity/activity-records';
import { runExport } from '../core/exports/run-export';
import { createDeploymentExport } from './deployment-exports';

/** Commits a check-in, a correction and the archiving between the export's verification and its first read. */
async function exportDuringCommands(kind) {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit();
  const job = createDeploymentExport(kind, deploymentId, { language: 'en' });
  async function createContent(scope) {
    await checkInTestUnit();
    await correctLogEntry(context, deploymentId, 2, { subject: 'Later' });
    await archiveDeployment(context, deploymentId);
    return job.createContent(scope);
  }
  return readFileSync((await runExport(context, { ...job, createContent })).uri);
}

test('an export ends at the verified head although commands continue', async () => {
  expect(readCsvRows(await exportDuringCommands('units_csv'))).toMatchObject([{ Status: 'Resting' }]);
  expect(readCsvRows(await exportDuringCommands('logbook_csv'))).toMatchObject([
    {},
    { 'Corrected by no.': '' },
  ]);
  expect(JSON.parse(await exportDuringCommands('logbook_json'))).toMatchObject({
    master_hash: null,
    entries: [{}, {}],
  });
});

test('an export is recorded without typed text, and a cancelled one leaves neither file nor record', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  const file = await exportFile(environment, 'logbook_json');
  const controller = new AbortController();
  const progress = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.9 && controller.abort(),
  };

  await expect(exportFile(environment, 'logbook_csv', {}, progress)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(readdirSync(path.dirname(file.uri))).toEqual([file.name]);
  expect(await listActivityRecords(context.database)).toEqual([
    expect.objectContaining({
      type: 'export',
      deployment_id: deploymentId,
      detail: { kind: 'logbook_json' },
    }),
  ]);
});

test('a failing printer gives print_failed', async () => {
  const pdfPrinter = { printHtml: () => Promise.reject(new Error('Out of memory')) };

  await expect(exportFile(await createTestDeployment({ pdfPrinter }), 'integrity_pdf')).rejects.toMatchObject(
    { code: 'print_failed' },
  );
});
