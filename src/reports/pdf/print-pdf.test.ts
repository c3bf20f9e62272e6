import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createTestPorts, openTestContext, START_TIME } from '../../../test/support/test-context';
import { runExport } from '../../core/exports/run-export';
import { printPdf } from './print-pdf';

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
  const table = {
    columns: [{ label: 'Value' }],
    rows: values.map((value) => ({ cells: [value], variant: 'compact' })),
  };
  const document = { title: 'List', language: 'en', createdAt: START_TIME, blocks: [table] };

  const file = await runExport(context, {
    kind: 'procedure_pdf',
    deploymentIds: [],
    createContent: (scope) => printPdf(scope, document),
  });

  const pages = await readPdfPages(readFileSync(file.uri));
  expect(printedRowCounts).toEqual([0, 1000, 1]);
  expect(pages.flatMap(({ text }) => text.match(/row\d+\./g))).toEqual(values);
  expect(pages.at(-1).text).toContain('Value row1000.');
  expect(pages.at(-1).text).toContain(`Page ${pages.length} / ${pages.length}`);
});
