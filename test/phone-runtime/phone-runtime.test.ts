import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createChromiumPdfPrinter } from '../../dev/host/chromium-pdf-printer';
import { findFreePort } from '../../dev/host/find-free-port';
import { getPageLayout } from '../../src/reports/pdf/page-layout';
import { vectors } from '../fixtures/eeb-vectors.json';
import { buildWorkbook } from '../support/build-workbook';
import { createTemporaryDirectory } from '../support/test-context';

/** Resolves packages as Metro does, so that each library's phone build is the one that runs. */
async function bundleScenario() {
  const { outputFiles } = await build({
    entryPoints: ['test/phone-runtime/scenario.ts'],
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    // Turns a literal with the `v` flag into a constructor call, which `restrictGlobals` refuses.
    supported: { 'regexp-set-notation': false },
    format: 'iife',
    globalName: 'scenario',
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

async function runScenarioProcess(inputFiles) {
  const directory = createTemporaryDirectory();
  for (const [name, content] of Object.entries(inputFiles))
    writeFileSync(path.join(directory, name), content);
  const nodeArguments = [
    '--import',
    'tsx',
    'test/phone-runtime/run-scenario.ts',
    directory,
    await findFreePort(),
  ];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, {
    maxBuffer: Infinity,
    timeout: 100_000,
  });
  return JSON.parse(stdout);
}

test('core, server, reports, import, decoder and backup run on the globals of the phone @req:offline', async () => {
  const results = await runScenarioProcess({
    'scenario.js': await bundleScenario(),
    'page.pdf': await createChromiumPdfPrinter().printHtml('<p>Übung</p>', getPageLayout('DE')),
    'units.csv': 'Organisation;Funkrufname;Stärke\r\nTHW;Heros Düren;0/1/8',
    'units.xlsx': buildWorkbook({
      Units: [
        ['Organisation', 'Funkrufname', 'Stärke'],
        ['THW', 'Heros Jülich', '0/1/8'],
      ],
      // From this size on, the XLSX library would inflate a sheet in a Worker.
      Notes: [['x'.repeat(600_000)]],
    }),
  });

  expect(results).toMatchObject({
    globalTypes: Array(5).fill('undefined'),
    responses: {
      checkIn: expect.stringMatching(/^HTTP\/1\.1 201/),
      units: expect.stringContaining('Heros Köln'),
      state: expect.stringContaining('"total":9'),
      page: expect.stringMatching(/^HTTP\/1\.1 200/),
    },
    importedCallsigns: ['Heros Jülich', 'Heros Düren'],
    decodedReports: vectors.map(({ expected }) => expected),
    gridReference: '32U LA 53935 77959',
    exportTexts: {
      logbook_pdf: expect.stringMatching(/^%PDF-/),
      force_report_pdf: expect.stringMatching(/^%PDF-/),
      force_overview_pdf: expect.stringMatching(/^%PDF-/),
      ics_211_pdf: expect.stringMatching(/^%PDF-/),
      workbook_xlsx: expect.stringContaining('xl/worksheets/sheet5.xml'),
      units_csv: expect.stringContaining('Heros Köln'),
      logbook_json: expect.stringContaining('Mara Test reports a leak'),
    },
    restoredChain: { chainBreak: null },
    // The entry, and the situation report that quotes it.
    anonymisation: { redactedEntryCount: 2, chainBreak: null },
  });
});
