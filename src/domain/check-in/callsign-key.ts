import { isAbsentValue, UNKNOWN_PATTERN } from '../input/placeholders';
import { splitKeyTokens } from '../input/text';

export const PREFIX_BY_ABBREVIATION = new Map([
  ['fl', 'florian'],
  ['flo', 'florian'],
  ['he', 'heros'],
  ['rk', 'rotkreuz'],
]);

/**
 * Ignores case, separators, leading zeros and an abbreviated prefix, and keeps the digit groups apart.
 * Null for a placeholder such as "ohne" or "k.A.".
 */
export function toCallsignKey(callsign: string): string | null {
  if (isAbsentValue(callsign) || UNKNOWN_PATTERN.test(callsign)) return null;
  const key = splitKeyTokens(callsign.normalize('NFKC'))
    .map(
      (token, index) => (index === 0 && PREFIX_BY_ABBREVIATION.get(token)) || token.replace(/^0+(?=\d)/, ''),
    )
    .join(' ');
  return key || null;
}
