import { randomBytes } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { anonymiseDeployment } from '../src/core/anonymisation/anonymise-deployment';
import { openContext, type CoreContext } from '../src/core/context';
import { runExport } from '../src/core/exports/run-export';
import type { Language } from '../src/domain/language';
import { createDeploymentExport, type DeploymentExportKind } from '../src/reports/deployment-exports';
import { createNodePorts } from './host/node-ports';
import { createSampleDeployment } from './sample-data/create-sample-deployment';

const USAGE =
  'Usage: npm run dev:export -- --unit-count N --entry-count M --output-directory D [--anonymise] [--language en|de] [--seed S]';

const KIND_BY_FILE_NAME: Record<string, DeploymentExportKind> = {
  'logbook.pdf': 'logbook_pdf',
  'force-report.pdf': 'force_report_pdf',
  'logbook.json': 'logbook_json',
};

interface CommandOptions {
  unitCount: number;
  entryCount: number;
  seed: number;
  language: Language;
  outputDirectory: string;
  isAnonymised: boolean;
}

function parseInteger(optionName: string, text: string | undefined): number {
  if (text !== undefined && /^\d{1,9}$/.test(text)) return Number(text);
  throw new Error(`--${optionName} must be a non-negative integer, got ${JSON.stringify(text)}\n${USAGE}`);
}

function parseOptions(): CommandOptions {
  const { values } = parseArgs({
    options: {
      'unit-count': { type: 'string' },
      'entry-count': { type: 'string' },
      'output-directory': { type: 'string' },
      anonymise: { type: 'boolean', default: false },
      language: { type: 'string', default: 'en' },
      seed: { type: 'string', default: '1' },
    },
  });
  const { language } = values;
  if (language !== 'en' && language !== 'de')
    throw new Error(`--language must be en or de, got "${language}"`);
  if (!values['output-directory']) throw new Error(`--output-directory is required\n${USAGE}`);
  return {
    unitCount: parseInteger('unit-count', values['unit-count']),
    entryCount: parseInteger('entry-count', values['entry-count']),
    seed: parseInteger('seed', values.seed),
    language,
    // npm runs scripts in the project root; INIT_CWD is the caller's directory.
    outputDirectory: path.resolve(process.env.INIT_CWD ?? '', values['output-directory']),
    isAnonymised: values.anonymise,
  };
}

async function writeSampleExports(context: CoreContext, options: CommandOptions): Promise<void> {
  const deploymentId = await createSampleDeployment(context, { ...options, isArchived: true });
  if (options.isAnonymised) await anonymiseDeployment(context, deploymentId);
  for (const [fileName, kind] of Object.entries(KIND_BY_FILE_NAME)) {
    const file = await runExport(
      context,
      createDeploymentExport(kind, deploymentId, { language: options.language }),
    );
    const outputPath = path.join(options.outputDirectory, fileName);
    await copyFile(file.uri, outputPath);
    console.log(outputPath);
  }
}

async function exportSample(): Promise<void> {
  const options = parseOptions();
  await mkdir(options.outputDirectory, { recursive: true });
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'staging-area-sample-'));
  try {
    const credentials = { fileName: 'sample.db', keyHex: randomBytes(32).toString('hex') };
    const context = await openContext(createNodePorts(dataDirectory), credentials);
    await writeSampleExports(context, options).finally(() => context.close());
  } finally {
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

exportSample().catch((error: Error) => {
  console.error(error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message);
  process.exitCode = 1;
});
