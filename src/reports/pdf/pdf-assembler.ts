import { PDFDocument, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import type { PageLayout } from '../../core/ports/pdf-printer';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { reportMessages } from '../../i18n/report-messages';
import type { PdfDocument } from './pdf-document';

// In points.
const RUNNING_HEADER_HEIGHT = 18;
const RUNNING_HEADER_GAP = 8;
const FOOTER_BASELINE = 24;
const FOOTER_LINE_HEIGHT = 9.5;
const FOOTER_FONT_SIZE = 7.5;

interface PdfAssembler {
  appendPages(pdfBytes: Uint8Array): Promise<void>;
  /** Stamps every page with the footer and with the first line of `runningHeaderBytes`, and returns the file. */
  finishDocument(runningHeaderBytes: Uint8Array, options: ProgressOptions): Promise<Uint8Array>;
}

/** Standard fonts encode Windows-1252 only, so the footer holds no text that a user typed or that a file can alter. */
function drawChainFooter(page: PDFPage, { chain, language }: PdfDocument, { margins }: PageLayout): void {
  if (!chain) return;
  const messages = reportMessages[language];
  const hashLabel = messages[chain.masterHash === chain.head.hash ? 'masterHashAt' : 'headHashAt'](
    chain.head.seq,
  );
  const breakLabel = chain.chainBreak
    ? ` · ${messages.chainBrokenAt(chain.chainBreak.seq).toUpperCase()}`
    : '';
  const options = { x: margins.left, size: FOOTER_FONT_SIZE };
  page.setFont(page.doc.embedStandardFont(StandardFonts.Helvetica));
  page.drawText(hashLabel + breakLabel, { ...options, y: FOOTER_BASELINE + FOOTER_LINE_HEIGHT });
  page.setFont(page.doc.embedStandardFont(StandardFonts.CourierBold));
  page.drawText(chain.head.hash.replace(/[^ -~]/g, '?'), { ...options, y: FOOTER_BASELINE });
}

/** What all pages have in common, as one page that they reference instead of each holding its operators. */
async function createStampPage(
  document: PdfDocument,
  layout: PageLayout,
  runningHeaderBytes: Uint8Array,
): Promise<PDFPage> {
  const headerPage = (await PDFDocument.load(runningHeaderBytes)).getPage(0);
  const { width, height } = headerPage.getSize();
  const contentTop = height - layout.margins.top;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage([width, height]);
  const headerBox = { left: 0, right: width, top: contentTop, bottom: contentTop - RUNNING_HEADER_HEIGHT };
  page.drawPage(await pdf.embedPage(headerPage, headerBox), { y: contentTop + RUNNING_HEADER_GAP });
  drawChainFooter(page, document, layout);
  await pdf.flush();
  return page;
}

export async function createPdfAssembler(document: PdfDocument, layout: PageLayout): Promise<PdfAssembler> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle([document.title, document.deployment?.name].filter(Boolean).join(' – '));
  pdf.setLanguage(document.language);
  pdf.setCreationDate(new Date(document.createdAt));

  return {
    async appendPages(pdfBytes) {
      const source = await PDFDocument.load(pdfBytes, { updateMetadata: false });
      for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.addPage(page);
    },
    async finishDocument(runningHeaderBytes, { onProgress, signal }) {
      const slicer = createTimeSlicer(signal);
      const stamp = await pdf.embedPage(await createStampPage(document, layout, runningHeaderBytes));
      const font = pdf.embedStandardFont(StandardFonts.Helvetica);
      const pages = pdf.getPages();
      for (const [index, page] of pages.entries()) {
        const pageLabel = reportMessages[document.language].page(index + 1, pages.length);
        const x =
          page.getWidth() - layout.margins.right - font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
        page.drawPage(stamp);
        page.setFont(font);
        page.drawText(pageLabel, { x, y: FOOTER_BASELINE, size: FOOTER_FONT_SIZE });
        onProgress?.(index / pages.length);
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
      // Object streams would be compressed in JavaScript, which is slow on Hermes.
      return pdf.save({ useObjectStreams: false, objectsPerTick: 200 });
    },
  };
}
