/** How two values of one field compare. `unknown` means that at least one of them is missing. */
export type Agreement = 'equal' | 'similar' | 'different' | 'unknown';

export function hasCommonItem<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.some((item) => second.includes(item));
}

/** `equal` if the lists share a key. */
export function compareKeyLists(first: readonly string[], second: readonly string[]): Agreement {
  if (first.length === 0 || second.length === 0) return 'unknown';
  return hasCommonItem(first, second) ? 'equal' : 'different';
}
