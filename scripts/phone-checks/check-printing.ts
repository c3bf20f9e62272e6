import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { copyFile, mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { PROJECT_DIRECTORY } from '../../dev/host/expo-cli';
import { createNodePorts } from '../../dev/host/node-ports';
import { openContext } from '../../src/core/context';
import { runExport } from '../../src/core/exports/run-export';
import type { PdfPrinter } from '../../src/core/ports/pdf-printer';
import { assertPageLayout } from './assert-pages';
import { createPrintCases } from './print-cases';
import { readPdfPages } from './read-pdf-pages';
import { startWebKitPdfPrinter } from './webkit-pdf-printer';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/printed-reports');
const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'data');

/** Prints each report with WebKit, as iOS does, and with Chromium, as Android does. The files stay in `OUTPUT_DIRECTORY`. */
export async function checkPrinting(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const ports = createNodePorts(DATA_DIRECTORY);
  const printers = { webkit: await startWebKitPdfPrinter(DATA_DIRECTORY), chromium: ports.pdfPrinter };
  const device = { printer: ports.pdfPrinter, regionCode: 'DE' };
  const pdfPrinter: PdfPrinter = { printHtml: (html, layout) => device.printer.printHtml(html, layout) };
  const localeSource = { ...ports.localeSource, getRegionCode: () => device.regionCode };
  const clock = createFakeClock('2025-03-14T15:30:00+01:00');
  const credentials = { fileName: 'sample.db', keyHex: randomBytes(32).toString('hex') };
  const context = await openContext({ ...ports, clock, pdfPrinter, localeSource }, credentials);
  try {
    for (const { name, job, regionCode = 'DE', assertContent } of await createPrintCases(context)) {
      const pageCounts: number[] = [];
      for (const [engineName, printer] of Object.entries(printers)) {
        Object.assign(device, { printer, regionCode });
        const fileName = `${name}.${engineName}.pdf`;
        const { uri } = await runExport(context, job);
        await copyFile(uri, path.join(OUTPUT_DIRECTORY, fileName));
        const pages = await readPdfPages(await readFile(uri));
        pages.forEach((page, index) => assertPageLayout(page, regionCode, `${fileName}, page ${index + 1}`));
        assertContent?.(pages, fileName);
        pageCounts.push(pages.length);
      }
      const [webKitPageCount = 0, chromiumPageCount = 0] = pageCounts;
      const summary = `${name}: ${webKitPageCount} pages in WebKit, ${chromiumPageCount} in Chromium`;
      assert.ok(Math.abs(webKitPageCount - chromiumPageCount) <= Math.ceil(chromiumPageCount / 10), summary);
      console.log(`ok: ${summary}`);
    }
  } finally {
    printers.webkit.close();
    await context.close();
    await rm(DATA_DIRECTORY, { recursive: true });
  }
}
