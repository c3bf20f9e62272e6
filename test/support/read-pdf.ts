/** Each page's size in points, and its text with white space collapsed. */
export async function readPdfPages(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    const [, , width, height] = page.view.map(Math.round);
    pages.push({ width, height, text: text.replace(/\s+/g, ' ') });
  }
  await pdf.destroy();
  return pages;
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).map(({ text }) => text).join(' ');
}
