/** @jsxImportSource preact */
import { getNow } from '../../core/context';
import type { ExportJob } from '../../core/exports/run-export';
import {
  countRequirements,
  REQUIREMENT_STATUSES,
  type ComplianceReport,
  type RequirementResult,
} from '../../domain/compliance/compliance-report';
import { localizeText, type Language } from '../../domain/language';
import { complianceMessages, formatEvidence, listReportFacts } from '../../i18n/compliance-messages';
import { Tiles } from '../parts/tiles';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import { printPdf } from '../pdf/print-pdf';

function buildRequirementRow(
  { id, title, deviation, source, status, evidence }: RequirementResult,
  language: Language,
): TableRow {
  const messages = complianceMessages[language];
  const description = (
    <>
      <b>{localizeText(title, language)}</b>
      <div className="note">
        {id} · {messages.sources[source]}
      </div>
      {deviation && (
        <div>
          {messages.deviation}: {localizeText(deviation, language)}
        </div>
      )}
    </>
  );
  const evidenceList = (
    <div className="note text">
      {evidence.map((result) => formatEvidence(result, language)).join('\n') || messages.noEvidence}
    </div>
  );
  return {
    cells: [description, messages.statuses[status], evidenceList],
    variant: status === 'failed' || status === 'missing' ? 'alarm' : undefined,
  };
}

export function createComplianceJob(report: ComplianceReport, language: Language): ExportJob {
  const messages = complianceMessages[language];
  const summary = (
    <div>
      <h1>{messages.title}</h1>
      <p>{messages.explanation}</p>
      {!report.testedAt && <div className="notice alarm">{messages.notRunNotice}</div>}
      <Tiles
        tiles={[
          ...listReportFacts(report, language).map((fact) => ({ ...fact, width: 'full' as const })),
          ...REQUIREMENT_STATUSES.map((status) => ({
            label: messages.statuses[status],
            value: <div className="figure">{countRequirements(report, status)}</div>,
            width: 'fit' as const,
          })),
        ]}
      />
    </div>
  );
  const table: ReportTable = {
    heading: messages.requirements,
    columns: [
      { label: `${messages.requirement}, ${messages.source}`, widthPercent: 34 },
      { label: messages.status, widthPercent: 14 },
      { label: messages.evidence },
    ],
    rows: report.requirements.map((requirement) => buildRequirementRow(requirement, language)),
  };
  return {
    kind: 'compliance_pdf',
    deploymentIds: [],
    createContent: (scope) =>
      printPdf(scope, {
        title: messages.title,
        language,
        createdAt: getNow(scope.context),
        blocks: [summary, table],
      }),
  };
}
