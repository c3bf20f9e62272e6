/** Joins the non-empty `parts` with a middle dot. */
export function joinTextParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
