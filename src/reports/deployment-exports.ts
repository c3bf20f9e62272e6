import { readLogSnapshot } from '../core/exports/read-log-snapshot';
import type { ExportContent, ExportJob } from '../core/exports/run-export';
import type { VerificationResult } from '../core/hash-chain/verify-chain';
import type { ExportKind } from '../domain/exports/export-kind';
import { exportOptionsSchema, type ExportOptionsInput } from '../domain/exports/export-options';
import { parseInput } from '../domain/input/parse-input';
import { scaleProgress } from '../domain/progress';
import { createLogbookCsv } from './csv/logbook-csv';
import { createUnitsCsv } from './csv/units-csv';
import { printCheckInList } from './forces/print-check-in-list';
import { printForceOverview } from './forces/print-force-overview';
import { printForceReport } from './forces/print-force-report';
import { printIcs211 } from './ics/print-ics-211';
import { printIcs214 } from './ics/print-ics-214';
import { createLogbookJson } from './json/logbook-json';
import { printIntegrityReport, printLogbook } from './logbook/print-logbook';
import type { ReportScope } from './report-scope';

const CONTENT_FACTORIES = {
  logbook_pdf: printLogbook,
  integrity_pdf: printIntegrityReport,
  force_report_pdf: printForceReport,
  force_overview_pdf: printForceOverview,
  check_in_list_pdf: printCheckInList,
  ics_211_pdf: printIcs211,
  ics_214_pdf: printIcs214,
  // Imported on demand, so that the XLSX writer is not evaluated while the app starts.
  workbook_xlsx: async (scope) => (await import('./xlsx/create-workbook')).createWorkbook(scope),
  units_csv: createUnitsCsv,
  logbook_csv: createLogbookCsv,
  logbook_json: createLogbookJson,
} satisfies Partial<Record<ExportKind, (scope: ReportScope) => ExportContent | Promise<ExportContent>>>;

export type DeploymentExportKind = keyof typeof CONTENT_FACTORIES;

const SNAPSHOT_PROGRESS_FRACTION = 0.1;

/** The job for `runExport`. Throws `invalid_input` for invalid options. */
export function createDeploymentExport(
  kind: DeploymentExportKind,
  deploymentId: string,
  input: ExportOptionsInput,
): ExportJob {
  const options = parseInput(exportOptionsSchema, input);
  return {
    kind,
    deploymentIds: [deploymentId],
    async createContent(scope) {
      const snapshot = await readLogSnapshot(
        scope.context,
        deploymentId,
        scope.verifications.get(deploymentId) as VerificationResult,
        scaleProgress(scope.progress, 0, SNAPSHOT_PROGRESS_FRACTION),
      );
      const progress = scaleProgress(scope.progress, SNAPSHOT_PROGRESS_FRACTION, 1);
      return CONTENT_FACTORIES[kind]({ ...scope, progress, snapshot, options });
    },
  };
}
