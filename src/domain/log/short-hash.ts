/** 80 bits: few enough to read out, and too many to find another log with the same prefix. */
export const SHORT_HASH_LENGTH = 20;

/** The first digits of `hash` in groups of four. Example: `3f9a 01c4 77be d210 5e68`. */
export function formatShortHash(hash: string): string {
  return hash.slice(0, SHORT_HASH_LENGTH).replace(/.{4}(?=.)/g, '$& ');
}
