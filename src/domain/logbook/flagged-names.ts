import { foldText } from '../input/text';

const NAME_WORD = String.raw`\p{Lu}(?:['’]\p{Lu})?\p{Ll}\p{L}*(?:-\p{Lu}\p{Ll}+)*`;
const TITLE = String.raw`(?:Herrn?|Hr|Frau|Fr|Familie|Kamerad(?:in)?|Mrs?|Ms|Dr)\.?`;
const TITLED_NAME_PATTERN = new RegExp(`\\b(?:${TITLE} )+(${NAME_WORD}(?: ${NAME_WORD})?)`, 'gu');
const ARTICLE = '(?:Der|Die|Das|Den|Dem|Eine?|Keine?|Alle|The)';
/** In a run of capitalized words, such as "Zugführer Tom Berg", the name comes last. */
const FULL_NAME_PATTERN = new RegExp(
  String.raw`(?<![\p{L}-])(?!${ARTICLE} )(${NAME_WORD} ${NAME_WORD})(?![\p{L}-]| \p{Lu}\p{Ll})`,
  'gu',
);
const MAX_SUGGESTION_COUNT = 6;

export function splitNames(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Word groups in `text` that may be names of persons and are not flagged yet. The user decides. */
export function suggestNames(text: string, flaggedNames: readonly string[]): string[] {
  const matches = [
    ...text.matchAll(TITLED_NAME_PATTERN),
    ...text.replace(TITLED_NAME_PATTERN, '.').matchAll(FULL_NAME_PATTERN),
  ];
  const foldedFlaggedNames = flaggedNames.map(foldText);
  return [...new Set(matches.map(([, name = '']) => name))]
    .filter((name) => !foldedFlaggedNames.includes(foldText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
