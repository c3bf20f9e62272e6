import { toCompactKey } from '../input/text';
import type { LogEntry } from './readable-entry';

/** An entry with the state of its item. */
export interface ListedEntry extends LogEntry {
  /** Null unless this is an entry's latest version and its control mark is Open. */
  item_state: 'open' | 'done' | null;
  /** The entries that revert this one, wholly or in part, in ascending order. */
  reverted_by_seqs: number[];
}

/** In either language, because devices with different languages can write to one log. */
export function isOpenMark(controlMark: string | null): boolean {
  return controlMark !== null && ['open', 'offen'].includes(toCompactKey(controlMark));
}
