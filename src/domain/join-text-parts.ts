/** Joins the non-empty `parts` with a middle dot. The spaces keep each value a separate word for redaction. */
export function joinTextParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
