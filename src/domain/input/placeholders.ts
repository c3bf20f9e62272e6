// Placeholder texts that users enter for a missing value.

export const DASH_PATTERN = /^[-–—./]+$/;
export const UNKNOWN_PATTERN = /^(\?+|n\/?a|#n\/?[av]|k\.? ?a\.?|null|none|tbd|unknown|unbekannt|offen)$/i;
const NEGATION_PATTERN = /^(n\/?a|no|none|ohne|kein(e|e?s)?|nein|entfällt)$/i;

/** Whether `text` is empty or states that there is no value, as opposed to an unknown one. */
export function isAbsentValue(text: string | null | undefined): boolean {
  return !text || DASH_PATTERN.test(text) || NEGATION_PATTERN.test(text);
}
