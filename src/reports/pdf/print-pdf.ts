import type { ExportContent, ExportScope } from '../../core/exports/run-export';
import { buildFileStem } from '../../domain/exports/file-name';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import { getPaperSize } from '../../domain/region/region';
import { getPageLayout } from './page-layout';
import type { PdfDocument } from './pdf-document';
import { printWithRetry } from './print-with-retry';
import { renderHtmlPage, renderRunningHeader } from './render-html';
import { splitIntoPrintChunks, type PrintChunk } from './split-into-print-chunks';

const PRINT_PROGRESS_FRACTION = 0.98;

/** Prints one chunk at a time. While it prints, the caller handles the previous result and the next is rendered. */
async function* printChunks(
  chunks: AsyncIterable<PrintChunk>,
  printBody: (bodyHtml: string) => Promise<Uint8Array>,
  { onProgress }: ProgressOptions,
): AsyncGenerator<Uint8Array> {
  async function printChunk({ bodyHtml, completedFraction }: PrintChunk): Promise<Uint8Array> {
    const pdfBytes = await printBody(bodyHtml);
    onProgress?.(completedFraction);
    return pdfBytes;
  }

  let pendingPrint: Promise<Uint8Array> | undefined;
  let printSettlement: Promise<unknown> | undefined;
  try {
    for await (const chunk of chunks) {
      const previousBytes = await pendingPrint;
      pendingPrint = printChunk(chunk);
      printSettlement = Promise.allSettled([pendingPrint]);
      if (previousBytes) yield previousBytes;
    }
    if (pendingPrint) yield await pendingPrint;
  } finally {
    // After a failure, the next export must not start a second print call. A cancellation settles it at once.
    await printSettlement;
  }
}

async function* generateFile(
  { context, progress }: ExportScope,
  document: PdfDocument,
): AsyncGenerator<Uint8Array> {
  const { pdfPrinter, localeSource } = context.ports;
  const paperSize = getPaperSize(context.getRegion(), localeSource.getRegionCode());
  const layout = getPageLayout(paperSize, document.isLandscape);

  function printBody(bodyHtml: string): Promise<Uint8Array> {
    const html = renderHtmlPage(bodyHtml, document.language, layout);
    return printWithRetry(() => pdfPrinter.printHtml(html, layout), progress.signal);
  }

  // Imported on demand, so that pdf-lib is not evaluated while the app starts.
  const { createPdfAssembler } = await import('./pdf-assembler');
  // The platform typesets the running header, because it has fonts for a deployment name in any script.
  const assembler = await createPdfAssembler(
    document,
    layout,
    await printBody(renderRunningHeader(document)),
  );
  const chunks = splitIntoPrintChunks(document.blocks, createTimeSlicer(progress.signal));
  const printProgress = scaleProgress(progress, 0, PRINT_PROGRESS_FRACTION);
  for await (const pdfBytes of printChunks(chunks, printBody, printProgress))
    yield await assembler.appendPages(pdfBytes);
  yield* assembler.finishDocument(scaleProgress(progress, PRINT_PROGRESS_FRACTION, 1));
}

/** Prints `document` while the returned `chunks` are consumed, so the pages are never all in memory. */
export function printPdf(scope: ExportScope, document: PdfDocument): ExportContent {
  return {
    fileStem: buildFileStem(document.deployment?.name ?? null, document.createdAt, document.title),
    chunks: generateFile(scope, document),
  };
}
