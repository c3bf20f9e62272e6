/** Well-formed, NFC and free of U+0000, so that the stored text equals the hashed text on every platform. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed().replace(/\r\n?/g, '\n').normalize('NFC').trim();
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

/** The folded runs of letters and of digits: "KatS-Zug1" gives `['kats', 'zug', '1']`. */
export function splitKeyTokens(text: string): string[] {
  return foldText(text).match(/\p{L}+|\d+/gu) ?? [];
}

/** The folded words of a search query; a match must contain all of them. */
export function splitSearchTerms(query: string): string[] {
  return foldText(normalizeText(query)).split(/\s+/).filter(Boolean);
}
