import type { ReportInput } from '../../domain/situation-reports/report-schema';
import type { CoreContext } from '../context';
import { runCommand } from '../database/run-command';
import { composeReport, type SituationReport } from './compose-report';
import { getSituation } from './get-situation';

/** Resets the report timer. The figures are read in the same transaction, so the stated hash is the entry's `prev_hash`. */
export function fileSituationReport(
  context: CoreContext,
  deploymentId: string,
  input: ReportInput = {},
): Promise<SituationReport> {
  return runCommand(context, deploymentId, async ({ transaction, now, language, appendLogEntry }) => {
    const report = composeReport(await getSituation(transaction, deploymentId, now), input, language);
    await appendLogEntry({ ...report, kind: 'report' });
    return report;
  });
}
