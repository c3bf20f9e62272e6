import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

export const WEB_EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/web-export');
const INPUT_HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, 'input-hash.txt');
const INPUT_DIRECTORIES = ['assets', 'dev', 'generated', 'src'];

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => !/\.test\.tsx?$|^\.expo|^node_modules/.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());
}

function computeInputHash(): string {
  const hash = createHash('sha256').update(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')));
  const filePaths = INPUT_DIRECTORIES.flatMap((name) => listFiles(path.join(PROJECT_DIRECTORY, name)));
  for (const filePath of filePaths.sort()) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Writes a production build of the dev entry point to `WEB_EXPORT_DIRECTORY`, unless it is up to date. */
export async function exportWebApp(): Promise<void> {
  const inputHash = computeInputHash();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev']);
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
