import { PDFDocument } from '@cantoo/pdf-lib';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createTestPorts, openTestContext, START_TIME } from '../../../test/support/test-context';
import { runExport } from '../../core/exports/run-export';
import { printPdf } from './print-pdf';

function exportTable(context, values, options) {
  const table = {
    columns: [{ label: 'Value' }],
    rows: values.map((value) => ({ cells: [value], variant: 'compact' })),
  };
  const document = { title: 'List', language: 'en', createdAt: START_TIME, blocks: [table] };
  const createContent = (scope) => printPdf(scope, document);
  return runExport(context, { kind: 'procedure_pdf', deploymentIds: [], createContent }, options);
}

test('a long table of no deployment is printed in chunks and numbered as one document', async () => {
  const { ports } = createTestPorts();
  const printedRowCounts = [];
  const pdfPrinter = {
    printHtml(html, layout) {
      printedRowCounts.push(html.split('<td').length - 1);
      return ports.pdfPrinter.printHtml(html, layout);
    },
  };
  const context = await openTestContext({ ...ports, pdfPrinter });
  const values = Array.from({ length: 1001 }, (_, index) => `row${index}.`);

  const file = await exportTable(context, values);

  const pages = await readPdfPages(readFileSync(file.uri));
  expect(printedRowCounts).toEqual([0, 1000, 1]);
  expect(pages.flatMap(({ text }) => text.match(/row\d+\./g))).toEqual(values);
  expect(pages.at(-1).text).toContain('Value row1000.');
  expect(pages.at(-1).text).toContain(`Page ${pages.length} / ${pages.length}`);
});

test.each([
  ['print_failed', 4],
  ['cancelled', 3],
])('%s in a later chunk leaves no file and prints no further chunk', async (code, expectedCallCount) => {
  const { ports, dataDirectory } = createTestPorts();
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Page');
  const controller = new AbortController();
  let callCount = 0;
  async function printHtml(html) {
    callCount++;
    const isSecondChunk = html.includes('row1000.');
    if (isSecondChunk && code === 'cancelled') controller.abort();
    await waitForDuration(50);
    if (isSecondChunk && code === 'print_failed') throw new Error('Out of memory');
    return pdf.save();
  }
  const context = await openTestContext({ ...ports, pdfPrinter: { printHtml } });
  const values = Array.from({ length: 3001 }, (_, index) => `row${index}.`);

  await expect(exportTable(context, values, { signal: controller.signal })).rejects.toMatchObject({ code });

  expect(callCount).toBe(expectedCallCount);
  expect(readdirSync(path.join(dataDirectory, 'exports'))).toEqual([]);
});
