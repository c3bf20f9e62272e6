import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { SHORT_HASH_LENGTH } from '../src/domain/log/short-hash';
import { logFileSchema, type LogFile } from '../src/reports/json/log-file';
import { verifyLogFile, type LogFileVerification } from '../src/reports/json/verify-log-file';

const USAGE = `Usage: npm run verify-log -- FILE [--expected-hash HASH]

Verifies the hash chain of an exported logbook.json.
  --expected-hash HASH  64 digits, as on a signed PDF: the last entry must have this hash
                        ${SHORT_HASH_LENGTH} digits, as in a situation report or handover: an entry's hash must start with them
                        Put groups of digits in quotation marks.
Exit status: 0 intact, 1 broken, 2 not verifiable.`;

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function parseExpectedHash(text: string | undefined): string | undefined {
  const hash = text?.replace(/[\s-]/g, '').toLowerCase();
  if (hash === undefined) return undefined;
  if (/^[0-9a-f]+$/.test(hash) && [SHORT_HASH_LENGTH, 64].includes(hash.length)) return hash;
  throw new Error(
    `--expected-hash must be ${SHORT_HASH_LENGTH} or 64 hex digits, got ${JSON.stringify(text)}`,
  );
}

function readLogFile(filePath: string): LogFile {
  try {
    return logFileSchema.parse(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath))),
    );
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? `\n${z.prettifyError(cause)}` : (cause as Error).message;
    throw new Error(`Cannot read ${filePath} as a logbook.json in UTF-8: ${reason}`, { cause });
  }
}

function formatComparison({ head, expectedHashSeq }: LogFileVerification): string {
  if (expectedHashSeq === null) {
    return 'Compare this hash with one kept elsewhere: only that exposes a log that was rewritten as a whole.';
  }
  const coverage = expectedHashSeq === head.seq ? 'every entry' : 'no later entry';
  return `The expected hash is that of seq ${expectedHashSeq}, so it covers ${coverage}.`;
}

function formatVerification(verification: LogFileVerification): string[] {
  const { failures, head, isArchived, isAnonymised } = verification;
  if (failures.length > 0) {
    return failures.map(({ seq, cause, description }) => `BROKEN at seq ${seq} (${cause}): ${description}`);
  }
  const hashName = isArchived ? 'Master hash' : 'Head hash';
  const archiveState = isAnonymised ? 'archived and anonymised' : 'archived';
  return [
    `INTACT: seq 1 to ${head.seq} verified.`,
    `The deployment is ${isArchived ? archiveState : 'not archived, so later entries can exist'}.`,
    `${hashName}: ${head.hash}`,
    formatComparison(verification),
  ];
}

/** Returns the exit status. */
function runVerification(): number {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'expected-hash': { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1) {
    throw new Error(`Expected one FILE, got ${positionals.length}\n\n${USAGE}`);
  }
  const expectedHash = parseExpectedHash(values['expected-hash']);
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const file = readLogFile(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  const verification = verifyLogFile(file, computeSha256, expectedHash);
  console.log(formatVerification(verification).join('\n'));
  return verification.failures.length > 0 ? 1 : 0;
}

try {
  process.exitCode = runVerification();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
