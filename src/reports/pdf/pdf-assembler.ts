import {
  beginText,
  drawObject,
  endText,
  moveText,
  PDFContentStream,
  PDFDocument,
  PDFName,
  setFontAndSize,
  showText,
  StandardFonts,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { PageLayout } from '../../core/ports/pdf-printer';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { reportMessages } from '../../i18n/report-messages';
import { formatHashLabel } from '../format-values';
import type { PdfDocument } from './pdf-document';
import { createPdfFileWriter } from './pdf-file-writer';

// In points.
const RUNNING_HEADER_HEIGHT = 18;
const RUNNING_HEADER_GAP = 8;
const FOOTER_BASELINE = 24;
const FOOTER_LINE_HEIGHT = 9.5;
const FOOTER_FONT_SIZE = 7.5;

const OVERLAY_BATCH_SIZE = 100;
const STAMP_NAME = PDFName.of('PageStamp');
const LABEL_FONT_NAME = PDFName.of('PageLabelFont');

/** Each method returns the next bytes of the file. */
interface PdfAssembler {
  appendPages(pdfBytes: Uint8Array): Promise<Uint8Array>;
  finishDocument(options: ProgressOptions): AsyncGenerator<Uint8Array>;
}

/** Standard fonts encode Windows-1252 only, so the footer holds no text that a user typed or that a file can alter. */
function drawChainFooter(page: PDFPage, { chain, language }: PdfDocument, { margins }: PageLayout): void {
  if (!chain) return;
  const messages = reportMessages[language];
  const breakLabel = chain.chainBreak
    ? ` · ${messages.chainBrokenAt(chain.chainBreak.seq).toUpperCase()}`
    : '';
  const options = { x: margins.left, size: FOOTER_FONT_SIZE };
  page.setFont(page.doc.embedStandardFont(StandardFonts.Helvetica));
  page.drawText(formatHashLabel(chain, language) + breakLabel, {
    ...options,
    y: FOOTER_BASELINE + FOOTER_LINE_HEIGHT,
  });
  page.setFont(page.doc.embedStandardFont(StandardFonts.CourierBold));
  page.drawText(chain.head.hash.replace(/[^ -~]/g, '?'), { ...options, y: FOOTER_BASELINE });
}

/** The running header and the footer, as one page that all pages reference instead of repeating its operators. */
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

/** Merges printed files, and stamps every page with the footer and with the first line of `runningHeaderBytes`. */
export async function createPdfAssembler(
  document: PdfDocument,
  layout: PageLayout,
  runningHeaderBytes: Uint8Array,
): Promise<PdfAssembler> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle([document.title, document.deployment?.name].filter(Boolean).join(' – '));
  pdf.setLanguage(document.language);
  pdf.setCreationDate(new Date(document.createdAt));
  const stamp = await pdf.embedPage(await createStampPage(document, layout, runningHeaderBytes));
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  await pdf.flush();
  const pageTree = pdf.catalog.Pages();
  const pageTreeRef = pdf.context.getObjectRef(pageTree) as PDFRef;
  const writer = createPdfFileWriter(pdf.context);
  // A page is written before the page count is known, so its last content stream is only reserved.
  const overlays: { ref: PDFRef; pageWidth: number }[] = [];

  function createOverlay(pageLabel: string, pageWidth: number): PDFContentStream {
    const x = pageWidth - layout.margins.right - font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
    const operators = [
      drawObject(STAMP_NAME),
      beginText(),
      setFontAndSize(LABEL_FONT_NAME, FOOTER_FONT_SIZE),
      moveText(x, FOOTER_BASELINE),
      showText(font.encodeText(pageLabel)),
      endText(),
    ];
    // Not compressed: deflating in JavaScript is slow on Hermes, and would not shorten so few bytes.
    return PDFContentStream.of(pdf.context.obj({}), operators, false);
  }

  return {
    async appendPages(pdfBytes) {
      const source = await PDFDocument.load(pdfBytes, { updateMetadata: false });
      for (const page of await pdf.copyPages(source, source.getPageIndices())) {
        const ref = pdf.context.nextRef();
        overlays.push({ ref, pageWidth: page.getWidth() });
        page.node.setXObject(STAMP_NAME, stamp.ref);
        page.node.setFontDictionary(LABEL_FONT_NAME, font.ref);
        page.node.addContentStream(ref);
        page.node.setParent(pageTreeRef);
        pageTree.pushLeafNode(page.ref);
      }
      return writer.flushObjects(pageTreeRef);
    },
    async *finishDocument({ onProgress, signal }) {
      const slicer = createTimeSlicer(signal);
      for (const [index, { ref, pageWidth }] of overlays.entries()) {
        const pageLabel = reportMessages[document.language].page(index + 1, overlays.length);
        pdf.context.assign(ref, createOverlay(pageLabel, pageWidth));
        if ((index + 1) % OVERLAY_BATCH_SIZE > 0) continue;
        yield writer.flushObjects(pageTreeRef);
        onProgress?.(index / overlays.length);
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
      yield writer.finishFile();
    },
  };
}
