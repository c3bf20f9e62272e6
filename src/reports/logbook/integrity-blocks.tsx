/** @jsxImportSource preact */
import { countEntriesByWriter } from '../../domain/exports/count-entries';
import type { EntrySummary, LogSnapshot } from '../../domain/exports/log-snapshot';
import type { Language } from '../../domain/language';
import { LOG_ENTRY_KINDS } from '../../domain/log/log-entry';
import { isBackdated } from '../../domain/logbook/readable-entry';
import { createTimeSlicer } from '../../domain/progress';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { formatTableTime, formatZonedTime } from '../format-values';
import { createFigureTile } from '../parts/strength-overview';
import { Tiles, type Tile } from '../parts/tiles';
import type { ReportBlock, ReportTable, TableRow } from '../pdf/pdf-document';

function listResultTiles({ chain, createdAt, deploymentId }: LogSnapshot, language: Language): Tile[] {
  const messages = logbookReportMessages[language];
  const { chainBreak, masterHash, head } = chain;
  const result = (
    <>
      <div className="figure">{chainBreak ? messages.failed : messages.passed}</div>
      {chainBreak ? reportMessages[language].chainBrokenAt(chainBreak.seq) : messages.passedDetail}
    </>
  );
  const hash = <span className="hash large">{masterHash ?? head.hash}</span>;
  return [
    { label: messages.verification, value: result, width: 'full' },
    { label: masterHash ? messages.masterHash : messages.headHash, value: hash, width: 'full' },
    { label: messages.verifiedAt, value: formatZonedTime(createdAt, language), width: 'half' },
    { label: messages.deploymentId, value: <span className="hash">{deploymentId}</span>, width: 'half' },
  ];
}

async function listCountTiles(entries: readonly EntrySummary[], language: Language): Promise<Tile[]> {
  const slicer = createTimeSlicer();
  const countsByKind = new Map<string, number>();
  let backdatedCount = 0;
  for (const entry of entries) {
    countsByKind.set(entry.kind, (countsByKind.get(entry.kind) ?? 0) + 1);
    if (isBackdated(entry)) backdatedCount++;
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return [
    createFigureTile(reportMessages[language].total, entries.length),
    ...LOG_ENTRY_KINDS.map((kind) =>
      createFigureTile(entryMessages[language].kinds[kind], countsByKind.get(kind) ?? 0),
    ),
    createFigureTile(logbookReportMessages[language].backdated, backdatedCount),
  ];
}

function createWriterTable(entries: readonly EntrySummary[], language: Language): ReportTable {
  const messages = logbookReportMessages[language];
  const countLabels = [messages.entries, messages.firstEntry, messages.lastEntry];
  return {
    heading: messages.byWriter,
    columns: [
      { label: entryMessages[language].fields.writer },
      { label: messages.role },
      ...countLabels.map((label) => ({ label, widthPercent: 11, isNumeric: true })),
    ],
    rows: countEntriesByWriter(entries).map((writerSummary) => {
      const name = formatWriter({ ...writerSummary, writer_role: null }, language);
      return {
        cells: [
          name,
          writerSummary.writer_role,
          writerSummary.entryCount,
          writerSummary.firstSeq,
          writerSummary.lastSeq,
        ],
      };
    }),
  };
}

function createHashTable(
  snapshot: LogSnapshot,
  selection: readonly EntrySummary[],
  language: Language,
): ReportTable {
  const messages = logbookReportMessages[language];
  const { fields, kinds } = entryMessages[language];

  function* generateRows(): Generator<TableRow> {
    for (const { seq, ts, kind, hash } of selection) {
      const hashCell = <div className="hash">{hash}</div>;
      yield {
        variant: seq === snapshot.chain.chainBreak?.seq ? 'alarm' : 'compact',
        cells: [
          seq,
          formatTableTime(ts, snapshot.deployment.started_at, language),
          kinds[kind] ?? kind,
          hashCell,
        ],
      };
    }
  }

  return {
    heading: messages.hashes,
    columns: [
      { label: messages.number, widthPercent: 7, isNumeric: true },
      { label: fields.ts, widthPercent: 15.5 },
      { label: fields.kind, widthPercent: 14 },
      { label: `${fields.hash} (SHA-256)` },
    ],
    rows: generateRows(),
    rowCount: selection.length,
    emptyText: messages.noEntries,
  };
}

/** The result and the counts cover the whole log; hashes are listed for `selection`. */
export async function createIntegrityBlocks(
  snapshot: LogSnapshot,
  selection: readonly EntrySummary[],
  language: Language,
): Promise<ReportBlock[]> {
  const messages = logbookReportMessages[language];
  const summary = (
    <section>
      <h2>{messages.result}</h2>
      <Tiles tiles={listResultTiles(snapshot, language)} />
      <p className="note">
        {messages.methodText} {snapshot.isAnonymised && messages.anonymisedText}
      </p>
      <h2>{messages.counts}</h2>
      <Tiles tiles={await listCountTiles(snapshot.entries, language)} />
    </section>
  );
  return [
    summary,
    createWriterTable(snapshot.entries, language),
    createHashTable(snapshot, selection, language),
  ];
}
