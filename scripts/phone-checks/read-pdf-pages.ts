/** A run of text with the start of its baseline, in points from the page's top left corner. */
interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
}

export interface PrintedPage {
  width: number;
  height: number;
  runs: TextRun[];
  /** With white space collapsed. */
  text: string;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PrintedPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: PrintedPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    const [, , width = 0, height = 0] = page.view.map(Math.round);
    const runs = items
      .filter(({ str }) => str.trim())
      .map((item) => ({
        text: item.str,
        x: item.transform[4],
        y: height - item.transform[5],
        width: item.width,
      }));
    pages.push({ width, height, runs, text: text.replace(/\s+/g, ' ') });
  }
  await pdf.destroy();
  return pages;
}
