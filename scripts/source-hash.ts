import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const IGNORED_NAME_PATTERN = /^(\..*|node_modules|dist|expo-env\.d\.ts)$/;

function listFiles(rootDirectory: string, relativePath: string): string[] {
  const absolutePath = path.join(rootDirectory, relativePath);
  if (!existsSync(absolutePath)) return [];
  if (statSync(absolutePath).isFile()) return [relativePath];
  return readdirSync(absolutePath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFiles(rootDirectory, `${relativePath}/${name}`));
}

/** SHA-256 of the names and contents of the files at or below `relativePaths`; equal in every checkout. */
export function computeSourceHash(rootDirectory: string, relativePaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of relativePaths
    .flatMap((relativePath) => listFiles(rootDirectory, relativePath))
    .sort()) {
    const content = readFileSync(path.join(rootDirectory, filePath));
    hash.update(`${filePath}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}
