import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { computeSourceHash } from '../../scripts/source-hash';
import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

export const WEB_EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/web-export');
const INPUT_HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, 'input-hash.txt');
const INPUT_PATHS = ['assets', 'dev', 'generated', 'src', 'metro.config.js', 'package-lock.json'];

/** Writes a production build of the dev entry point to `WEB_EXPORT_DIRECTORY`, unless it is up to date. */
export async function exportWebApp(): Promise<void> {
  const inputHash = computeSourceHash(PROJECT_DIRECTORY, INPUT_PATHS);
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev']);
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
