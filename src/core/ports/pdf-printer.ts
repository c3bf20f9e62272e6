/** In points. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfPrinter {
  /**
   * `layout` is the only source of the page size and margins: `html` has no `@page` rule. A printer whose engine
   * repeats no table header runs the inline script of `html`.
   *
   * Returns the PDF's bytes and leaves no file behind. The promise can stay pending, and calls may overlap.
   */
  printHtml(html: string, layout: PageLayout): Promise<Uint8Array>;
}
