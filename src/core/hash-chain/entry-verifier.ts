import {
  EMPTY_CHAIN_HEAD,
  type ChainBreak,
  type ChainBreakCause,
  type ChainHead,
} from '../../domain/log/log-entry';
import { serializeContent, serializeHeader, serializePersonalData } from './canonical-parts';
import { parseEvent, parseJsonColumn, parsePersonalChanges } from './json-columns';
import { computeHashFromProofs } from './redaction';
import { createReplay, replayEntry, type Replay } from './replay';
import { type StoredEntry } from './stored-entries';

/** Verifies and replays a log entry by entry, wherever it is stored: database, backup or logbook.json. */
export class EntryVerifier {
  readonly replay: Replay = createReplay();
  /** The last entry that verified. */
  head: ChainHead = EMPTY_CHAIN_HEAD;
  /** The first missing personal data or redacted content: a break unless the whole log is anonymised. */
  private firstOmission: ChainBreak | null = null;
  private readonly computeSha256: (text: string) => string;

  constructor(computeSha256: (text: string) => string) {
    this.computeSha256 = computeSha256;
  }

  /** Takes the entries in stored order. After a break the verifier must not be used further. */
  verifyEntry(entry: StoredEntry): ChainBreak | null {
    const seq = this.head.seq + 1;
    const cause = this.findHashMismatch(entry, seq);
    if (cause) return { seq, cause };

    // Each JSON column must parse alone; otherwise text could move between columns without changing the hash.
    const event = parseEvent(entry.event);
    if (entry.event !== null && !event) return { seq, cause: 'content' };
    const personalChanges = parsePersonalChanges(entry.changes);
    const hasMalformedNames =
      entry.flagged_names !== null && !Array.isArray(parseJsonColumn(entry.flagged_names));
    if ((entry.changes !== null && !personalChanges) || hasMalformedNames)
      return { seq, cause: 'personal_data' };

    replayEntry(this.replay, entry, event, personalChanges);
    if (entry.personal_salt === null) this.firstOmission ??= { seq, cause: 'personal_data' };
    else if (entry.salt === null) this.firstOmission ??= { seq, cause: 'content' };
    if (this.firstOmission && this.replay.hasPersonalData) return this.firstOmission;
    this.head = { seq, hash: entry.hash };
    return null;
  }

  /** Call it after the last entry: only an archived log may be anonymised. */
  verifyEnd(): ChainBreak | null {
    return this.replay.masterHash === null ? this.firstOmission : null;
  }

  private findHashMismatch(entry: StoredEntry, expectedSeq: number): ChainBreakCause | null {
    const { computeSha256 } = this;
    if (entry.seq !== expectedSeq || entry.prev_hash !== this.head.hash || this.replay.masterHash !== null)
      return 'link';
    if (computeSha256(entry.prev_hash + serializeHeader(entry)) !== entry.hash) return 'header';
    const isContentIntact =
      entry.salt === null
        ? computeHashFromProofs(entry, computeSha256) === entry.redactable_hash
        : entry.redaction_proofs === null && computeSha256(serializeContent(entry)) === entry.content_hash;
    if (!isContentIntact) return 'content';
    const isPersonalDataIntact =
      entry.personal_salt === null ||
      computeSha256(serializePersonalData(entry)) === entry.personal_data_hash;
    return isPersonalDataIntact ? null : 'personal_data';
  }
}
