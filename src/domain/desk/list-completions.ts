import { foldText, matchesSearchTerms, splitSearchTerms, toCompactKey, toSearchText } from '../input/text';

const MAX_COMPLETION_COUNT = 6;

/** The `candidates` that contain every word of `text`, those that start with it first. "2251" also finds "22/51". */
export function listCompletions(candidates: readonly string[], text: string): string[] {
  const terms = splitSearchTerms(text);
  const prefix = foldText(text.trim());
  const matches = [...new Set(candidates)].filter(
    (candidate) =>
      candidate !== text &&
      matchesSearchTerms(`${toSearchText(candidate)} ${toCompactKey(candidate)}`, terms),
  );
  const prefixMatches = matches.filter((candidate) => foldText(candidate).startsWith(prefix));
  return [...new Set([...prefixMatches, ...matches])].slice(0, MAX_COMPLETION_COUNT);
}
