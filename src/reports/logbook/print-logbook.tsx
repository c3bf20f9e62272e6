/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { selectEntries } from '../../domain/exports/select-entries';
import { collectStays } from '../../domain/exports/stays';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { listTimeRangeTiles, printReport } from '../parts/print-report';
import { SignatureLines } from '../parts/signature-lines';
import { createStrengthOverview } from '../parts/strength-overview';
import { appendClosing } from '../pdf/append-closing';
import type { ReportScope } from '../report-scope';
import { createEntryTable } from './entry-table';
import { createIntegrityBlocks } from './integrity-blocks';

export async function printLogbook(scope: ReportScope): Promise<ExportContent> {
  const { snapshot, options } = scope;
  const { language, from, until } = options;
  const messages = logbookReportMessages[language];
  const selection = selectEntries(snapshot.entries, options);
  const isExcerpt = Boolean(from ?? until);
  const closing = (
    <>
      {isExcerpt && <p className="note">{messages.excerptNote(selection.length, snapshot.entries.length)}</p>}
      <SignatureLines language={language} />
    </>
  );
  const integrityHeading = <h1 className="new-page">{messages.integrityTitle}</h1>;
  return printReport(scope, {
    title: messages.logbookTitle,
    subtitle: isExcerpt ? reportMessages[language].excerpt : undefined,
    extraTiles: listTimeRangeTiles(options),
    blocks: [
      ...createStrengthOverview(
        await collectStays(snapshot, { from, until }, scope.progress.signal),
        language,
      ),
      ...appendClosing([createEntryTable(scope, selection)], closing),
      integrityHeading,
      ...(await createIntegrityBlocks(snapshot, selection, language)),
    ],
  });
}

export async function printIntegrityReport(scope: ReportScope): Promise<ExportContent> {
  const { snapshot } = scope;
  const { language } = scope.options;
  return printReport(scope, {
    title: logbookReportMessages[language].integrityTitle,
    blocks: [
      ...createStrengthOverview(await collectStays(snapshot, {}, scope.progress.signal), language),
      ...(await createIntegrityBlocks(snapshot, snapshot.entries, language)),
    ],
  });
}
