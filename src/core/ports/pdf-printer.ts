/** In points. `html` must declare the same size and margins in `@page`; iOS reads these, Android the CSS. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfPrinter {
  /** Returns the PDF's bytes and leaves no file behind. */
  printHtml(html: string, layout: PageLayout): Promise<Uint8Array>;
}
