import type { Browser } from 'playwright-core';
import { insertPageRule } from '../../src/adapters/insert-page-rule';
import type { PdfPrinter } from '../../src/core/ports/pdf-printer';
import { findChromium } from './chromium';

/** A document takes several print calls, which share one browser. */
const IDLE_TIMEOUT_MS = 1000;

async function launchBrowser(): Promise<Browser> {
  // Imported on demand: loading Playwright takes longer than most commands run.
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromium() });
}

async function printPage(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html, { timeout: 0 });
  const pdfBytes = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return new Uint8Array(pdfBytes);
}

/** Prints as Android does: with the layout in a `@page` rule, and without scripts. */
export function createChromiumPdfPrinter(): PdfPrinter {
  const idleBrowsers: { browser: Browser; closeTimer: NodeJS.Timeout }[] = [];
  return {
    async printHtml(html, layout) {
      const idleBrowser = idleBrowsers.pop();
      clearTimeout(idleBrowser?.closeTimer);
      const browser = idleBrowser?.browser ?? (await launchBrowser());
      try {
        const pdfBytes = await printPage(browser, insertPageRule(html, layout));
        const closeTimer = setTimeout(() => void idleBrowsers.shift()?.browser.close(), IDLE_TIMEOUT_MS);
        idleBrowsers.push({ browser, closeTimer });
        return pdfBytes;
      } catch (error) {
        await browser.close();
        throw error;
      }
    },
  };
}
