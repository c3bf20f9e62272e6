import { matchesSearchTerms, toCompactKey, toSearchText } from '../input/text';

function getMatchRank(keys: readonly string[], queryKey: string): number {
  return [
    keys[0] === queryKey,
    keys.includes(queryKey),
    keys[0]?.startsWith(queryKey),
    keys.some((key) => key.startsWith(queryKey)),
    keys.some((key) => key.includes(queryKey)),
    matchesSearchTerms(toSearchText(keys.join(' ')), [queryKey]),
  ].indexOf(true);
}

/** Exact matches first, then prefixes, substrings and other umlaut spellings. `listKeys` returns compact keys, the main one first. */
export function rankByQuery<Item>(
  items: readonly Item[],
  query: string,
  listKeys: (item: Item) => readonly string[],
): Item[] {
  const queryKey = toCompactKey(query);
  const itemsByRank: Item[][] = [];
  for (const item of items) {
    const rank = queryKey ? getMatchRank(listKeys(item), queryKey) : 0;
    if (rank >= 0) (itemsByRank[rank] ??= []).push(item);
  }
  return itemsByRank.flat();
}
