import { readStoredEntries } from '../../core/exports/read-export-entries';
import type { ExportContent } from '../../core/exports/run-export';
import { toExportedEntry } from '../../core/hash-chain/exported-entry';
import { buildFileStem } from '../../domain/exports/file-name';
import type { ReportScope } from '../report-scope';
import { LOG_FILE_FORMAT } from './log-file';

/** One entry per line. */
async function* generateChunks({ context, snapshot, progress }: ReportScope): AsyncGenerator<string> {
  const { head, masterHash, chainBreak } = snapshot.chain;
  const members = JSON.stringify({ ...LOG_FILE_FORMAT, master_hash: masterHash, chain_break: chainBreak });
  yield `${members.slice(0, -1)},"entries":[`;
  let separator = '\n';
  for await (const page of readStoredEntries(context.database, snapshot.deploymentId, head.seq, progress)) {
    yield separator + page.map((entry) => JSON.stringify(toExportedEntry(entry))).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

export function createLogbookJson(scope: ReportScope): ExportContent {
  const { deployment, createdAt } = scope.snapshot;
  return { fileStem: buildFileStem(deployment.name, createdAt, 'logbook'), chunks: generateChunks(scope) };
}
