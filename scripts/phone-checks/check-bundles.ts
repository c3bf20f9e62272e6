import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from '../../dev/host/expo-cli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/phone-export');
const PLATFORMS = ['android', 'ios'];
const REQUIRED_SOURCES = ['index.ts', 'src/adapters/sql-driver.ts', 'src/app/_layout.tsx'];
const TOOLING_PATTERN = /^(dev|test|scripts|benchmarks)\/|^src\/.*\.test\.tsx?$/;

const readJson = <Value>(filePath: string): Value => JSON.parse(readFileSync(filePath, 'utf8'));

function checkBundle(bundlePath: string): void {
  const sourcePaths = readJson<{ sources: string[] }>(`${bundlePath}.map`).sources.map((source) =>
    source.replace(/^\//, ''),
  );
  const { devDependencies } = readJson<{ devDependencies: object }>(
    path.join(PROJECT_DIRECTORY, 'package.json'),
  );
  const isForbidden = (sourcePath: string): boolean =>
    TOOLING_PATTERN.test(sourcePath) ||
    Object.keys(devDependencies).some((packageName) => sourcePath.startsWith(`node_modules/${packageName}/`));

  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode`);
  for (const sourcePath of REQUIRED_SOURCES) {
    assert.ok(sourcePaths.includes(sourcePath), `${bundlePath} lacks ${sourcePath}`);
  }
  assert.deepEqual(sourcePaths.filter(isForbidden), []);
  const megabyteCount = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `ok: ${path.relative(OUTPUT_DIRECTORY, bundlePath)}: ${sourcePaths.length} modules, ${megabyteCount} MB`,
  );
}

/** Compiles the release bundles with hermesc, and asserts that they hold no tooling and no devDependency. */
export async function checkBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdout: 'ignore',
  });
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  assert.deepEqual(Object.keys(fileMetadata).sort(), PLATFORMS);
  for (const { bundle } of Object.values(fileMetadata)) checkBundle(path.join(OUTPUT_DIRECTORY, bundle));
}
