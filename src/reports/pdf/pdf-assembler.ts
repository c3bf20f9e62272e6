import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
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

type FooterFonts = Record<'text' | 'hash', PDFFont>;

/** Standard fonts encode Windows-1252 only, so the footer holds no text that a user typed or that a file can alter. */
function drawFooter(
  page: PDFPage,
  pageLabel: string,
  { chain, language }: PdfDocument,
  { margins }: PageLayout,
  fonts: FooterFonts,
): void {
  const messages = reportMessages[language];
  const options = { x: margins.left, y: FOOTER_BASELINE, size: FOOTER_FONT_SIZE };
  const labelWidth = fonts.text.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
  page.setFont(fonts.text);
  page.drawText(pageLabel, { ...options, x: page.getWidth() - margins.right - labelWidth });
  if (!chain) return;
  const hashLabel = messages[chain.masterHash === chain.head.hash ? 'masterHashAt' : 'headHashAt'](
    chain.head.seq,
  );
  const breakLabel = chain.chainBreak
    ? ` · ${messages.chainBrokenAt(chain.chainBreak.seq).toUpperCase()}`
    : '';
  page.drawText(hashLabel + breakLabel, { ...options, y: FOOTER_BASELINE + FOOTER_LINE_HEIGHT });
  page.drawText(chain.head.hash.replace(/[^ -~]/g, '?'), { ...options, font: fonts.hash });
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
      const headerPage = (await PDFDocument.load(runningHeaderBytes)).getPage(0);
      const contentTop = headerPage.getHeight() - layout.margins.top;
      const runningHeader = await pdf.embedPage(headerPage, {
        left: 0,
        right: headerPage.getWidth(),
        top: contentTop,
        bottom: contentTop - RUNNING_HEADER_HEIGHT,
      });
      const fonts = {
        text: pdf.embedStandardFont(StandardFonts.Helvetica),
        hash: pdf.embedStandardFont(StandardFonts.CourierBold),
      };
      const pages = pdf.getPages();
      for (const [index, page] of pages.entries()) {
        page.drawPage(runningHeader, { y: contentTop + RUNNING_HEADER_GAP });
        const pageLabel = reportMessages[document.language].page(index + 1, pages.length);
        drawFooter(page, pageLabel, document, layout, fonts);
        onProgress?.(index / pages.length);
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
      // Object streams would be compressed in JavaScript, which is slow on Hermes.
      return pdf.save({ useObjectStreams: false, objectsPerTick: 200 });
    },
  };
}
