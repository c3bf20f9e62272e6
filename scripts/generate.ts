import { mkdir, writeFile } from 'node:fs/promises';
import type { GeneratedAssets } from '../src/create-application';
import { buildLanPages } from './build-lan-pages';
import { buildComplianceReport } from './compliance/build-compliance-report';

async function generateAssets(): Promise<void> {
  const assets: GeneratedAssets = {
    lanPages: await buildLanPages(),
    complianceReport: buildComplianceReport('.'),
  };
  const source = [
    "import type { GeneratedAssets } from '../src/create-application';",
    `export const generatedAssets: GeneratedAssets = ${JSON.stringify(assets)};`,
  ];
  await mkdir('generated', { recursive: true });
  await writeFile('generated/assets.ts', source.join('\n'));
}

void generateAssets();
