import type { PdfPrinter } from '../../src/core/ports/pdf-printer';
import { findChromium } from './chromium';

/** Takes the page size and margins from the document's `@page` rule, as Android does. */
export function createChromiumPdfPrinter(): PdfPrinter {
  return {
    async printHtml(html) {
      // Imported on demand: loading Playwright takes longer than most commands run.
      const { chromium } = await import('playwright-core');
      const browser = await chromium.launch({ executablePath: findChromium() });
      try {
        const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html, { timeout: 0 });
        return new Uint8Array(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
      } finally {
        await browser.close();
      }
    },
  };
}
