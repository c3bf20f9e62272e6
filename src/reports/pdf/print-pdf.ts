import type { ExportContent, ExportScope } from '../../core/exports/run-export';
import { AppError } from '../../domain/errors/app-error';
import { buildFileStem } from '../../domain/exports/file-name';
import { createTimeSlicer, scaleProgress, throwIfCancelled } from '../../domain/progress';
import { getPageLayout } from './page-layout';
import type { PdfDocument } from './pdf-document';
import { renderHtmlPage, renderRunningHeader } from './render-html';
import { splitIntoPrintChunks } from './split-into-print-chunks';

const PRINT_PROGRESS_FRACTION = 0.9;

/** Prints `document` in chunks, one call at a time, then merges and stamps the pages. */
export async function printPdf(
  { context, progress }: ExportScope,
  document: PdfDocument,
): Promise<ExportContent> {
  const { pdfPrinter, localeSource } = context.ports;
  const layout = getPageLayout(localeSource.getRegionCode(), document.isLandscape);

  async function printBody(bodyHtml: string): Promise<Uint8Array> {
    throwIfCancelled(progress.signal);
    try {
      return await pdfPrinter.printHtml(renderHtmlPage(bodyHtml, document.language, layout), layout);
    } catch (cause) {
      throw new AppError('print_failed', `printHtml failed: bodyHtml.length=${bodyHtml.length}`, { cause });
    }
  }

  // Imported on demand, so that pdf-lib is not evaluated while the app starts.
  const { createPdfAssembler } = await import('./pdf-assembler');
  const assembler = await createPdfAssembler(document, layout);
  // The platform typesets the running header, because it has fonts for a deployment name in any script.
  const runningHeaderBytes = await printBody(renderRunningHeader(document));
  for await (const chunk of splitIntoPrintChunks(document.blocks, createTimeSlicer(progress.signal))) {
    await assembler.appendPages(await printBody(chunk.bodyHtml));
    progress.onProgress?.(chunk.completedFraction * PRINT_PROGRESS_FRACTION);
  }
  const stampProgress = scaleProgress(progress, PRINT_PROGRESS_FRACTION, 1);
  return {
    fileStem: buildFileStem(document.deployment?.name ?? null, document.createdAt, document.title),
    chunks: [await assembler.finishDocument(runningHeaderBytes, stampProgress)],
  };
}
