import { mkdir, writeFile } from 'node:fs/promises';
import type { GeneratedAssets } from '../src/create-application';
import { buildLanPages } from './build-lan-pages';

async function generateAssets(): Promise<void> {
  const assets: GeneratedAssets = { lanPages: await buildLanPages() };
  const source = [
    "import type { GeneratedAssets } from '../src/create-application';",
    `export const generatedAssets: GeneratedAssets = ${JSON.stringify(assets)};`,
  ];
  await mkdir('generated', { recursive: true });
  await writeFile('generated/assets.ts', source.join('\n'));
}

void generateAssets();
