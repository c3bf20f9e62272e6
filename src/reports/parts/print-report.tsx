/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import type { ExportOptions } from '../../domain/exports/export-options';
import { getAsOfTime, type LogSnapshot } from '../../domain/exports/log-snapshot';
import type { Language } from '../../domain/language';
import { formatLocation } from '../../domain/location/location-values';
import { formatDateTime, formatUtcOffset } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { reportMessages } from '../../i18n/report-messages';
import { formatZonedTime } from '../format-values';
import type { PdfDocument } from '../pdf/pdf-document';
import { printPdf } from '../pdf/print-pdf';
import type { ReportScope } from '../report-scope';
import { ChainBreakNotice } from './chain-break-notice';
import { SignatureLines } from './signature-lines';
import { Tiles, type Tile } from './tiles';

interface Report extends Pick<PdfDocument, 'title' | 'isLandscape' | 'blocks'> {
  /** What an excerpt is limited to. It follows the title on every page and in the file name. */
  subtitle?: string;
  /** Added to the header data. */
  extraTiles?: readonly Tile[];
}

/** Empty without a time range. */
export function listTimeRangeTiles({ from, until, language }: ExportOptions): Tile[] {
  const messages = reportMessages[language];
  const bounds = [
    from && messages.fromTime(formatZonedTime(from, language)),
    until && messages.untilTime(formatZonedTime(until, language)),
  ];
  return from || until
    ? [{ label: messages.period, value: <b>{bounds.filter(Boolean).join(' ')}</b>, width: 'full' }]
    : [];
}

function createTimeTile(label: string, time: Timestamp | null, language: Language): Tile {
  if (!time) return { label, value: null };
  return { label: `${label} (${formatUtcOffset(time)})`, value: formatDateTime(time, language) };
}

function listDeploymentTiles(
  { deployment, chain, isAnonymised, transferredAt }: LogSnapshot,
  language: Language,
): Tile[] {
  const messages = reportMessages[language];
  const { ended_at, predecessor_master_hash } = deployment;
  const sealedStatus = isAnonymised ? messages.anonymised : messages.sealed;
  const openStatus = transferredAt ? messages.transferred : messages.active;
  const tiles: Tile[] = [
    { label: messages.deployment, value: <b>{deployment.name}</b>, width: 'half' },
    { label: messages.incidentNumber, value: deployment.incident_number },
    { label: messages.status, value: chain.masterHash ? sealedStatus : openStatus },
    { label: messages.stagingArea, value: formatLocation(deployment) || null, width: 'half' },
    createTimeTile(messages.start, deployment.started_at, language),
    createTimeTile(messages.end, ended_at, language),
  ];
  if (!predecessor_master_hash) return tiles;
  const value = <span className="hash">{predecessor_master_hash}</span>;
  return [...tiles, { label: messages.predecessorHash, value, width: 'full' }];
}

/** Prints `report` with its title, the chain-break notice, the deployment's header data and the signature lines. */
export function printReport(scope: ReportScope, report: Report): ExportContent {
  const { snapshot } = scope;
  const { language } = scope.options;
  const header = (
    <header>
      <h1>
        {report.title}
        {snapshot.deployment.is_exercise && <span className="tag">{reportMessages[language].exercise}</span>}
      </h1>
      <ChainBreakNotice chainBreak={snapshot.chain.chainBreak} language={language} />
      <Tiles tiles={[...listDeploymentTiles(snapshot, language), ...(report.extraTiles ?? [])]} />
    </header>
  );
  const signatures = <SignatureLines language={language} />;
  return printPdf(scope, {
    title: [report.title, report.subtitle].filter(Boolean).join(' – '),
    language,
    createdAt: getAsOfTime(snapshot),
    deployment: snapshot.deployment,
    chain: snapshot.chain,
    isLandscape: report.isLandscape,
    blocks: [header, ...report.blocks, signatures],
  });
}
