export function formatLine(label: string, value: string | number | null): string {
  return `${label}: ${value === '' || value === null ? '–' : value}`;
}

/** Example: `12 (Pump cellar; Close road; …)`. */
export function formatExamples(totalCount: number, examples: readonly string[]): string {
  if (totalCount === 0) return '0';
  return `${totalCount} (${examples.join('; ')}${totalCount > examples.length ? '; …' : ''})`;
}
