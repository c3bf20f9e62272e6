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
import { appendClosing } from '../pdf/append-closing';
import type { PdfDocument } from '../pdf/pdf-document';
import { printPdf } from '../pdf/print-pdf';
import type { ReportScope } from '../report-scope';
import { ReportHeader } from './report-header';
import { SignatureLines } from './signature-lines';
import type { Tile } from './tiles';

interface Report extends Pick<PdfDocument, 'title' | 'isLandscape' | 'blocks'> {
  /** The filter of an excerpt. It follows `title` on every page and in the file name. */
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

interface SnapshotDocument extends Omit<Report, 'extraTiles'> {
  language: Language;
  tiles: readonly Tile[];
}

/** Prints `document` below its title, the chain-break notice and its `tiles`, with the snapshot's hash on every page. */
export function printSnapshotDocument(scope: ReportScope, document: SnapshotDocument): ExportContent {
  const { deployment, chain } = scope.snapshot;
  const { title, subtitle, language, isLandscape, tiles, blocks } = document;
  const header = (
    <ReportHeader
      title={title}
      isExercise={deployment.is_exercise}
      chainBreak={chain.chainBreak}
      tiles={tiles}
      language={language}
    />
  );
  return printPdf(scope, {
    title: [title, subtitle].filter(Boolean).join(' – '),
    language,
    createdAt: getAsOfTime(scope.snapshot),
    deployment,
    chain,
    isLandscape,
    blocks: [header, ...blocks],
  });
}

/** Prints `report` between the deployment's header data and the signature lines. */
export function printReport(scope: ReportScope, { extraTiles = [], ...report }: Report): ExportContent {
  const { language } = scope.options;
  const signatures = <SignatureLines language={language} />;
  return printSnapshotDocument(scope, {
    ...report,
    language,
    tiles: [...listDeploymentTiles(scope.snapshot, language), ...extraTiles],
    blocks: appendClosing(report.blocks, signatures),
  });
}
