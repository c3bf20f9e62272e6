import assert from 'node:assert/strict';
import { PROJECT_DIRECTORY } from '../../dev/host/expo-cli';
import { createSampleDeployment } from '../../dev/sample-data/create-sample-deployment';
import { WRITER_NAMES } from '../../dev/sample-data/sample-texts';
import { getNow, type CoreContext } from '../../src/core/context';
import type { ExportJob } from '../../src/core/exports/run-export';
import { collectRecords } from '../../src/core/personal-data/collect-records';
import { searchPersonalData } from '../../src/core/personal-data/search-personal-data';
import { listTasks } from '../../src/core/tasks/task-queries';
import { EMPTY_REVIEW } from '../../src/domain/personal-data/record-review';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { privacyDocument } from '../../src/i18n/privacy-messages';
import { procedureDocument } from '../../src/i18n/procedure-messages';
import { createDeploymentExport, type DeploymentExportKind } from '../../src/reports/deployment-exports';
import { createComplianceJob } from '../../src/reports/documents/compliance-pdf';
import { createTextDocumentJob } from '../../src/reports/documents/text-document-pdf';
import { createWrittenOrderJob } from '../../src/reports/orders/written-order-pdf';
import { printPdf } from '../../src/reports/pdf/print-pdf';
import { createPersonalDataJob } from '../../src/reports/personal-data/personal-data-exports';
import { buildComplianceReport } from '../compliance/build-compliance-report';
import { getBodyText } from './assert-pages';
import type { PrintedPage } from './read-pdf-pages';

interface PrintCase {
  name: string;
  job: ExportJob;
  regionCode?: string;
  assertContent?: (pages: PrintedPage[], fileName: string) => void;
}

/** The expected start of a continuation page: a heading or a table header, without white space. */
const PAGE_START_PATTERNS: Record<Extract<DeploymentExportKind, `${string}_pdf`>, RegExp> = {
  logbook_pdf: /^(Lfd\.Nr\.|Einträge|Integrität|Hashjedes)/,
  integrity_pdf: /^(Lfd\.Nr\.|Einträge|Hashjedes|Verfasser)/,
  force_report_pdf: /^(Nr\.Funkrufname|Organisation,|Aufenthalte|Personennach)/,
  force_overview_pdf: /^(Nr\.Funkrufname|Organisation|Fahrzeugart|Einheiten)/,
  check_in_list_pdf: /^Nr\.Ankunft/,
  ics_211_pdf: /^5\.StateAgency/,
  ics_214_pdf: /^No\.Date\/TimeNotable/,
};

function createPageStartAssertion(pattern: RegExp): NonNullable<PrintCase['assertContent']> {
  return (pages, fileName) => {
    for (const [index, text] of pages.slice(1).map(getBodyText).entries()) {
      assert.match(text, pattern, `${fileName}, page ${index + 2} has no label: ${text.slice(0, 60)}`);
    }
  };
}

/** Rows of different heights with a marker at both ends, and one row of several pages. */
function createTableCase(context: CoreContext): PrintCase {
  const words = Array.from({ length: 1500 }, (_, index) => `word${index}.`);
  const texts = Array.from(
    { length: 80 },
    (_, index) => `start${index}.${' line'.repeat(15 * (index % 13))} end${index}.`,
  );
  const rows = [...texts.slice(0, 40), words.join(' '), ...texts.slice(40)].map((text) => ({
    cells: [text, '1'],
  }));
  const blocks = [{ columns: [{ label: 'Text' }, { label: 'Count' }], rows }];
  const document = { title: 'Table', language: 'en' as const, createdAt: getNow(context), blocks };
  return {
    name: 'table',
    job: { kind: 'procedure_pdf', deploymentIds: [], createContent: (scope) => printPdf(scope, document) },
    assertContent(pages, fileName) {
      createPageStartAssertion(/^TextCount/)(pages, fileName);
      const pageTexts = pages.map(getBodyText);
      for (const text of pageTexts) {
        assert.deepEqual(
          text.match(/(?<=end)\d+/g),
          text.match(/(?<=start)\d+/g),
          `${fileName} splits a row`,
        );
      }
      assert.equal(
        pageTexts.join('').match(/start\d+/g)?.length,
        texts.length,
        `${fileName} loses or repeats a row`,
      );
      assert.deepEqual(pageTexts.join('').match(/word\d+\./g), words, `${fileName} loses or repeats a word`);
    },
  };
}

export async function createPrintCases(context: CoreContext): Promise<PrintCase[]> {
  const language = 'de';
  const deploymentId = await createSampleDeployment(context, {
    unitCount: 50,
    entryCount: 200,
    seed: 1,
    language,
  });
  const reportCases = Object.entries(PAGE_START_PATTERNS).map(([kind, pattern]) => ({
    name: kind,
    job: createDeploymentExport(kind as DeploymentExportKind, deploymentId, { language }),
    regionCode: kind.startsWith('ics_') ? 'US' : 'DE',
    assertContent: createPageStartAssertion(pattern),
  }));
  const [task] = await listTasks(context.database, deploymentId, { state: 'open' });
  assert.ok(task, 'The sample deployment has no open task');
  const searchResult = await searchPersonalData(context.database, WRITER_NAMES[0] as string);
  const personalData = await collectRecords(
    context.database,
    searchResult,
    searchResult.spellings.map(({ key }) => key),
  );
  const procedure = procedureDocument[language](DEFAULT_SETTINGS, '1.0.0');
  return [
    createTableCase(context),
    ...reportCases,
    {
      name: 'written_order_pdf',
      job: createWrittenOrderJob(deploymentId, task.id, language),
      assertContent: (pages, fileName) => assert.equal(pages.length, 1, `${fileName} has several pages`),
    },
    {
      name: 'personal_data_pdf',
      job: createPersonalDataJob(personalData, EMPTY_REVIEW, 'pdf', language),
      assertContent: createPageStartAssertion(/^(Lfd\.)?Nr\./),
    },
    {
      name: 'compliance_pdf',
      job: createComplianceJob(buildComplianceReport(PROJECT_DIRECTORY), language),
      assertContent: createPageStartAssertion(/^Anforderung/),
    },
    { name: 'privacy_pdf', job: createTextDocumentJob('privacy_pdf', privacyDocument[language], language) },
    { name: 'procedure_pdf', job: createTextDocumentJob('procedure_pdf', procedure, language) },
  ];
}
