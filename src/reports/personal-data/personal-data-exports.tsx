/** @jsxImportSource preact */
import { getNow } from '../../core/context';
import type { ExportContent, ExportJob, ExportScope } from '../../core/exports/run-export';
import { buildFileStem } from '../../domain/exports/file-name';
import type { Language } from '../../domain/language';
import {
  countRecords,
  type DeploymentRecords,
  type PersonalData,
} from '../../domain/personal-data/personal-data';
import {
  applyReview,
  getInclusion,
  type CandidateData,
  type RecordReview,
} from '../../domain/personal-data/record-review';
import { formatDate, formatDateTime } from '../../domain/time/format-time';
import { formatNameAndRole } from '../../i18n/format-entry';
import { formatRecordContent, formatRoles, personalDataMessages } from '../../i18n/personal-data-messages';
import { ChainBreakNotice } from '../parts/chain-break-notice';
import { Tiles } from '../parts/tiles';
import type { ReportBlock } from '../pdf/pdf-document';
import { printPdf } from '../pdf/print-pdf';

function buildDeploymentBlocks(
  { verifications }: ExportScope,
  deployment: DeploymentRecords,
  language: Language,
): ReportBlock[] {
  const messages = personalDataMessages[language];
  const heading = (
    <>
      <h2>
        {deployment.name}, {formatDate(deployment.started_at, language)}
      </h2>
      <ChainBreakNotice
        chainBreak={verifications.get(deployment.id)?.chainBreak ?? null}
        language={language}
      />
    </>
  );
  const rows = deployment.records.map((record) => {
    const content = (
      <>
        <b>{record.subject}</b>
        <div className="text">{formatRecordContent(record, language)}</div>
      </>
    );
    return {
      cells: [
        record.seq,
        formatDateTime(record.occurred_at, language),
        formatRoles(record, language),
        content,
      ],
    };
  });
  const columns = [
    { label: messages.seq, widthPercent: 7, isNumeric: true },
    { label: messages.time, widthPercent: 16 },
    { label: messages.role, widthPercent: 15 },
    { label: messages.content },
  ];
  return [heading, { columns, rows }];
}

function createPdfContent(scope: ExportScope, personalData: PersonalData, language: Language): ExportContent {
  const messages = personalDataMessages[language];
  const { name, profiles, deployments, omitted_record_count } = personalData;
  const summary = (
    <div>
      <h1>{messages.title}</h1>
      <Tiles
        tiles={[
          { label: messages.name, value: name },
          { label: messages.result, value: messages.summary(countRecords(personalData), deployments.length) },
          ...profiles.map((profile) => ({
            label: messages.profile,
            value: formatNameAndRole(profile),
          })),
        ]}
      />
      <p className="note">
        {messages.redactionLegend} {omitted_record_count > 0 && messages.omittedRecords(omitted_record_count)}
      </p>
    </div>
  );
  const blocks = [
    summary,
    ...deployments.flatMap((deployment) => buildDeploymentBlocks(scope, deployment, language)),
  ];
  return printPdf(scope, { title: messages.title, language, createdAt: getNow(scope.context), blocks });
}

function createJsonContent(
  { context, verifications }: ExportScope,
  personalData: PersonalData,
  language: Language,
): ExportContent {
  const createdAt = getNow(context);
  const deployments = personalData.deployments.map((deployment) => ({
    chain_break: verifications.get(deployment.id)?.chainBreak ?? null,
    ...deployment,
  }));
  const document = {
    format: 'staging-area-personal-data',
    version: 1,
    created_at: createdAt,
    ...personalData,
    deployments,
  };
  return {
    fileStem: buildFileStem(null, createdAt, personalDataMessages[language].title),
    chunks: [JSON.stringify(document, null, 2)],
  };
}

/** Neither the file name nor the activity record holds the person's name. */
export function createPersonalDataJob(
  candidates: CandidateData,
  review: RecordReview,
  format: 'pdf' | 'json',
  language: Language,
): ExportJob {
  const createContent = format === 'pdf' ? createPdfContent : createJsonContent;
  const includedRecords = candidates.records.filter((record) => getInclusion(record, review));
  return {
    kind: `personal_data_${format}`,
    deploymentIds: [...new Set(includedRecords.map(({ deployment }) => deployment.id))],
    createContent: async (scope) =>
      createContent(scope, await applyReview(candidates, review, scope.progress.signal), language),
  };
}
