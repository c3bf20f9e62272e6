import { EntryVerifier } from '../../core/hash-chain/entry-verifier';
import { exportedEntrySchema, toStoredEntry } from '../../core/hash-chain/exported-entry';
import { isReplayAnonymised } from '../../core/hash-chain/replay';
import type { ChainBreak, ChainBreakCause, ChainHead } from '../../domain/log/log-entry';
import { SHORT_HASH_LENGTH } from '../../domain/log/short-hash';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import type { LogFile } from './log-file';

interface LogFileFailure {
  seq: number;
  cause: ChainBreakCause | 'malformed_entry' | 'master_hash' | 'expected_hash';
  description: string;
}

export interface LogFileVerification {
  /** Empty if the file is intact. */
  failures: LogFileFailure[];
  /** The last entry that verified. */
  head: ChainHead;
  /** The entry that has `expectedHash`; null if none was given or found. */
  expectedHashSeq: number | null;
  isArchived: boolean;
  isAnonymised: boolean;
}

function describeBreak(chainBreak: ChainBreak, prefix = ''): LogFileFailure {
  return { ...chainBreak, description: prefix + chainBreakCauseMessages.en[chainBreak.cause] };
}

function verifyEntries(verifier: EntryVerifier, entries: readonly unknown[]): LogFileFailure | null {
  if (entries.length === 0) return describeBreak({ seq: 1, cause: 'link' });
  for (const entry of entries) {
    const { data, error } = exportedEntrySchema.safeParse(entry);
    if (error) {
      const issues = error.issues.map(({ path, message }) => `${path.join('.') || 'entry'}: ${message}`);
      return { seq: verifier.head.seq + 1, cause: 'malformed_entry', description: issues.join('; ') };
    }
    const chainBreak = verifier.verifyEntry(toStoredEntry(data));
    if (chainBreak) return describeBreak(chainBreak);
  }
  const chainBreak = verifier.verifyEnd();
  return chainBreak && describeBreak(chainBreak);
}

function verifyMasterHash({ head, replay }: EntryVerifier, masterHash: string | null): LogFileFailure | null {
  if (masterHash === replay.masterHash) return null;
  const statedHash = `master_hash is ${JSON.stringify(masterHash)}`;
  return replay.masterHash === null
    ? {
        seq: head.seq + 1,
        cause: 'master_hash',
        description: `${statedHash}, but the archive entry is missing.`,
      }
    : {
        seq: head.seq,
        cause: 'master_hash',
        description: `${statedHash}, but the last hash is ${head.hash}.`,
      };
}

/** `entries` have verified. A short hash is cited while the log continues, so it can be that of any entry. */
function findExpectedHashSeq(
  entries: readonly unknown[],
  head: ChainHead,
  expectedHash: string,
): number | null {
  if (expectedHash.length !== SHORT_HASH_LENGTH) return expectedHash === head.hash ? head.seq : null;
  const index = entries.findIndex((entry) => (entry as { hash: string }).hash.startsWith(expectedHash));
  return index < 0 ? null : index + 1;
}

function describeHashMismatch(head: ChainHead, expectedHash: string): LogFileFailure {
  const description =
    expectedHash.length === SHORT_HASH_LENGTH
      ? `No entry has a hash that starts with ${expectedHash}.`
      : `Expected ${expectedHash}, but the last hash is ${head.hash}.`;
  return { seq: head.seq, cause: 'expected_hash', description };
}

/** Verifies the file on its own. `expectedHash` is a master hash, head hash or short hash that was kept elsewhere. */
export function verifyLogFile(
  file: LogFile,
  computeSha256: (text: string) => string,
  expectedHash?: string,
): LogFileVerification {
  const verifier = new EntryVerifier(computeSha256);
  let foundFailure = verifyEntries(verifier, file.entries) ?? verifyMasterHash(verifier, file.master_hash);
  let expectedHashSeq: number | null = null;
  if (!foundFailure && expectedHash !== undefined) {
    expectedHashSeq = findExpectedHashSeq(file.entries, verifier.head, expectedHash);
    if (expectedHashSeq === null) foundFailure = describeHashMismatch(verifier.head, expectedHash);
  }
  const reportedFailure =
    file.chain_break && describeBreak(file.chain_break, 'The exporting device reported in chain_break: ');
  return {
    failures: [foundFailure, reportedFailure].filter((failure) => failure !== null),
    head: verifier.head,
    expectedHashSeq,
    isArchived: verifier.replay.masterHash !== null,
    isAnonymised: isReplayAnonymised(verifier.replay),
  };
}
