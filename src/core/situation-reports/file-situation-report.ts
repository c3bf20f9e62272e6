import { reportSchema } from '../../domain/situation-reports/report-schema';
import { defineCommand } from '../commands/define-command';
import { composeReport } from './compose-report';
import { getSituation } from './get-situation';

/** Resets the report timer. The figures are read in the same transaction, so the stated hash is the entry's `prev_hash`. */
export const fileSituationReport = defineCommand({
  inputSchema: reportSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand({ transaction, deploymentId, now, language, appendLogEntry }, input) {
    const situation = await getSituation(transaction, deploymentId, now, language);
    await appendLogEntry({
      ...composeReport(situation, input, language),
      kind: 'report',
      // The report quotes these entries.
      flagged_names: [...new Set(situation.oldestOpenEntries.flatMap(({ flagged_names }) => flagged_names))],
      event: { type: 'situation_reported', changes: [] },
    });
  },
});
