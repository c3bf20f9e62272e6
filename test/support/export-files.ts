import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { readLogSnapshot } from '../../src/core/exports/read-log-snapshot';
import { runExport } from '../../src/core/exports/run-export';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { computeForceTotals } from '../../src/domain/exports/force-totals';
import { collectStays } from '../../src/domain/exports/stays';
import { createDeploymentExport } from '../../src/reports/deployment-exports';
import { logFileSchema } from '../../src/reports/json/log-file';

/** Returns the file with its bytes. */
export async function exportJob(context, job, progress = {}) {
  const file = await runExport(context, job, progress);
  return { ...file, bytes: readFileSync(file.uri) };
}

/** Runs an export of a `createTestDeployment` environment. */
export async function exportFile({ context, deploymentId }, kind, options = {}, progress = {}) {
  const job = createDeploymentExport(kind, deploymentId, { language: 'en', ...options });
  return exportJob(context, job, progress);
}

export async function exportLog(environment) {
  return logFileSchema.parse(JSON.parse((await exportFile(environment, 'logbook_json')).bytes));
}

/** The rows as objects, keyed by column label. */
export function readCsvRows(bytes) {
  const text = new TextDecoder('utf-16le').decode(bytes);
  return Papa.parse(text, { delimiter: '\t', header: true, skipEmptyLines: true }).data;
}

export async function readForceTotals({ context, deploymentId }, filter = {}) {
  const snapshot = await readLogSnapshot(context, deploymentId, await verifyChain(context, deploymentId));
  const stays = await collectStays(snapshot, filter);
  return { ...computeForceTotals(stays), stays };
}
