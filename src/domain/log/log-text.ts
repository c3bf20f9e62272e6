/** Joins the facts of an automatic entry. The spaces keep each value a separate word for redaction. */
export function joinLogText(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Example: `Callsign: Heros 22/15 → Heros 22/51`. */
export function formatValueChange(label: string, oldText: string | null, newText: string | null): string {
  return `${label}: ${oldText || '–'} → ${newText || '–'}`;
}
