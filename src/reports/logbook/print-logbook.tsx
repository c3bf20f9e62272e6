/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { selectEntries } from '../../domain/exports/select-entries';
import { listStays } from '../../domain/exports/stays';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { listTimeRangeTiles, printReport } from '../parts/print-report';
import { SignatureLines } from '../parts/signature-lines';
import { createStrengthOverview } from '../parts/strength-overview';
import type { ReportScope } from '../report-scope';
import { createEntryTable } from './entry-table';
import { createIntegrityBlocks } from './integrity-blocks';

export function printLogbook(scope: ReportScope): ExportContent {
  const { snapshot, options } = scope;
  const { language, from, until } = options;
  const messages = logbookReportMessages[language];
  const selection = selectEntries(snapshot.entries, options);
  const isExcerpt = Boolean(from ?? until);
  const integrityStart = (
    <>
      {isExcerpt && <p className="note">{messages.excerptNote(selection.length, snapshot.entries.length)}</p>}
      <SignatureLines language={language} />
      <h1 className="new-page">{messages.integrityTitle}</h1>
    </>
  );
  return printReport(scope, {
    title: messages.logbookTitle,
    subtitle: isExcerpt ? reportMessages[language].excerpt : undefined,
    extraTiles: listTimeRangeTiles(options),
    blocks: [
      ...createStrengthOverview(listStays(snapshot, { from, until }), language),
      createEntryTable(scope, selection),
      integrityStart,
      ...createIntegrityBlocks(snapshot, selection, language),
    ],
  });
}

export function printIntegrityReport(scope: ReportScope): ExportContent {
  const { snapshot } = scope;
  const { language } = scope.options;
  return printReport(scope, {
    title: logbookReportMessages[language].integrityTitle,
    blocks: [
      ...createStrengthOverview(listStays(snapshot), language),
      ...createIntegrityBlocks(snapshot, snapshot.entries, language),
    ],
  });
}
