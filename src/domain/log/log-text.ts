/** Example: `Callsign: Heros 22/15 → Heros 22/51`. */
export function formatValueChange(label: string, oldText: string | null, newText: string | null): string {
  return `${label}: ${oldText || '–'} → ${newText || '–'}`;
}
