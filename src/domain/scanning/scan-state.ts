import { toAppError, type AppError } from '../errors/app-error';
import { decodeEebReport } from './decode-eeb-report';
import type { EebReport } from './eeb-report';
import { parseQrPayload } from './qr-payload';
import { listChunks } from './segments';

/** Held in memory only, since the raw texts contain every name on the sheet. */
export interface ScanState {
  /** The texts of each incomplete multi-part code, by checksum and count. */
  pendingTexts: Readonly<Record<string, readonly string[]>>;
  /** For each part of the last scanned multi-part code, whether it has been read. */
  receivedParts: readonly boolean[];
  report: EebReport | null;
  error: AppError | null;
}

export const INITIAL_SCAN_STATE: ScanState = {
  pendingTexts: {},
  receivedParts: [],
  report: null,
  error: null,
};

function addQrText(state: ScanState, qrText: string): ScanState {
  let nextState: ScanState = { ...state, report: null, error: null };
  try {
    const { segment } = parseQrPayload(qrText);
    if (!segment) return { ...nextState, report: decodeEebReport([qrText]) };
    const setKey = `${segment.checksum}.${segment.segmentCount}`;
    const { [setKey]: earlierTexts = [], ...otherSets } = state.pendingTexts;
    const qrTexts = [...new Set([...earlierTexts, qrText])];
    const receivedParts = listChunks(qrTexts.map(parseQrPayload), segment).map(Boolean);
    if (receivedParts.includes(false)) {
      return { ...nextState, receivedParts, pendingTexts: { ...otherSets, [setKey]: qrTexts } };
    }
    // A complete set is removed even if it fails to decode, so that it can be scanned again.
    nextState = { ...nextState, receivedParts: [], pendingTexts: otherSets };
    return { ...nextState, report: decodeEebReport(qrTexts) };
  } catch (error) {
    return { ...nextState, error: toAppError(error) };
  }
}

/** Removes the punctuation of a surrounding sentence. "$*-/:" are Base41 digits, and "-_" are Base64url digits. */
function trimPunctuation(word: string): string {
  const isBase41 = /(^|[#.])B\.[\dA-Z$*/:-]{3}/.test(word);
  return (isBase41 ? /\w.*[\w$*/:-]/ : /\w.*[\w-]/).exec(word)?.[0] ?? word;
}

/** Adds a camera scan or pasted text, which may hold several links and words around them. */
export function addScannedText(state: ScanState, text: string): ScanState {
  const words = text.trim().split(/\s+|(?=https:\/\/)/);
  const links = words.filter((word) => word.includes('/#'));
  let nextState = state;
  for (const qrText of links.length > 0 ? links : words) {
    nextState = addQrText(nextState, trimPunctuation(qrText));
    if (nextState.report || nextState.error) break;
  }
  return nextState;
}
