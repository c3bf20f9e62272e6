/** Zero-width spaces and direction marks, which messengers and contact apps add to copied text. Joiners shape letters and stay. */
const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Well-formed, NFC and free of U+0000, so that the stored text equals the hashed text on every platform. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(INVISIBLE_MARK_PATTERN, '')
    .toWellFormed()
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

export function normalizeSingleLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

const TRANSLITERATIONS: Readonly<Record<string, string>> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  æ: 'ae',
  ø: 'oe',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Comparison form for search and matching: "MÜLLER", "Müller" and "Mueller" all give "mueller". */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!/[^\t-~]/.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFC')
    .replace(/[äöüßæøœłđıς]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '');
}

/** Ignores case, spaces and punctuation: "LF-20" and "lf 20" both give "lf20". */
export function toCompactKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** `toCompactKey(name)`, or `name` itself if it has no letter or digit. */
export function toNameKey(name: string): string {
  return toCompactKey(name) || name;
}

/** The folded runs of letters and of digits: "KatS-Zug1" gives `['kats', 'zug', '1']`. */
export function splitKeyTokens(text: string): string[] {
  return foldText(text).match(/\p{L}+|\d+/gu) ?? [];
}

/** White space, a comma that ends a word, and quotation marks, whose form depends on the keyboard. */
const TERM_SEPARATOR_PATTERN = /[\s'‘’‚"“”„]|,(?!\d)/;

/** The folded words of a search query; a match must contain all of them. */
export function splitSearchTerms(query: string): string[] {
  return foldText(normalizeText(query)).split(TERM_SEPARATOR_PATTERN).filter(Boolean);
}

/** A shorter term would match nearly every text: the plate prefix "OE" would become "o". */
const MIN_BASE_TERM_LENGTH = 3;

/** Reduces the folded umlauts to their base letters: "oeztuerk" gives "ozturk". */
export function toBaseLetters(foldedText: string): string {
  return foldedText.replace(/([aou])e/g, '$1');
}

/** The search index of `text`: its folded form, and a last line with its umlaut words in base letters. */
export function toSearchText(text: string): string {
  const foldedText = foldText(text);
  const umlautWords = new Set(foldedText.split(/\s/).filter((word) => /[aou]e/.test(word)));
  return umlautWords.size > 0 ? `${foldedText}\n ${toBaseLetters([...umlautWords].join(' '))}` : foldedText;
}

/** A search text matches the folded `term` if it contains one of these, so "Öztürk" also finds "Ozturk". */
export function listTermVariants(term: string): string[] {
  const baseTerm = toBaseLetters(term);
  return baseTerm !== term && baseTerm.length >= MIN_BASE_TERM_LENGTH ? [term, baseTerm] : [term];
}

/** `searchText` is from `toSearchText`, and `terms` are from `splitSearchTerms`. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => listTermVariants(term).some((variant) => searchText.includes(variant)));
}
